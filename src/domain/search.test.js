import { KANJI_VARIANT_GROUPS } from './kanjiVariants';
import { buildSearchKey, parseSearchQuery } from './search';

function isMatch(query, texts) {
  const searchKey = buildSearchKey(texts);
  const { terms } = parseSearchQuery(query);
  return terms.length > 0 && terms.every(term => searchKey.includes(term));
}

test.each([
  ['letter case', 'aoba', 'AOBA Parts'],
  ['full-width letters', 'abc', 'ＡＢＣ物流'],
  ['half-width kana', 'ｱｵﾊﾞｶﾞｽ', 'アオバガス'],
  ['spaces in the name', '青葉精機', '青葉\u3000精機'],
  ['spaces in the query', '青葉\u3000精機', '青葉精機'],
  ['the middle dot', 'エムケー', 'エム・ケー'],
  ['Latin accents', 'cafe muller', 'Café Müller'],
  ['stroked letters', 'soren', 'Søren'],
  ['hiragana against katakana', 'あおば', 'アオバ'],
  ['small kana', 'ミツバフィルム', 'ミツバフイルム'],
  ['the small ヶ', '緑ケ丘', '緑ヶ丘運送'],
  ['old kana', 'エビスラジオ', 'ヱビスラヂオ'],
  ['the voiced iteration mark', 'こすず', 'こすゞ商店'],
  ['variant kanji in the name', '高崎', '髙﨑製作所'],
  ['variant kanji in the query', '渡邊', '渡辺運輸'],
  ['a variant kanji outside the BMP', '吉田', '𠮷田'],
  ['variation selectors', '葛西', '葛\u{e0100}西'],
  ['zero-width characters', '青葉', '青\u200b葉'],
  ['combining voicing marks', 'ガス', 'カ\u3099ス'],
  ['spacing voicing marks', 'カ゛ス', 'ガス'],
  ['the kind of dash', 'Kー1', 'Ｋ－１工業'],
  ['curly quotes', 'o’neil', "O'Neil"],
])('search ignores %s', (_difference, query, name) => {
  expect(isMatch(query, [name])).toBe(true);
});

test.each([
  ['カス', 'ガス'],
  ['カ', 'ガス'],
  ['バン', 'パン'],
  ['ビル', 'ビール'],
  ['%', '青葉精機'],
  ['a_c', 'abc'],
])('%j does not find %j', (query, name) => {
  expect(isMatch(query, [name])).toBe(false);
});

test.each(['葉', '%', '_'])('the single character %j is a query', query => {
  expect(isMatch(query, ['青葉_5%改定'])).toBe(true);
});

test('terms can match different fields, in any order', () => {
  expect(isMatch('運賃 青葉', ['青葉精機', '運賃改定'])).toBe(true);
});

test('no term matches across two fields', () => {
  expect(isMatch('精機運賃', ['青葉精機', '運賃改定'])).toBe(false);
});

test('a search key has no U+0000', () => {
  expect(buildSearchKey(['青\u0000葉', '精機'])).not.toContain('\u0000');
});

test('no kanji is in two variant groups', () => {
  const characters = Array.from(
    KANJI_VARIANT_GROUPS.join('').normalize('NFKC'),
  );

  expect(characters).toEqual(Array.from(new Set(characters)));
});

describe('parseSearchQuery', () => {
  test.each(['', ' \u3000'])('blank text %j is no filter', query => {
    expect(parseSearchQuery(query)).toEqual({ terms: [], caseNumber: null });
  });

  test.each([
    '株式会社青葉',
    '青葉 株式会社',
    '㈱青葉',
    '（株）青葉',
    '青葉(有)',
    '合同会社青葉',
    '一般社団法人青葉',
    '青葉 Co., Ltd.',
    '青葉, Inc.',
  ])('drops the legal form of %j', query => {
    expect(parseSearchQuery(query).terms).toEqual(['青葉']);
  });

  test('keeps a legal form that is the whole query', () => {
    expect(parseSearchQuery('株式会社').terms).toEqual(['株式会社']);
  });

  test('keeps a word that only contains an English legal form', () => {
    expect(parseSearchQuery('zinc inch').terms).toEqual(['zinc', 'inch']);
  });

  test('splits a name at a legal form in its middle', () => {
    expect(parseSearchQuery('青葉㈱東京支店').terms).toEqual([
      '青葉',
      '東京支店',
    ]);
  });

  test.each(['#14', '＃１４', '♯14', ' # 14 ', '#0014'])(
    '%j is case number 14',
    query => {
      expect(parseSearchQuery(query).caseNumber).toBe(14);
    },
  );

  test.each(['14', '#', '#14a', '金型 #14'])('%j is no case number', query => {
    expect(parseSearchQuery(query).caseNumber).toBeNull();
  });

  test('a case number also finds a name that contains it', () => {
    expect(isMatch('#400', ['#400研磨の単価'])).toBe(true);
  });
});
