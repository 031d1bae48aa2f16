import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CaptionText } from '../../components/AppText';
import { InlineRow } from '../../components/InlineRow';
import { AmountText } from '../../components/record/AmountText';
import { LabeledValue } from '../../components/record/LabeledValue';
import { Separator } from '../../components/Separator';
import { Surface } from '../../components/Surface';
import { summarizeAmounts } from '../../domain/amountTrend';
import { spacingScale } from '../../theme';

export function AmountSummary({ caseRecord, trend }) {
  const { t } = useTranslation();
  const amounts = summarizeAmounts(trend);
  const { hasAgreement, priceBasis } = caseRecord;
  return (
    <Surface style={styles.surface}>
      <LabeledValue
        label={t(
          hasAgreement
            ? 'record.field.lastOffered'
            : 'record.field.latestAmount',
        )}
      >
        <InlineRow style={styles.latestAmount}>
          <AmountText
            amountYen={amounts.latestAmountYen}
            variant={hasAgreement ? 'heading' : 'display'}
          />
          {priceBasis && trend.length > 0 && (
            <CaptionText>{priceBasis}</CaptionText>
          )}
        </InlineRow>
      </LabeledValue>
      {trend.length > 0 && <SideAmounts amounts={amounts} />}
    </Surface>
  );
}

function SideAmounts({ amounts }) {
  const { t } = useTranslation();
  return (
    <>
      <Separator />
      <InlineRow isSpread style={styles.sides}>
        <SideAmount
          label={t('caseDetail.ourLatest')}
          amountYen={amounts.ourAmountYen}
          tone="orange"
        />
        <SideAmount
          label={t('caseDetail.theirLatest')}
          amountYen={amounts.theirAmountYen}
          tone="teal"
        />
        <SideAmount
          label={t('caseDetail.difference')}
          amountYen={amounts.differenceYen}
        />
      </InlineRow>
    </>
  );
}

function SideAmount({ label, ...amountProps }) {
  return (
    <LabeledValue label={label}>
      <AmountText variant="bodyBold" {...amountProps} />
    </LabeledValue>
  );
}

const styles = StyleSheet.create({
  surface: { gap: 10 },
  latestAmount: { alignItems: 'baseline' },
  sides: { alignItems: 'flex-start', rowGap: spacingScale.sm },
});
