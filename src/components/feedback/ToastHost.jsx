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

// Clears the navigation bar, so that its buttons stay within reach.
const TOP_OFFSET = 56;
const NO_ANIMATION = { type: 'timing', duration: 0 };

const TOAST_RENDERERS = {
  success: props => <ToastView {...props} icon="check-circle" tone="green" />,
  error: props => <ToastView {...props} icon="alert-circle" tone="red" />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Toast
      config={TOAST_RENDERERS}
      topOffset={insets.top + TOP_OFFSET}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

function ToastView({
  icon,
  tone,
  text1: title,
  text2: cause,
  isVisible,
  hide,
}) {
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.column}>
      <Pressable role="alert" onPress={() => hide()} style={styles.toast}>
        <AppIcon name={icon} size={22} tone={tone} />
        <View style={styles.text}>
          <AppText variant="smallStrong">{title}</AppText>
          {cause && (
            <AppText variant="caption" color="textBody">
              {cause}
            </AppText>
          )}
        </View>
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  column: { ...contentColumn, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    alignItems: 'center',
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderRadius: cornerRadius.surface,
    borderWidth: 1,
    boxShadow: `0 8px 24px ${theme.overlayShadow}`,
    flexDirection: 'row',
    gap: 10,
    maxWidth: '100%',
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
  text: { flexShrink: 1, gap: 2 },
}));
