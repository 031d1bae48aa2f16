import { countCodePoints, isBlank, sanitizeLine, sanitizeText } from './text';

describe('sanitizeText', () => {
  it.each([
    ['markup characters', '佐藤 <sato@example.com> A&B'],
    ['a variant kanji', '髙﨑製作所'],
    ['a compatibility ideograph that NFC would rewrite', '\uFA19田'],
    ['a surrogate pair', '𠮷田'],
    ['half-width and enclosed forms', '㈱ｱｵﾊﾞ ＡＢＣ'],
    ['the joiner inside an emoji', '👩\u200D💼'],
  ])('keeps %s', (_description, text) => {
    expect(sanitizeText(text)).toBe(text);
  });

  it('trims surrounding whitespace', () => {
    expect(sanitizeText('\u3000 青葉 精機\n')).toBe('青葉 精機');
  });

  it('converts CRLF and CR to LF', () => {
    expect(sanitizeText('a\r\nb\rc')).toBe('a\nb\nc');
  });

  it('removes U+0000 and keeps the text after it', () => {
    expect(sanitizeText('130円\0では不可')).toBe('130円では不可');
  });

  it.each([
    ['high', '130円\uD842では'],
    ['low', '130円\uDFB7では'],
  ])('replaces a lone %s surrogate and nothing else', (_kind, text) => {
    expect(sanitizeText(text)).toBe('130円\uFFFDでは');
  });
});

describe('sanitizeLine', () => {
  it('replaces pasted line breaks and tabs with a space', () => {
    expect(sanitizeLine('青葉精機\r\n\r\n購買部\t佐藤')).toBe(
      '青葉精機 購買部 佐藤',
    );
  });
});

describe('isBlank', () => {
  it.each(['', ' \n\t', '\u3000', '\u00A0', '\u200B \uFEFF'])(
    'is true for %j',
    text => {
      expect(isBlank(text)).toBe(true);
    },
  );

  it('is false for "0"', () => {
    expect(isBlank('0')).toBe(false);
  });
});

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('𠮷田')).toBe(2);
  });
});
