import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme';
import { AppIcon } from './AppIcon';
import { CaptionText } from './AppText';

/** A caption after a small icon. */
export function IconLabel({ icon, tone, style, ...textProps }) {
  return (
    <View style={[styles.row, style]}>
      <AppIcon name={icon} size={15} tone={tone} />
      <CaptionText tone={tone} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacingScale.xs,
  },
});
