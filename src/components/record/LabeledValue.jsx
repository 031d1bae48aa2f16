import { StyleSheet, View } from 'react-native';
import { CaptionText } from '../AppText';

/** A caption over its value, read as one element. */
export function LabeledValue({ label, style, children }) {
  return (
    <View accessible style={[styles.column, style]}>
      <CaptionText>{label}</CaptionText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1, gap: 2 },
});
