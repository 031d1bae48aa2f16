import { useLanguage } from '../../hooks/useFormatter';
import { usePlatform } from '../../hooks/usePlatform';
import { useResolvedColorScheme, useThemeColors } from '../../theme';

/** The platform's DateTimePicker in the app's language and theme. */
export function SystemPicker(props) {
  const { DateTimePicker } = usePlatform();
  const language = useLanguage();
  const colorScheme = useResolvedColorScheme();
  const theme = useThemeColors();
  return (
    <DateTimePicker
      {...props}
      language={language}
      colorScheme={colorScheme}
      accentColor={theme.primary}
    />
  );
}
