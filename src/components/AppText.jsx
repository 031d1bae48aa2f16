import { StyleSheet, Text } from 'react-native';
import { textStyles, useThemeColors } from '../theme';

/** `color` names a theme colour, and `tone` overrides it. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  tone,
  isStruck = false,
  isCentered = false,
  style,
  ...textProps
}) {
  const theme = useThemeColors();
  return (
    <Text
      lineBreakStrategyIOS="standard"
      {...textProps}
      style={[
        textStyles[variant],
        { color: tone ? theme.tones[tone].text : theme[color] },
        styles.text,
        isStruck && styles.struck,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

export function CaptionText(props) {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}

const styles = StyleSheet.create({
  // Text in a row wraps instead of overflowing.
  text: { flexShrink: 1, maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
  centered: { textAlign: 'center' },
});
