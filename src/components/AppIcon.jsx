import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useThemeColors } from '../theme';

/** Decorative: the control or text beside it carries the meaning. */
export function AppIcon({
  name,
  size = 20,
  color = 'textSecondary',
  tone,
  style,
}) {
  const theme = useThemeColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? theme.tones[tone].text : theme[color]}
      style={style}
    />
  );
}
