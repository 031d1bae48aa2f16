import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme';
import { AppIcon } from './AppIcon';
import { CaptionText } from './AppText';

/** A caption after a small icon. */
export function IconLabel({ icon, tone, style, ...textProps }) {
  return (
    <View style={[styles.row, style]}>
      <AppIcon name={icon} size={15} tone={tone} style={styles.icon} />
      <CaptionText tone={tone} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacingScale.xs,
  },
  // Centres the icon on the first line of the caption.
  icon: { marginTop: 1.5 },
});
