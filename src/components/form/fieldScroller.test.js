import { spacingScale } from '../../theme/tokens';
import { getScrollOffsetForField } from './fieldScroller';

const MARGIN = spacingScale.md;
const VIEWPORT = { offset: 200, height: 400 };

it.each([
  ['stays in place for a visible field', { top: 300, height: 80 }, 200],
  ['shows the bottom of a field below', { top: 700, height: 80 }, 380 + MARGIN],
  ['shows the top of a field above', { top: 100, height: 80 }, 100 - MARGIN],
  ['shows the top of a tall field', { top: 700, height: 500 }, 700 - MARGIN],
  ['never scrolls above the content', { top: 0, height: 80 }, 0],
])('%s', (_, field, expectedOffset) => {
  expect(getScrollOffsetForField(field, VIEWPORT)).toBe(expectedOffset);
});
