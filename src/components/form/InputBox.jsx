import { View } from 'react-native';
import { cornerRadius, createThemedStyles } from '../../theme';

/** The outline of an input, in its resting, focused or invalid state. */
export function InputBox({ isFocused = false, isInvalid, style, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    >
      {children}
    </View>
  );
}

// The shadow thickens the border without moving the content.
function buildRingStyle(color) {
  return { borderColor: color, boxShadow: `0 0 0 1px ${color}` };
}

const useStyles = createThemedStyles(theme => ({
  box: {
    alignItems: 'center',
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderRadius: cornerRadius.input,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: 48,
  },
  focused: buildRingStyle(theme.accent),
  invalid: buildRingStyle(theme.tones.red.text),
}));
