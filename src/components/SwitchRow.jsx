import { Switch } from 'react-native';
import { useThemeColors } from '../theme';
import { IconRow } from './IconRow';

export function SwitchRow({ value, onChange, ...rowProps }) {
  const theme = useThemeColors();
  return (
    <IconRow {...rowProps}>
      <Switch
        aria-label={rowProps.title}
        value={value}
        onValueChange={onChange}
        thumbColor={theme.switchThumb}
        trackColor={{ false: theme.textSecondary, true: theme.primary }}
      />
    </IconRow>
  );
}
