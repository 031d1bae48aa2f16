const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_DIGIT_PATTERN = new RegExp(`[${KANJI_DIGITS}]`, 'g');
const SMALL_UNIT_EXPONENTS = { 十: 1, 百: 2, 千: 3 };
const LARGE_UNIT_EXPONENTS = { 万: 4, 億: 8, 兆: 12 };

export const NUMERAL_CHARACTERS = `0-9,.${KANJI_DIGITS}十百千万億兆`;

// Units descend, and 万, 億 and 兆 need a number before them.
const SECTION = '(?![万億兆])([0-9,.]*千)?([0-9,.]*百)?([0-9,.]*十)?[0-9,.]*';
const NUMERAL_PATTERN = new RegExp(
  `^(${SECTION}兆)?(${SECTION}億)?(${SECTION}万)?${SECTION}$`,
);
const NUMBER_PATTERN = /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/;

/** Splits 1億2千万 into the terms 1 × 10^8 and 2 × 10^7. */
function splitTerms(numeral) {
  return numeral.match(/[^万億兆]+[万億兆]?/g).flatMap(section => {
    const sectionExponent = LARGE_UNIT_EXPONENTS[section.at(-1)] ?? 0;
    return section.match(/[\d,.]+[十百千]?|[十百千]/g).map(term => ({
      numberText: term.replace(/[十百千]/, '') || '1',
      exponent: sectionExponent + (SMALL_UNIT_EXPONENTS[term.at(-1)] ?? 0),
    }));
  });
}

// Parsing "1.1e8" is exact, where 1.1 * 1e8 is not.
function getTermValue({ numberText, exponent }) {
  return Number(`${numberText.replaceAll(',', '')}e${exponent}`);
}

function hasFraction({ numberText, exponent }) {
  const [, decimalDigits = ''] = numberText.split('.');
  return /[1-9]/.test(decimalDigits.slice(exponent));
}

/** Whether two terms give the same decimal place, as in 1万15000 and 1.5万3千. */
function hasOverlappingTerms(terms) {
  return terms.slice(1).some((term, previousIndex) => {
    const previousTerm = terms[previousIndex];
    return (
      previousTerm.numberText.includes('.') ||
      getTermValue(term) >= 10 ** previousTerm.exponent
    );
  });
}

/**
 * Evaluates a non-empty string of NUMERAL_CHARACTERS, such as 1億2,000万 or
 * 四万八千五百. Returns `{ amountYen }` or `{ errorCode }`.
 */
export function parseNumeral(text) {
  const numeral = text.replace(KANJI_DIGIT_PATTERN, digit =>
    KANJI_DIGITS.indexOf(digit),
  );
  if (!NUMERAL_PATTERN.test(numeral) || !/[^,.]/.test(numeral)) {
    return { errorCode: 'amountUnreadable' };
  }
  const terms = splitTerms(numeral);
  if (!terms.every(term => NUMBER_PATTERN.test(term.numberText))) {
    return { errorCode: 'amountGrouping' };
  }
  if (hasOverlappingTerms(terms)) {
    return { errorCode: 'amountAmbiguous' };
  }
  if (terms.some(hasFraction)) {
    return { errorCode: 'amountFraction' };
  }
  return {
    amountYen: terms.reduce((sum, term) => sum + getTermValue(term), 0),
  };
}
