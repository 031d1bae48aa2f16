import { buildRenegotiationName } from './renegotiation';

const ENGLISH_SUFFIX = ' (renegotiation)';
const JAPANESE_SUFFIX = '（再交渉）';

function buildName(name, suffix) {
  return buildRenegotiationName(name, suffix, [
    ENGLISH_SUFFIX,
    JAPANESE_SUFFIX,
  ]);
}

describe('buildRenegotiationName', () => {
  it.each([
    ['Freight', ENGLISH_SUFFIX, 'Freight (renegotiation)'],
    ['Freight (renegotiation)', ENGLISH_SUFFIX, 'Freight (renegotiation)'],
    ['Freight (renegotiation)', JAPANESE_SUFFIX, 'Freight（再交渉）'],
    ['運賃（再交渉）', JAPANESE_SUFFIX, '運賃（再交渉）'],
    ['運賃（再交渉）', ENGLISH_SUFFIX, '運賃 (renegotiation)'],
  ])('ends %j in one %j', (name, suffix, expectedName) => {
    expect(buildName(name, suffix)).toBe(expectedName);
  });

  it.each([
    [95, JAPANESE_SUFFIX, 95],
    [96, JAPANESE_SUFFIX, 95],
    [100, ENGLISH_SUFFIX, 84],
  ])(
    'fits %i code points and %j into 100',
    (length, suffix, expectedBaseLength) => {
      expect(buildName('𠮷'.repeat(length), suffix)).toBe(
        '𠮷'.repeat(expectedBaseLength) + suffix,
      );
    },
  );
});
