import { scaleLinear } from 'd3-scale';
import { groupByKey } from '../../domain/collections';
import { MINUTE_MS } from '../../domain/time';

export const CHART_HEIGHT = 132;
export const AXIS_FONT_SIZE = 12;

const PLOT_TOP = 10;
const PLOT_BOTTOM = CHART_HEIGHT - 28;
const POINT_INSET = 10;
const TICK_COUNT = 2;
const AXIS_CHARACTER_WIDTH = 7.5;
const MAX_MARKER_COUNT = 40;
const OVERLAP_DISTANCE = 3;

/**
 * Positions the points of `trend` in a chart of `width`. `formatTicks` turns the
 * y axis's amounts into labels, whose length sets the left margin.
 */
export function buildChartLayout(trend, width, formatTicks) {
  const amountScale = buildAmountScale(trend.map(point => point.amountYen));
  const tickAmounts = amountScale.ticks(TICK_COUNT).filter(Number.isInteger);
  const tickLabels = formatTicks(tickAmounts);
  const labelLength = Math.max(...tickLabels.map(label => label.length));
  const plotLeft = (labelLength + 1) * AXIS_CHARACTER_WIDTH;

  const times = listPlotTimes(trend);
  const timeScale = scaleLinear(
    [times[0], times.at(-1)],
    [plotLeft + POINT_INSET, width - POINT_INSET],
  );
  const points = trend.map((point, index) => ({
    ...point,
    x: timeScale(times[index]),
    y: amountScale(point.amountYen),
  }));

  return {
    plotLeft,
    points,
    ticks: tickAmounts.map((amountYen, index) => ({
      label: tickLabels[index],
      y: amountScale(amountYen),
    })),
  };
}

/** Times are kept to the minute, so the points of one minute spread across it. */
function listPlotTimes(trend) {
  const pointsByMinute = groupByKey(trend, point => point.occurredAt);
  return [...pointsByMinute.values()].flatMap(points =>
    points.map(
      (point, index) => point.occurredAt + (index / points.length) * MINUTE_MS,
    ),
  );
}

function buildAmountScale(amounts) {
  const minimum = amounts.reduce((left, right) => Math.min(left, right));
  const maximum = amounts.reduce((left, right) => Math.max(left, right));
  const padding = minimum === maximum ? Math.ceil(maximum / 20) || 1 : 0;
  return scaleLinear(
    [Math.max(0, minimum - padding), maximum + padding],
    [PLOT_BOTTOM, PLOT_TOP],
  ).nice(TICK_COUNT);
}

/** One side's line. A crowded side gets a marker on its last point only. */
export function buildSeries(points, speaker) {
  const sidePoints = points.filter(point => point.speaker === speaker);
  return {
    linePoints: sidePoints
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(' '),
    markers:
      sidePoints.length > MAX_MARKER_COUNT ? sidePoints.slice(-1) : sidePoints,
  };
}

/**
 * The point nearest to a tap. Where several coincide, each tap moves on from
 * `selectedId` to the next.
 */
export function findTappedPoint(points, tap, selectedId) {
  const getDistance = point => Math.hypot(point.x - tap.x, point.y - tap.y);
  const nearest = points.reduce((left, right) =>
    getDistance(right) < getDistance(left) ? right : left,
  );
  const candidates = points.filter(
    ({ x, y }) => Math.hypot(x - nearest.x, y - nearest.y) < OVERLAP_DISTANCE,
  );
  const selectedIndex = candidates.findIndex(
    point => point.eventId === selectedId,
  );
  return candidates[(selectedIndex + 1) % candidates.length];
}
