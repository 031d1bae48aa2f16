import { formatAxisAmounts } from './formatAxisAmounts';

it.each([
  ['en', [120, 130], ['¥120', '¥130']],
  ['en', [2400, 2500], ['¥2,400', '¥2,500']],
  ['en', [0, 50_000, 100_000], ['¥0', '¥50K', '¥100K']],
  ['en', [1_200_000, 1_250_000], ['¥1.2M', '¥1.25M']],
  ['ja', [4000, 6000], ['¥4,000', '¥6,000']],
  ['ja', [45_000, 50_000], ['¥4.5万', '¥5万']],
  ['ja', [12_000_000, 14_000_000], ['¥1,200万', '¥1,400万']],
  ['ja', [150_000_000, 200_000_000], ['¥1.5億', '¥2億']],
  ['ja', [0, 1e12], ['¥0', '¥1兆']],
])('labels in %s the amounts %j as %j', (language, amounts, expected) => {
  expect(formatAxisAmounts(amounts, language)).toEqual(expected);
});

it('uses a smaller unit where the larger one would round', () => {
  expect(formatAxisAmounts([1_200_000, 1_205_000], 'en')).toEqual([
    '¥1,200K',
    '¥1,205K',
  ]);
});

it('keeps 12-digit amounts one yen apart distinct', () => {
  expect(formatAxisAmounts([999_999_999_998, 999_999_999_999], 'ja')).toEqual([
    '¥999,999,999,998',
    '¥999,999,999,999',
  ]);
});
