import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { spacingScale } from '../../theme';
import { AppText } from '../AppText';
import { InlineRow } from '../InlineRow';
import { Separator } from '../Separator';
import { AmountText } from './AmountText';
import { LabeledValue } from './LabeledValue';
import { ValueChangeText } from './ValueChangeText';

/** The terms, confirmers and effective date of a stored or reviewed agreement. */
export function AgreementSnapshot({
  agreement,
  priceBasis,
  hasAgreementDate = false,
}) {
  const { formatCalendarDate } = useFormatter();
  return (
    <View style={styles.snapshot}>
      {agreement.terms.map((term, index) => (
        <Fragment key={index}>
          <TermRow term={term} />
          <Separator />
        </Fragment>
      ))}
      <View style={styles.fields}>
        <SnapshotField field="ourConfirmer" value={agreement.ourConfirmer} />
        <SnapshotField
          field="theirConfirmer"
          value={agreement.theirConfirmer}
        />
        {hasAgreementDate && (
          <SnapshotField
            field="agreedOn"
            value={formatCalendarDate(agreement.agreedOn)}
          />
        )}
        {agreement.effectiveOn && (
          <SnapshotField
            field="effectiveOn"
            value={formatCalendarDate(agreement.effectiveOn)}
          />
        )}
        {priceBasis && <SnapshotField field="priceBasis" value={priceBasis} />}
      </View>
    </View>
  );
}

function TermRow({ term }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.term}>
      <InlineRow isSpread>
        <AppText variant="smallStrong">{term.itemName}</AppText>
        <AmountText amountYen={term.amountYen} />
      </InlineRow>
      {Boolean(term.before || term.after) && (
        <ValueChangeText
          oldText={term.before || t('record.noRecord')}
          newText={term.after || t('record.noRecord')}
        />
      )}
    </View>
  );
}

function SnapshotField({ field, value }) {
  const { t } = useTranslation();
  return (
    <LabeledValue label={t(`record.field.${field}`)} style={styles.field}>
      <AppText variant="smallStrong">{value}</AppText>
    </LabeledValue>
  );
}

const styles = StyleSheet.create({
  snapshot: { gap: spacingScale.md },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.md },
  // Two a line, unless a value needs the whole width.
  field: { minWidth: '47%' },
  term: { gap: 2 },
});
