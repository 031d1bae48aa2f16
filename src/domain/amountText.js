const FULL_WIDTH_OFFSET = 0xfee0;

const EQUIVALENT_CHARACTERS = [
  // Pasted text can contain zero-width and direction marks.
  [/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, ''],
  // Japanese Windows stores the yen sign as a backslash.
  [/[￥\\]/g, '¥'],
  [/[、､]/g, ','],
  [/[。｡]/g, '.'],
  [/[\u2010-\u2015−ーｰ─]/g, '-'],
  [/〜/g, '~'],
  [/[\t\r\n]+/g, '\n'],
  [/[^\S\n]+/g, ' '],
  // The formal numerals of contracts and receipts.
  [/[零○◯]/g, '〇'],
  [/[壱壹]/g, '一'],
  [/[弐貳]/g, '二'],
  [/[参參]/g, '三'],
  [/伍/g, '五'],
  [/拾/g, '十'],
  [/[佰陌]/g, '百'],
  [/[阡仟]/g, '千'],
  [/萬/g, '万'],
  [/圓/g, '円'],
];

/**
 * Gives each character of an amount one spelling, and separates pasted cells
 * by "\n". It avoids NFKC, which would turn 10² into 102 and ①500 into 1500.
 */
export function normalizeAmountText(text) {
  let normalizedText = text.replace(/[！-～]/g, character =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
  for (const [pattern, replacement] of EQUIVALENT_CHARACTERS) {
    normalizedText = normalizedText.replace(pattern, replacement);
  }
  return normalizedText.toLowerCase().trim();
}
