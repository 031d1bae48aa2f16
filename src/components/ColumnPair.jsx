import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacingScale } from '../theme';

const MIN_SIDE_BY_SIDE_WIDTH = 300;

/** Two children side by side, or stacked when the text size leaves no room. */
export function ColumnPair({ firstWeight = 1, children: [first, second] }) {
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <View style={isSideBySide ? styles.row : styles.stack}>
      <View style={isSideBySide && { flex: firstWeight }}>{first}</View>
      <View style={isSideBySide && styles.second}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.sm },
  stack: { gap: spacingScale.md },
  second: { flex: 1 },
});
