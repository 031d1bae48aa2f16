import { KANJI_VARIANT_GROUPS } from './kanjiVariants';

const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

// Every character of a group folds to the first one.
const SMALL_KANA_GROUPS =
  'あぁ いぃ うぅ えぇ おぉ かゕ けゖ つっ やゃ ゆゅ よょ わゎ'.split(' ');
// Names keep old spellings that people type by sound. In names, ゞ follows す.
const OLD_KANA_GROUPS = ['いゐ', 'えゑ', 'じぢ', 'ずづゞヾ', 'ゝヽ'];
// A kana keyboard types ー for a hyphen, and iOS types curly quotes.
const PUNCTUATION_GROUPS = ['-ー‐‒–—―−', "'‘’", '"“”', '~〜'];

// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

// Spaces, control and format characters, middle dots, variation selectors and
// combining accents. The voicing marks (U+3099 and U+309A) are not among them.
const IGNORED_PATTERN =
  /[\u0300-\u036f\s\p{Cc}\p{Cf}\p{Variation_Selector}・·•]/gu;

function buildReplacements() {
  const replacements = new Map(Object.entries(LETTER_REPLACEMENTS));
  const groups = [
    ...SMALL_KANA_GROUPS,
    ...OLD_KANA_GROUPS,
    ...PUNCTUATION_GROUPS,
    ...KANJI_VARIANT_GROUPS,
  ];
  for (const group of groups) {
    const [commonForm, ...variants] = Array.from(group);
    variants.forEach(variant => replacements.set(variant, commonForm));
  }
  // Prose is mostly hiragana, so folding in this direction replaces less.
  for (let code = 'ぁ'.charCodeAt(0); code <= 'ゖ'.charCodeAt(0); code += 1) {
    const hiragana = String.fromCharCode(code);
    const katakana = String.fromCharCode(code + KATAKANA_OFFSET);
    replacements.set(katakana, replacements.get(hiragana) ?? hiragana);
  }
  return replacements;
}

const REPLACEMENTS = buildReplacements();
const REPLACEABLE_PATTERN = new RegExp(
  `[${Array.from(REPLACEMENTS.keys()).join('')}]`,
  'gu',
);

/**
 * Removes the differences that search ignores. Stored search keys hold its
 * output, so a change to it needs a migration that rebuilds them.
 */
export function foldSearchText(text) {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED_PATTERN, '')
      // Recomposing voiced kana keeps カ from matching the first half of ガ.
      .normalize('NFC')
      .replace(REPLACEABLE_PATTERN, character => REPLACEMENTS.get(character))
  );
}
