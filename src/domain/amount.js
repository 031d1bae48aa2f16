import { NUMERAL_CHARACTERS, parseNumeral } from './amountNumeral';
import { normalizeAmountText } from './amountText';
import { MAX_AMOUNT_YEN } from './limits';

// @ marks a unit price. Invoices enclose an amount as 金…円也 or ¥…-.
const CURRENCY_PREFIX = '@?(?:一?金)?(?:¥|jpy|jp¥)?';
const CURRENCY_SUFFIX = '(円|えん|¥|yen|jpy)?[也整]?\\.?-?';
const AMOUNT_PATTERN = new RegExp(
  `^${CURRENCY_PREFIX}([${NUMERAL_CHARACTERS}]+?)${CURRENCY_SUFFIX}$`,
);

// Accounts write a negative amount behind a triangle or in parentheses.
const NEGATIVE_PATTERN = new RegExp(
  `^${CURRENCY_PREFIX}(?:(?:[-▲△▼▽]|マイナス)(.+)|\\((.+)\\)円?)$`,
);
const RANGE_SEPARATOR_PATTERN = /[-~→\n]|から/;

const AMBIGUOUS_NUMERAL_PATTERNS = [
  // The point in 1.200 or 1.200万 may be a mistyped comma.
  /^[1-9]\d{0,2}\.(\d{3}$|\d\d0[百千万億])/,
  // 二三万 is 230,000 or "twenty to thirty thousand".
  /(^|[百千万億])(一二|二三|三四|四五|五六|六七|七八|八九)[十百千万億]/,
];

// Speech drops the last unit: 1万5 for 15,000, and 1億2千 for 1億2千万.
const OMITTED_UNIT_PATTERN =
  /[百千万][1-9一二三四五六七八九]$|万[1-9]\d$|億[^万]{1,5}$/;

function isNegative(text) {
  const [, signedText, enclosedText] = NEGATIVE_PATTERN.exec(text) ?? [];
  return AMOUNT_PATTERN.test(signedText ?? enclosedText ?? '');
}

function isRange(text) {
  const parts = text.split(RANGE_SEPARATOR_PATTERN);
  const bounds = parts.filter(part => part !== '');
  return (
    parts.length === 2 &&
    bounds.length > 0 &&
    bounds.every(bound => AMOUNT_PATTERN.test(bound))
  );
}

function getSyntaxErrorCode(text) {
  if (isNegative(text)) {
    return 'amountNegative';
  }
  return isRange(text) ? 'amountRange' : 'amountUnreadable';
}

function isAmbiguous(numeral, hasCurrencySuffix) {
  return (
    AMBIGUOUS_NUMERAL_PATTERNS.some(pattern => pattern.test(numeral)) ||
    (!hasCurrencySuffix && OMITTED_UNIT_PATTERN.test(numeral))
  );
}

/** 120 130 may be two amounts. 1 200 000 is one, since no amount starts with 0. */
function hasAmbiguousSpace(text) {
  return /\d,? \d/.test(text) && !/\d,? 0\d/.test(text);
}

/**
 * Reads whole yen as typed or pasted. Returns `{ amountYen }`, null for blank
 * text, or `{ errorCode }` with the cause. It never rounds or guesses.
 */
export function parseAmountYen(text) {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === '') {
    return { amountYen: null };
  }

  const compactText = normalizedText
    .replace(/(\d) (?=\d)/g, '$1,')
    .replaceAll(' ', '');
  const match = AMOUNT_PATTERN.exec(compactText);
  if (match === null) {
    return { errorCode: getSyntaxErrorCode(compactText) };
  }

  const [, numeral, currencySuffix] = match;
  if (
    hasAmbiguousSpace(normalizedText) ||
    isAmbiguous(numeral, currencySuffix !== undefined)
  ) {
    return { errorCode: 'amountAmbiguous' };
  }

  const result = parseNumeral(numeral);
  return result.amountYen > MAX_AMOUNT_YEN
    ? { errorCode: 'amountTooLarge' }
    : result;
}
