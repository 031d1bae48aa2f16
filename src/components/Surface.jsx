import { View } from 'react-native';
import { cornerRadius, createThemedStyles, spacingScale } from '../theme';
import { PressableView } from './PressableView';

/** The rounded container of all content. It is pressable given `onPress`. */
export function Surface({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? PressableView : View;
  return <Container {...props} style={[styles.surface, style]} />;
}

const useStyles = createThemedStyles(theme => ({
  surface: {
    backgroundColor: theme.surface,
    borderRadius: cornerRadius.surface,
    boxShadow: `0 3px 10px ${theme.surfaceShadow}`,
    padding: spacingScale.lg,
  },
}));
