import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText, CaptionText } from '../../components/AppText';
import { InlineRow } from '../../components/InlineRow';
import { Surface } from '../../components/Surface';
import { TonePill } from '../../components/TonePill';
import { findMatchExcerpt } from '../../domain/searchExcerpt';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, spacingScale } from '../../theme';
import { getEventIcon } from '../../theme/recordIcons';

export function EventMatchRow({ row }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatInstantDate } = useFormatter();
  const { caseId, eventId } = row;
  const excerpt = findMatchExcerpt(row.texts, row.terms);
  return (
    <Surface
      onPress={() => navigation.navigate('EventDetail', { caseId, eventId })}
      style={styles.row}
    >
      <InlineRow isSpread>
        <TonePill
          {...getEventIcon(row.type, row.speaker)}
          label={t(`record.type.${row.type}`)}
        />
        <CaptionText>
          {formatInstantDate(row.occurredAt, row.utcOffsetMinutes)}
        </CaptionText>
      </InlineRow>
      {excerpt && (
        <View style={styles.excerpt}>
          {excerpt.textIndex > 0 && <AppIcon name="paperclip" size={18} />}
          <AppText color="textBody" numberOfLines={2}>
            {excerpt.before}
            <AppText variant="bodyBold" tone="amber" style={styles.match}>
              {excerpt.match}
            </AppText>
            {excerpt.after}
          </AppText>
        </View>
      )}
      <View>
        <CaptionText variant="captionStrong" numberOfLines={1}>
          #{row.caseNumber} {row.caseName}
        </CaptionText>
        <CaptionText numberOfLines={1}>{row.partnerName}</CaptionText>
      </View>
    </Surface>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: { gap: spacingScale.sm },
  excerpt: { alignItems: 'center', flexDirection: 'row', gap: spacingScale.xs },
  match: { backgroundColor: theme.tones.amber.tint },
}));
