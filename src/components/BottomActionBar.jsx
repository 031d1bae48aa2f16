import { View } from 'react-native';
import { useBottomInset } from '../hooks/useKeyboard';
import { contentColumn, createThemedStyles, spacingScale } from '../theme';

export function BottomActionBar({ children }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacingScale.md);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  bar: {
    backgroundColor: theme.surface,
    borderTopColor: theme.border,
    borderTopWidth: 1,
    paddingTop: spacingScale.md,
  },
  content: { ...contentColumn, gap: spacingScale.md },
}));
