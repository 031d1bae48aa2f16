import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';

/** The reasons that an action is blocked, one text a line. */
export function ReasonList({ reasons }) {
  return (
    <View style={styles.list}>
      {reasons.map((reason, index) => (
        <View key={index} style={styles.row}>
          <AppIcon name="alert-circle-outline" tone="amber" />
          <AppText variant="small" color="textBody">
            {reason}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacingScale.sm },
  row: { flexDirection: 'row', gap: spacingScale.sm },
});
