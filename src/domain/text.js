const INVISIBLE_TEXT_PATTERN = /^[\s\u200B-\u200D\u2060]*$/;
// No `u` flag: Babel rewrites it to a pattern that also consumes the character
// before a lone surrogate.
const SURROGATE_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

export function countCodePoints(text) {
  return Array.from(text).length;
}

/**
 * Prepares typed or pasted text for storage. The SQLite driver truncates at
 * U+0000 and cannot encode a lone surrogate. There is no Unicode
 * normalization, because that rewrites kanji in names.
 */
export function sanitizeText(text) {
  const sanitizedText = text
    .replaceAll('\0', '')
    .replace(SURROGATE_PATTERN, (_match, pair) => pair ?? '\uFFFD')
    .replace(/\r\n?/g, '\n')
    .trim();
  return INVISIBLE_TEXT_PATTERN.test(sanitizedText) ? '' : sanitizedText;
}

export function sanitizeLine(text) {
  return sanitizeText(text).replace(/[\n\t]+/g, ' ');
}

export function isBlank(text) {
  return sanitizeText(text) === '';
}
