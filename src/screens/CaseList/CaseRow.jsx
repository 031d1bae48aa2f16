import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, CaptionText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { InlineRow } from '../../components/InlineRow';
import { AmountText } from '../../components/record/AmountText';
import { CaseStatusPill } from '../../components/record/CaseStatusPill';
import { useOpenCase } from '../../components/record/useOpenCase';
import { Surface } from '../../components/Surface';
import { getDisplayStatus, isTerminalStatus } from '../../domain/caseStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { joinSpokenText } from '../../i18n/joinText';
import { spacingScale } from '../../theme';
import { SPEAKER_ICONS } from '../../theme/recordIcons';

export function CaseRow({ row }) {
  const { t } = useTranslation();
  const { formatInstantDate, formatYen } = useFormatter();
  const openCase = useOpenCase();
  const hasAmount = row.latestAmountYen !== null;
  const dateText =
    row.lastEventAt === null
      ? t('caseList.noEvents')
      : formatInstantDate(row.lastEventAt, row.lastEventUtcOffsetMinutes);
  const lastSpeakerText =
    row.lastSpeaker && !isTerminalStatus(row.status)
      ? t(`caseList.lastSpeaker.${row.lastSpeaker}`)
      : null;
  const amountLabel =
    hasAmount && row.hasAgreement ? t('record.field.lastOffered') : null;
  const priceBasis = hasAmount ? row.priceBasis : null;
  const spokenText = joinSpokenText(t, [
    t('record.caseTitle', { caseNumber: row.caseNumber }),
    lastSpeakerText,
    t(`record.status.${getDisplayStatus(row)}`),
    row.name,
    row.partnerName,
    dateText,
    amountLabel,
    formatYen(row.latestAmountYen),
    priceBasis,
  ]);

  return (
    <Surface aria-label={spokenText} onPress={() => openCase(row.caseId)}>
      <InlineRow isSpread style={styles.topLine}>
        <InlineRow>
          <AppText variant="captionStrong" color="textSecondary">
            #{row.caseNumber}
          </AppText>
          {lastSpeakerText && (
            <IconLabel {...SPEAKER_ICONS[row.lastSpeaker]}>
              {lastSpeakerText}
            </IconLabel>
          )}
        </InlineRow>
        <CaseStatusPill caseRecord={row} />
      </InlineRow>
      <AppText variant="heading" numberOfLines={2}>
        {row.name}
      </AppText>
      <AppText variant="small" color="textSecondary" numberOfLines={1}>
        {row.partnerName}
      </AppText>
      <InlineRow isSpread style={styles.bottomLine}>
        <IconLabel icon="clock-outline">{dateText}</IconLabel>
        <InlineRow style={styles.amount}>
          {amountLabel && <CaptionText>{amountLabel}</CaptionText>}
          <AmountText amountYen={row.latestAmountYen} />
        </InlineRow>
      </InlineRow>
      {priceBasis && (
        <View style={styles.priceBasis}>
          <CaptionText numberOfLines={1}>{priceBasis}</CaptionText>
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  topLine: { columnGap: 0, marginBottom: spacingScale.xs },
  bottomLine: { marginTop: 6 },
  amount: { marginLeft: 'auto' },
  priceBasis: { alignItems: 'flex-end' },
});
