import { DAY_MS } from '../../domain/time';
import { formatAxisAmounts } from '../../i18n/formatAxisAmounts';
import {
  buildChartLayout,
  buildSeries,
  CHART_HEIGHT,
  findTappedPoint,
} from './chartLayout';

// The chart's width on a screen 320 points wide.
const WIDTH = 256;

function buildLayout(amounts, days = amounts.map((_, index) => index)) {
  const trend = amounts.map((amountYen, index) => ({
    eventId: `event-${index}`,
    speaker: index % 2 === 0 ? 'us' : 'counterparty',
    occurredAt: days[index] * DAY_MS,
    amountYen,
  }));
  return buildChartLayout(trend, WIDTH, tickAmounts =>
    formatAxisAmounts(tickAmounts, 'en'),
  );
}

describe.each([
  ['different amounts', [135, 118, 122, 130]],
  ['equal amounts', [48_500, 48_500]],
  ['zero amounts', [0, 0]],
  ['amounts one yen apart', [121, 122]],
  ['equal times', [100, 200], [5, 5]],
  ['adjacent 12-digit amounts', [999_999_999_998, 999_999_999_999]],
  ['the whole range', [0, 999_999_999_999]],
])('with %s', (_, amounts, days) => {
  it('keeps every point inside the plot', () => {
    const { points, plotLeft } = buildLayout(amounts, days);

    for (const { x, y } of points) {
      expect(x).toBeGreaterThan(plotLeft);
      expect(x).toBeLessThan(WIDTH);
      expect(y).toBeGreaterThan(0);
      expect(y).toBeLessThan(CHART_HEIGHT);
    }
  });

  it('labels the axis with at least two amounts, all distinct', () => {
    const labels = buildLayout(amounts, days).ticks.map(tick => tick.label);

    expect(labels.length).toBeGreaterThanOrEqual(2);
    expect(new Set(labels).size).toBe(labels.length);
  });
});

it('spaces points by time, not by index', () => {
  const [first, second, third] = buildLayout([1, 2, 3], [0, 1, 10]).points;

  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
});

it('draws the points of one minute from left to right', () => {
  const [first, second] = buildLayout([135, 122], [5, 5]).points;

  expect(second.x).toBeGreaterThan(first.x);
});

it('draws a larger amount higher', () => {
  const [smaller, larger] = buildLayout([100, 200]).points;

  expect(larger.y).toBeLessThan(smaller.y);
});

describe('buildSeries', () => {
  const listMarkerAmounts = amounts =>
    buildSeries(buildLayout(amounts).points, 'us').markers.map(
      point => point.amountYen,
    );

  it('marks the points of one side', () => {
    expect(listMarkerAmounts([135, 118, 130])).toEqual([135, 130]);
  });

  it('marks only the last of thousands', () => {
    expect(listMarkerAmounts([...Array(5000).keys()])).toEqual([4998]);
  });
});

describe('findTappedPoint', () => {
  it('selects the nearest point', () => {
    const { points } = buildLayout([135, 118, 130]);
    const tap = { x: points[1].x + 15, y: points[1].y - 15 };

    expect(findTappedPoint(points, tap, null)).toBe(points[1]);
  });

  it('cycles through coinciding points', () => {
    const { points } = buildLayout([130, 130, 125], [5, 5, 20]);

    expect(findTappedPoint(points, points[0], 'event-0')).toBe(points[1]);
    expect(findTappedPoint(points, points[0], 'event-1')).toBe(points[0]);
  });
});
