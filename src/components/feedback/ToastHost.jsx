import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {
  contentColumn,
  cornerRadius,
  createThemedStyles,
  spacingScale,
  useIsMotionReduced,
} from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';

const NO_ANIMATION = { type: 'timing', duration: 0 };

const TOAST_RENDERERS = {
  success: ({ isVisible, text1 }) =>
    isVisible && <SuccessToast title={text1} />,
  error: ({ isVisible, text1, text2, hide }) =>
    isVisible && <ErrorToast title={text1} cause={text2} onDismiss={hide} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Toast
      config={TOAST_RENDERERS}
      topOffset={insets.top + spacingScale.sm}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

/** Covers only the screen's title, and lets taps through. */
function SuccessToast({ title }) {
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.toast, styles.success]}>
      <AppIcon name="check-circle" color="background" />
      <AppText variant="smallStrong" color="background">
        {title}
      </AppText>
    </View>
  );
}

/** Stays below the navigation bar, whose buttons remain within reach. */
function ErrorToast({ title, cause, onDismiss }) {
  const styles = useStyles();
  return (
    <View style={styles.errorColumn}>
      <Pressable
        role="alert"
        onPress={() => onDismiss()}
        style={[styles.toast, styles.error]}
      >
        <AppIcon name="alert-circle" size={22} tone="red" />
        <View style={styles.errorText}>
          <AppText variant="smallStrong">{title}</AppText>
          <AppText variant="caption" color="textBody">
            {cause}
          </AppText>
        </View>
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  toast: {
    alignItems: 'center',
    boxShadow: `0 8px 24px ${theme.overlayShadow}`,
    flexDirection: 'row',
    gap: spacingScale.sm,
    paddingHorizontal: 14,
    paddingVertical: spacingScale.md,
  },
  success: {
    backgroundColor: theme.textPrimary,
    borderRadius: cornerRadius.sheet,
    maxWidth: '90%',
    pointerEvents: 'none',
  },
  errorColumn: { ...contentColumn, paddingTop: 52, pointerEvents: 'box-none' },
  error: {
    backgroundColor: theme.tones.red.tint,
    borderColor: theme.tones.red.text,
    borderRadius: cornerRadius.surface,
    borderWidth: 1,
  },
  errorText: { flex: 1, gap: 2 },
}));
