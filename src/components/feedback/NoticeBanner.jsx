import { StyleSheet, View } from 'react-native';
import { cornerRadius, spacingScale, useThemeColors } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';

/** A tinted line of text. `title` is its bold opening. */
export function NoticeBanner({ icon, tone, title, message, style }) {
  const theme = useThemeColors();
  return (
    <View
      accessible
      style={[
        styles.banner,
        { backgroundColor: theme.tones[tone].tint },
        style,
      ]}
    >
      {icon && <AppIcon name={icon} size={18} tone={tone} />}
      <View style={styles.text}>
        {title && (
          <AppText variant="captionStrong" tone={tone}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="caption" tone={tone}>
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: cornerRadius.input,
    flexDirection: 'row',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
});
