import { StyleSheet, View } from 'react-native';
import { cornerRadius, useThemeColors } from '../theme';
import { AppIcon } from './AppIcon';

const ICON_SIZES = { marker: 17, row: 20, large: 26 };

export function IconTile({ icon, tone = 'slate', variant = 'row' }) {
  const theme = useThemeColors();
  return (
    <View
      style={[
        styles.tile,
        styles[variant],
        { backgroundColor: theme.tones[tone].tint },
      ]}
    >
      <AppIcon name={icon} size={ICON_SIZES[variant]} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  marker: { borderRadius: cornerRadius.round, height: 32, width: 32 },
  row: { borderRadius: cornerRadius.input, height: 36, width: 36 },
  large: { borderRadius: cornerRadius.button, height: 50, width: 50 },
});
