import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  PanResponder,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useKeyboard';
import {
  cornerRadius,
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  MIN_TARGET_SIZE,
  spacingScale,
} from '../../theme';
import { PressableView } from '../PressableView';

const DRAG_START_DISTANCE = 4;
const DRAG_DISMISS_DISTANCE = 72;

/** The surface of a sheet, with a handle that closes it by a tap or a drag. */
export function SheetContainer({ isInteractive, onDismiss, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { translateY, panHandlers } = useDragToDismiss(onDismiss);
  const insetStyle = {
    marginTop: useSafeAreaInsets().top + spacingScale.lg,
    paddingBottom: Math.max(useBottomInset(), spacingScale.lg),
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View
        onAccessibilityEscape={onDismiss}
        style={[
          styles.sheet,
          !isInteractive && styles.inert,
          insetStyle,
          { transform: [{ translateY }] },
        ]}
      >
        {children}
        <View {...panHandlers} style={styles.handleArea}>
          <PressableView
            aria-label={t('common.closeSheet')}
            onPress={onDismiss}
            style={styles.handleTarget}
          >
            <View style={styles.handle} />
          </PressableView>
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function useDragToDismiss(onDismiss) {
  const [translateY] = useState(() => new Animated.Value(0));
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponder: (event, { dy }) => dy > DRAG_START_DISTANCE,
      onPanResponderMove: (event, { dy }) =>
        translateY.setValue(Math.max(0, dy)),
      onPanResponderEnd: (event, { dy }) => {
        if (dy > DRAG_DISMISS_DISTANCE) {
          onDismiss();
        } else {
          Animated.spring(translateY, {
            toValue: 0,
            overshootClamping: true,
            useNativeDriver: true,
          }).start();
        }
      },
    }),
  );
  return { translateY, panHandlers };
}

const useStyles = createThemedStyles(theme => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    alignSelf: 'center',
    backgroundColor: theme.surface,
    borderTopLeftRadius: cornerRadius.sheet,
    borderTopRightRadius: cornerRadius.sheet,
    flexShrink: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: spacingScale.xxl,
    width: '100%',
  },
  inert: { pointerEvents: 'box-only' },
  handleArea: { alignSelf: 'center', position: 'absolute', top: 0 },
  handleTarget: {
    alignItems: 'center',
    height: MIN_TARGET_SIZE,
    paddingTop: 10,
    width: 200,
  },
  handle: {
    backgroundColor: theme.border,
    borderRadius: cornerRadius.round,
    height: 4,
    width: 36,
  },
}));
