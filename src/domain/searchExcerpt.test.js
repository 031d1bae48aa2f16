import fc from 'fast-check';

import { parseSearchQuery } from './search';
import { findMatchExcerpt } from './searchExcerpt';

function findExcerpt(texts, query) {
  return findMatchExcerpt(texts, parseSearchQuery(query).terms);
}

test('returns only the line of the match', () => {
  expect(
    findExcerpt(['電話あり\r\n130円では不可とのこと\r\n再検討'], '不可'),
  ).toEqual({
    textIndex: 0,
    before: '130円では',
    match: '不可',
    after: 'とのこと',
  });
});

test('gives the index of the first text that matches', () => {
  const texts = ['本文', '見積書.pdf', '見積書2.pdf'];

  expect(findExcerpt(texts, '見積').textIndex).toBe(1);
});

test('takes the term that comes first in the text', () => {
  expect(findExcerpt(['運賃と燃料費'], '燃料 運賃').match).toBe('運賃');
});

test('takes the longer of two terms that start together', () => {
  expect(findExcerpt(['燃料費'], '燃 燃料').match).toBe('燃料');
});

test.each([
  ['がす', 'ｶﾞｽ'],
  ['ねじ', 'ﾈｼﾞ'],
  ['吉', '𠮷'],
  ['cafe', 'Cafe\u0301'],
  ['青葉精機', '青葉\u3000精機'],
  ['k', '㎏'],
])('the match for %j is the original text %j', (query, match) => {
  expect(findExcerpt([`前 ${match} 後`], query)).toEqual({
    textIndex: 0,
    before: '前 ',
    match,
    after: ' 後',
  });
});

test('joins a match that a line break divides', () => {
  expect(findExcerpt(['価格\n改定'], '価格改定').match).toBe('価格 改定');
});

test('cuts the text before the match to 20 characters behind an ellipsis', () => {
  const { before } = findExcerpt([`${'𠮷'.repeat(21)}不可`], '不可');

  expect(before).toBe(`…${'𠮷'.repeat(20)}`);
});

test.each(['運賃', ''])('returns null when %j has no match', query => {
  expect(findExcerpt(['', '本文'], query)).toBeNull();
});

test('finds the match after text whose length changes in folding', () => {
  const unit = fc.constantFrom(
    'ｶﾞ',
    '㈱',
    'ß',
    '𠮷',
    '😀',
    ' ',
    '\n',
    '・',
    'a',
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40 }), padding => {
      expect(findExcerpt([`${padding}不可${padding}`], '不可').match).toBe(
        '不可',
      );
    }),
    { seed: 20270108 },
  );
});
