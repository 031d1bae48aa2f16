import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme';

/** A row that wraps. `isSpread` pushes its children to the two ends. */
export function InlineRow({ isSpread = false, style, ...viewProps }) {
  return (
    <View
      {...viewProps}
      style={[styles.row, isSpread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacingScale.sm,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    rowGap: 2,
  },
  spread: { justifyContent: 'space-between' },
});
