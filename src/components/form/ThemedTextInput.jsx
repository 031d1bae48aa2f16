import { TextInput } from 'react-native';
import {
  createThemedStyles,
  FONT_FAMILY,
  spacingScale,
  textStyles,
  useThemeColors,
} from '../../theme';

export function ThemedTextInput({ style, ...inputProps }) {
  const styles = useStyles();
  const theme = useThemeColors();
  return (
    <TextInput
      placeholderTextColor={theme.textSecondary}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}

const useStyles = createThemedStyles(theme => ({
  input: {
    color: theme.textPrimary,
    flex: 1,
    fontFamily: FONT_FAMILY,
    fontSize: textStyles.body.fontSize,
    minHeight: 46,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacingScale.md,
  },
  // Longer text scrolls inside the input, which then fits above the keyboard.
  multiline: {
    lineHeight: textStyles.body.lineHeight,
    maxHeight: 178,
    textAlignVertical: 'top',
  },
}));
