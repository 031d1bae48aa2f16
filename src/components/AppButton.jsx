import { ActivityIndicator } from 'react-native';
import {
  cornerRadius,
  createThemedStyles,
  spacingScale,
  useThemeColors,
} from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableView } from './PressableView';

const LABEL_COLORS = {
  primary: 'onPrimary',
  destructive: 'onPrimary',
  secondary: 'textPrimary',
  outlined: 'textPrimary',
  disabled: 'textSecondary',
};

export function AppButton({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  onPress,
  style,
}) {
  const styles = useStyles();
  const theme = useThemeColors();
  const appearance = isDisabled ? 'disabled' : variant;
  const color = LABEL_COLORS[appearance];
  return (
    <PressableView
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[appearance], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={theme[color]} />}
      {!isBusy && icon && <AppIcon name={icon} color={color} />}
      <AppText variant="bodyBold" color={color} isCentered>
        {label}
      </AppText>
    </PressableView>
  );
}

const useStyles = createThemedStyles(theme => ({
  button: {
    alignItems: 'center',
    borderRadius: cornerRadius.button,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 50,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
  },
  primary: { backgroundColor: theme.primary },
  destructive: { backgroundColor: theme.tones.red.text },
  secondary: { backgroundColor: theme.surfaceVariant },
  // For the screen's background, against which `secondary` is faint.
  outlined: {
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderWidth: 1,
  },
  disabled: { backgroundColor: theme.surfaceVariant },
}));
