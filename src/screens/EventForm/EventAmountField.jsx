import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountInput } from '../../components/form/FormAmountInput';
import { buildAmountTrend, findPreviousAmount } from '../../domain/amountTrend';
import { isExchangeType } from '../../domain/eventTypes';
import { useFormatter } from '../../hooks/useFormatter';

/** The amount input, with its difference from that side's previous amount. */
export function EventAmountField({ control, detail, target, autoFocus }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatter();
  const [type, speaker, occurredAt] = useWatch({
    control,
    name: ['type', 'speaker', 'occurredAt'],
  });
  const trend = useMemo(
    () => buildAmountTrend(detail.entries),
    [detail.entries],
  );
  const previousAmountYen = findPreviousAmount(trend, {
    speaker,
    occurredAt: occurredAt.epochMs,
    seq: target?.original.seq,
  });

  function describeDifference(amountYen) {
    if (previousAmountYen === null || !isExchangeType(type)) {
      return null;
    }
    const differenceYen = amountYen - previousAmountYen;
    return t(`eventForm.difference.${speaker}.${getDirection(differenceYen)}`, {
      difference: formatYen(Math.abs(differenceYen)),
      previous: formatYen(previousAmountYen),
    });
  }

  return (
    <FormAmountInput
      control={control}
      name="amount"
      label={t('record.field.amountYen')}
      labelNote={detail.caseRecord.priceBasis}
      isLarge
      autoFocus={autoFocus}
      describeAmount={describeDifference}
    />
  );
}

function getDirection(differenceYen) {
  if (differenceYen === 0) {
    return 'same';
  }
  return differenceYen > 0 ? 'above' : 'below';
}
