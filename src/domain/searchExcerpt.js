import { foldSearchText } from './searchFolding';

const MAX_BEFORE_LENGTH = 20;
const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]+/;
// A code point with the marks that fold into it, such as the two halves of ｶﾞ.
const CHARACTER_PATTERN = /[\s\S][\p{Mn}ﾞﾟ゛゜]*/gu;

function splitCharacters(text) {
  return text.match(CHARACTER_PATTERN) ?? [];
}

function splitLines(characters) {
  return characters.join('').split(LINE_BREAK_PATTERN);
}

/** Returns the earliest match, and the longest of those that start together. */
function findFirstMatch(foldedText, terms) {
  return terms
    .map(term => ({ offset: foldedText.indexOf(term), length: term.length }))
    .filter(match => match.offset >= 0)
    .sort((a, b) => a.offset - b.offset || b.length - a.length)[0];
}

/**
 * Returns the index of the character that folds to `foldedOffset`. It bisects,
 * since folding each character would make two native calls for every one.
 */
function findCharacterIndex(characters, foldedOffset) {
  let startIndex = 0;
  let endIndex = characters.length;
  let remainingOffset = foldedOffset;
  while (endIndex - startIndex > 1) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const firstHalf = characters.slice(startIndex, middleIndex).join('');
    const foldedLength = foldSearchText(firstHalf).length;
    if (remainingOffset < foldedLength) {
      endIndex = middleIndex;
    } else {
      startIndex = middleIndex;
      remainingOffset -= foldedLength;
    }
  }
  return startIndex;
}

function truncateStart(text) {
  const characters = splitCharacters(text);
  return characters.length > MAX_BEFORE_LENGTH
    ? `…${characters.slice(-MAX_BEFORE_LENGTH).join('')}`
    : text;
}

function buildExcerpt(text, { offset, length }) {
  const characters = splitCharacters(text);
  const startIndex = findCharacterIndex(characters, offset);
  const endIndex = findCharacterIndex(characters, offset + length - 1) + 1;
  const linesBefore = splitLines(characters.slice(0, startIndex));
  return {
    before: truncateStart(linesBefore.at(-1).trimStart()),
    match: splitLines(characters.slice(startIndex, endIndex)).join(' '),
    after: splitLines(characters.slice(endIndex))[0],
  };
}

/**
 * Finds the first of `texts` that contains one of the query's `terms`, and
 * returns the matching line as it was written, as
 * `{ textIndex, before, match, after }`. Returns null if nothing matches.
 */
export function findMatchExcerpt(texts, terms) {
  for (const [textIndex, text] of texts.entries()) {
    const match = findFirstMatch(foldSearchText(text), terms);
    if (match) {
      return { textIndex, ...buildExcerpt(text, match) };
    }
  }
  return null;
}
