import fc from 'fast-check';

import { parseAmountYen } from './amount';
import { MAX_AMOUNT_YEN } from './limits';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

test.each(['', ' ', '\u3000\r\n'])('blank text %j is no record', text => {
  expect(parseAmountYen(text)).toEqual({ amountYen: null });
});

describe.each([
  ['digits', ['48500', '48,500', '048500', '４８５００', '４８，５００']],
  [
    'a currency prefix',
    ['¥48,500', '￥48500', '\\48,500', 'JPY 48,500', 'JP¥48,500'],
  ],
  ['a currency suffix', ['48,500円', '48,500 円', '48500 yen', '48,500ＪＰＹ']],
  [
    'invoice marks',
    ['¥48,500-', '¥48,500.-', '￥48,500ー', '金48,500円也', '@48,500'],
  ],
  ['kana keyboard punctuation', ['48、500', '4。85万', '48,500円。']],
  [
    'a pasted cell',
    [' ¥  48,500 \r\n', '48,500\t', '48,500.00', '\u202d48500\u202c'],
  ],
  [
    'units',
    ['4万8500', '4万8,500円', '4万 8500', '4万8千5百', '4.85万', '48.5千円'],
  ],
  [
    'kanji numerals',
    ['四万八千五百円', '四八、五〇〇円', '一金四萬八阡伍百圓也'],
  ],
])('an amount with %s', (_description, texts) => {
  test.each(texts)('%j is 48,500 yen', text => {
    expect(parseAmountYen(text)).toEqual({ amountYen: 48_500 });
  });
});

test.each([
  ['0', 0],
  ['零円', 0],
  ['十五', 15],
  ['千円', 1000],
  ['1万5円', 10_005],
  ['1万500', 10_500],
  ['1.5万円', 15_000],
  ['1万5千円', 15_000],
  ['120万', 1_200_000],
  ['一二〇万', 1_200_000],
  ['1,200千円', 1_200_000],
  ['1 200 000', 1_200_000],
  ['3百万円', 3_000_000],
  ['2千5百万', 25_000_000],
  ['1.1億', 110_000_000],
  ['1億2,000万', 120_000_000],
  ['1億2千万', 120_000_000],
  ['2.345億', 234_500_000],
  ['1,200百万円', 1_200_000_000],
  ['999,999,999,999', MAX_AMOUNT_YEN],
])('%j is %d yen', (text, amountYen) => {
  expect(parseAmountYen(text)).toEqual({ amountYen });
});

describe.each([
  [
    'amountFraction',
    ['12.50', '0.500', '.5', '@12.5円', '1.23456万', '1.00000000000000000001'],
  ],
  [
    'amountNegative',
    [
      '-500',
      '−500',
      '▲500',
      '△1万円',
      '¥-500',
      '-¥500',
      '(500)',
      'マイナス500',
    ],
  ],
  [
    'amountGrouping',
    [
      '1,23',
      '1,2345',
      '1234,567',
      '0,500',
      ',500',
      '500,',
      '1,,000',
      '1,5万',
      '1.200.000',
      '1 00',
    ],
  ],
  [
    'amountTooLarge',
    ['1,000,000,000,000', '1兆', '10000億', '9007199254740993'],
  ],
  [
    'amountAmbiguous',
    [
      '1万5',
      '一万五',
      '1万25',
      '2千5',
      '1億2,000',
      '1億2千',
      '1.200',
      '1.000円',
      '48。500',
      '1.200万',
      '二三万円',
      '120 130',
      '120, 130',
      '1万15000',
      '1.5万3千',
    ],
  ],
  [
    'amountRange',
    [
      '120〜130',
      '120～130円',
      '120-130',
      '100万~',
      '~100万',
      '120円から130円',
      '135→130',
      '120\t130',
      '1万\r\n5000',
    ],
  ],
  [
    'amountUnreadable',
    [
      '1e3',
      '0x10',
      '48,500円(税込)',
      '税抜48,500',
      '135円/個',
      '約120万',
      '$500',
      '50k',
      '+500',
      '5%',
      '10²',
      '①500',
      '2026-10-05',
      '1万2億',
      '120万 130万',
      '2百5千',
      '万円',
      '1億万',
      '¥',
      '-',
      '.',
      '未定',
    ],
  ],
])('%s', (errorCode, texts) => {
  test.each(texts)('is the cause for %j', text => {
    expect(parseAmountYen(text)).toEqual({ errorCode });
  });
});

test('digits beyond the floating-point range are too large', () => {
  expect(parseAmountYen('9'.repeat(400))).toEqual({
    errorCode: 'amountTooLarge',
  });
});

test.each([
  ['commas', amountYen => amountYen.toLocaleString('en-US')],
  [
    '億 and 万',
    amountYen =>
      String(amountYen)
        .padStart(12, '0')
        .replace(/(.{4})(.{4})(.{4})/, '$1億$2万$3円'),
  ],
  [
    'a decimal number of 億',
    amountYen => String(amountYen).padStart(9, '0').replace(/.{8}$/, '.$&億'),
  ],
])('every amount written with %s parses exactly', (_notation, formatAmount) => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_YEN }), amountYen => {
      expect(parseAmountYen(formatAmount(amountYen))).toEqual({ amountYen });
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text gives either whole yen or an error code', () => {
  const unit = fc.constantFrom(...'0159,.-¥円〇五十百千万億兆');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1, maxLength: 6 }), text => {
      const { amountYen, errorCode } = parseAmountYen(text);
      expect(Number.isSafeInteger(amountYen)).toBe(errorCode === undefined);
    }),
    PROPERTY_OPTIONS,
  );
});
