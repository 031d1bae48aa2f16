import * as v from 'valibot';
import { backupPasswordSchema, normalizePassword } from './backupPassword';

function getErrorCode(password) {
  return v.safeParse(backupPasswordSchema, password).issues?.[0].message;
}

describe('normalizePassword', () => {
  it.each([
    ['full-width letters and digits', 'Ｏｒｉａｉ２７！', 'Oriai27!'],
    ['half-width katakana', 'ｶﾞｲｼｬ', 'ガイシャ'],
    ['a combining voicing mark', 'か\u3099', 'が'],
    ['surrounding spaces', '\u3000two words ', 'two words'],
    ['typographic quotes', '“Rin’s”', '"Rin\'s"'],
    ['a wave dash', 'a\u301Cb', 'a~b'],
    ['a minus sign', 'a\u2212b', 'a-b'],
    ['an em dash', 'a\u2014b', 'a--b'],
  ])('normalizes %s', (_name, password, expected) => {
    expect(normalizePassword(password)).toBe(expected);
  });

  it('keeps letter case and the kind of kana', () => {
    expect(normalizePassword('aAあア')).toBe('aAあア');
  });
});

describe('backupPasswordSchema', () => {
  it('rejects a password of only spaces', () => {
    expect(getErrorCode(' \u3000')).toBe('passwordRequired');
  });

  it('accepts 128 bytes', () => {
    expect(getErrorCode('a'.repeat(128))).toBeUndefined();
  });

  it('rejects 129 bytes of UTF-8', () => {
    expect(getErrorCode('あ'.repeat(43))).toBe('tooLong');
  });
});
