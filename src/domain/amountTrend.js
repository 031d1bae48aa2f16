import { isEffectiveExchange } from './timeline';

/** The effective amounts of offers, replies and re-offers, in time order. */
export function buildAmountTrend(entries) {
  return entries
    .filter(
      entry => isEffectiveExchange(entry) && entry.effective.amountYen !== null,
    )
    .map(({ original, effective }) => ({
      eventId: original.id,
      seq: original.seq,
      speaker: effective.speaker,
      occurredAt: effective.occurredAt,
      utcOffsetMinutes: effective.utcOffsetMinutes,
      amountYen: effective.amountYen,
    }));
}

function findLatestAmount(trend, speaker) {
  return trend.findLast(point => point.speaker === speaker)?.amountYen ?? null;
}

export function summarizeAmounts(trend) {
  const ourAmountYen = findLatestAmount(trend, 'us');
  const theirAmountYen = findLatestAmount(trend, 'counterparty');
  const hasBothSides = ourAmountYen !== null && theirAmountYen !== null;
  return {
    latestAmountYen: trend.at(-1)?.amountYen ?? null,
    ourAmountYen,
    theirAmountYen,
    differenceYen: hasBothSides
      ? Math.abs(ourAmountYen - theirAmountYen)
      : null,
  };
}

/**
 * The last amount of `speaker` before a timeline position. A new event has no
 * `seq` yet and sorts after the others of its minute.
 */
export function findPreviousAmount(
  trend,
  { speaker, occurredAt, seq = Infinity },
) {
  const earlierPoints = trend.filter(
    point =>
      point.seq !== seq &&
      (point.occurredAt < occurredAt ||
        (point.occurredAt === occurredAt && point.seq < seq)),
  );
  return findLatestAmount(earlierPoints, speaker);
}
