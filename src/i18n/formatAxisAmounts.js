import { groupDigits } from '../domain/numberText';

const UNITS_BY_LANGUAGE = {
  en: [
    { size: 1e12, symbol: 'T' },
    { size: 1e9, symbol: 'B' },
    { size: 1e6, symbol: 'M' },
    { size: 1e3, symbol: 'K' },
  ],
  ja: [
    { size: 1e12, symbol: '兆' },
    { size: 1e8, symbol: '億' },
    { size: 1e4, symbol: '万' },
  ],
};

const MIN_ABBREVIATED_YEN = 10_000;
const PLAIN_YEN = { size: 1, symbol: '' };

/**
 * Labels for a chart axis, in the largest unit that states every one of
 * `amounts` exactly with at most two decimals.
 */
export function formatAxisAmounts(amounts, language) {
  const unit =
    UNITS_BY_LANGUAGE[language].find(
      ({ size }) =>
        Math.max(...amounts) >= Math.max(size, MIN_ABBREVIATED_YEN) &&
        amounts.every(amountYen => amountYen % (size / 100) === 0),
    ) ?? PLAIN_YEN;
  return amounts.map(amountYen => {
    const numberText = String(amountYen / unit.size).replace(
      /^\d+/,
      groupDigits,
    );
    return amountYen === 0 ? '¥0' : `¥${numberText}${unit.symbol}`;
  });
}
