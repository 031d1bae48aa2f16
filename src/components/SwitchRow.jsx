import { StyleSheet, Switch } from 'react-native';
import { useThemeColors } from '../theme';
import { IconRow } from './IconRow';

export function SwitchRow({ value, onChange, ...rowProps }) {
  const theme = useThemeColors();
  return (
    <IconRow {...rowProps}>
      <Switch
        accessibilityLabel={rowProps.title}
        value={value}
        onValueChange={onChange}
        style={styles.switch}
        thumbColor={theme.switchThumb}
        trackColor={{ false: theme.textSecondary, true: theme.primary }}
      />
    </IconRow>
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center' },
});
