import Svg, { Circle, G, Line, Polyline, Rect, Text } from 'react-native-svg';
import { DAY_MS } from '../../domain/time';
import { useFormatter } from '../../hooks/useFormatter';
import { FONT_FAMILY, useThemeColors } from '../../theme';
import { AXIS_FONT_SIZE, buildSeries, CHART_HEIGHT } from './chartLayout';

const YEAR_MS = 365 * DAY_MS;

// Ours is drawn last: its circle fits inside their square at an equal point.
const DRAWING_ORDER = ['counterparty', 'us'];

export function ChartPlot({ layout, width, selectedPoint }) {
  const theme = useThemeColors();
  const { formatInstantDate, formatMonthDay } = useFormatter();
  const { points, plotLeft, ticks } = layout;
  const sideColors = { us: theme.accent, counterparty: theme.tones.teal.text };

  const spanMs = points.at(-1).occurredAt - points[0].occurredAt;
  const formatAxisDate = spanMs < YEAR_MS ? formatMonthDay : formatInstantDate;
  const [firstDate, lastDate] = [points[0], points.at(-1)].map(point =>
    formatAxisDate(point.occurredAt, point.utcOffsetMinutes),
  );
  const dateLabels =
    firstDate === lastDate
      ? [{ text: firstDate, x: (plotLeft + width) / 2, textAnchor: 'middle' }]
      : [
          { text: firstDate, x: plotLeft, textAnchor: 'start' },
          { text: lastDate, x: width, textAnchor: 'end' },
        ];

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {ticks.map(({ label, y }) => (
        <G key={label}>
          <AxisLabel x={0} y={y + 4} text={label} />
          <Line
            x1={plotLeft}
            x2={width}
            y1={y}
            y2={y}
            stroke={theme.border}
            strokeDasharray="3 4"
          />
        </G>
      ))}
      {dateLabels.map(label => (
        <AxisLabel key={label.textAnchor} y={CHART_HEIGHT - 4} {...label} />
      ))}
      {/* One amount a side gives neither side a line. */}
      {points.length === 2 && (
        <Line
          x1={points[0].x}
          y1={points[0].y}
          x2={points[1].x}
          y2={points[1].y}
          stroke={theme.textSecondary}
          strokeDasharray="1 5"
          strokeLinecap="round"
          strokeWidth={1.5}
        />
      )}
      {DRAWING_ORDER.map(speaker => (
        <SideSeries
          key={speaker}
          series={buildSeries(points, speaker)}
          color={sideColors[speaker]}
        />
      ))}
      {selectedPoint && (
        <PointMarker
          point={selectedPoint}
          fill={sideColors[selectedPoint.speaker]}
          stroke={sideColors[selectedPoint.speaker]}
          strokeWidth={4}
        />
      )}
    </Svg>
  );
}

function AxisLabel({ text, ...positionProps }) {
  const theme = useThemeColors();
  return (
    <Text
      {...positionProps}
      fill={theme.textSecondary}
      fontFamily={FONT_FAMILY}
      fontSize={AXIS_FONT_SIZE}
    >
      {text}
    </Text>
  );
}

function SideSeries({ series, color }) {
  const theme = useThemeColors();
  if (series.markers.length === 0) {
    return null;
  }
  return (
    <G stroke={color} strokeLinejoin="round" strokeWidth={2.25}>
      <Polyline points={series.linePoints} fill="none" />
      {series.markers.map(point => (
        <PointMarker key={point.eventId} point={point} fill={theme.surface} />
      ))}
    </G>
  );
}

function PointMarker({ point: { speaker, x, y }, ...paintProps }) {
  return speaker === 'us' ? (
    <Circle cx={x} cy={y} r={4.25} {...paintProps} />
  ) : (
    <Rect x={x - 5} y={y - 5} width={10} height={10} rx={1.5} {...paintProps} />
  );
}
