import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { IconLabel } from '../../components/IconLabel';
import { buildAmountTrend } from '../../domain/amountTrend';
import { isTerminalStatus } from '../../domain/caseStatus';
import { spacingScale } from '../../theme';
import { AgreedTerms } from './AgreedTerms';
import { AmountChart } from './AmountChart';
import { AmountSummary } from './AmountSummary';
import { CaseIdentity } from './CaseIdentity';
import { CaseNote } from './CaseNote';
import { DraftNotices } from './DraftNotices';

const MIN_CHART_POINT_COUNT = 2;

/** Everything above the timeline. */
export function CaseOverview({ detail }) {
  const { t } = useTranslation();
  const { caseRecord, entries, agreement, sourceCase } = detail;
  const trend = useMemo(() => buildAmountTrend(entries), [entries]);
  const hasEvents = entries.length > 0;
  const amountSummary = hasEvents && (
    <AmountSummary caseRecord={caseRecord} trend={trend} />
  );
  return (
    <View style={styles.overview}>
      <CaseIdentity detail={detail} />
      <DraftNotices caseId={caseRecord.id} />
      {caseRecord.status === 'proposal' && hasEvents && (
        <NoticeBanner
          icon="information-outline"
          tone="blue"
          message={t('caseDetail.offerNeeded')}
        />
      )}
      {agreement && (
        <AgreedTerms
          icon="check-decagram"
          tone="green"
          title={t('record.field.terms')}
          agreement={agreement}
          priceBasis={caseRecord.priceBasis}
        />
      )}
      <CaseNote
        label={t('record.field.terminalReason')}
        text={caseRecord.terminalReason}
      />
      {isTerminalStatus(caseRecord.status) && (
        <IconLabel icon="lock-outline" style={styles.readOnlyLabel}>
          {t('caseDetail.readOnly')}
        </IconLabel>
      )}
      {!agreement && amountSummary}
      {trend.length >= MIN_CHART_POINT_COUNT && <AmountChart trend={trend} />}
      {agreement && amountSummary}
      {sourceCase?.agreement && (
        <AgreedTerms
          icon="history"
          tone="slate"
          title={t('caseDetail.sourceTerms', {
            caseNumber: sourceCase.caseNumber,
          })}
          agreement={sourceCase.agreement}
          priceBasis={sourceCase.priceBasis}
        />
      )}
      <CaseNote label={t('record.field.memo')} text={caseRecord.memo} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacingScale.md },
  readOnlyLabel: { alignSelf: 'center' },
});
