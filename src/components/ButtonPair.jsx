import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme';
import { AppButton } from './AppButton';

/**
 * `primary` and `secondary` are AppButton props, and either can be absent. The
 * buttons stack when their labels don't fit side by side.
 */
export function ButtonPair({ primary, secondary }) {
  return (
    <View style={styles.row}>
      {secondary && (
        <AppButton variant="secondary" {...secondary} style={styles.button} />
      )}
      {primary && (
        <AppButton {...primary} style={[styles.button, styles.primary]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
  primary: { flexGrow: 3 },
});
