import { View } from 'react-native';
import { createThemedStyles } from '../theme';

export function Separator({ style }) {
  const styles = useStyles();
  return <View style={[styles.line, style]} />;
}

const useStyles = createThemedStyles(theme => ({
  line: { backgroundColor: theme.border, height: 1 },
}));
