import { StyleSheet } from 'react-native';
import { spacingScale } from '../theme';
import { AppText } from './AppText';
import { InlineRow } from './InlineRow';

/** A label and its value. A row without a value isn't drawn. */
export function PropertyRow({ label, value }) {
  if (!value) {
    return null;
  }
  return (
    <InlineRow isSpread accessible style={styles.row}>
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="smallStrong">{value}</AppText>
    </InlineRow>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacingScale.lg, paddingVertical: spacingScale.xs },
});
