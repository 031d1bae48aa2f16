import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { InlineRow } from '../../components/InlineRow';
import { AgreementSnapshot } from '../../components/record/AgreementSnapshot';
import { HeadingText } from '../../components/HeadingText';
import { Surface } from '../../components/Surface';
import { useFormatter } from '../../hooks/useFormatter';
import { cornerRadius, spacingScale, useThemeColors } from '../../theme';

export function AgreedTerms({ icon, tone, title, agreement, priceBasis }) {
  const theme = useThemeColors();
  const { formatCalendarDate } = useFormatter();
  return (
    <Surface style={styles.surface}>
      <InlineRow
        isSpread
        style={[styles.titleBar, { backgroundColor: theme.tones[tone].tint }]}
      >
        <View style={styles.title}>
          <AppIcon name={icon} size={22} tone={tone} />
          <HeadingText tone={tone}>{title}</HeadingText>
        </View>
        <AppText variant="smallStrong" tone={tone}>
          {formatCalendarDate(agreement.agreedOn)}
        </AppText>
      </InlineRow>
      <View style={styles.content}>
        <AgreementSnapshot agreement={agreement} priceBasis={priceBasis} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { padding: 0 },
  titleBar: {
    borderTopLeftRadius: cornerRadius.surface,
    borderTopRightRadius: cornerRadius.surface,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
  title: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacingScale.sm,
  },
  content: { padding: spacingScale.lg },
});
