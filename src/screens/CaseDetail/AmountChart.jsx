import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { CaptionText } from '../../components/AppText';
import { InlineRow } from '../../components/InlineRow';
import { HeadingText } from '../../components/HeadingText';
import { Surface } from '../../components/Surface';
import { TonePill } from '../../components/TonePill';
import { SIDES } from '../../domain/eventTypes';
import { useFormatter, useLanguage } from '../../hooks/useFormatter';
import { formatAxisAmounts } from '../../i18n/formatAxisAmounts';
import { joinDetails, joinSpokenText } from '../../i18n/joinText';
import {
  cornerRadius,
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  spacingScale,
} from '../../theme';
import { SPEAKER_ICONS } from '../../theme/recordIcons';
import { buildChartLayout, findTappedPoint } from './chartLayout';
import { ChartPlot } from './ChartPlot';

// The screen's margin and the surface's padding, on both sides.
const HORIZONTAL_INSET = 4 * spacingScale.lg;

export function AmountChart({ trend }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const formatter = useFormatter();
  const tapRef = useRef({ x: 0, y: 0 });
  const [selectedId, setSelectedId] = useState(null);
  const width =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - HORIZONTAL_INSET;
  const layout = useMemo(
    () =>
      buildChartLayout(trend, width, amounts =>
        formatAxisAmounts(amounts, language),
      ),
    [language, trend, width],
  );
  const selectedPoint = layout.points.find(
    point => point.eventId === selectedId,
  );

  function storeTapPosition({ nativeEvent }) {
    tapRef.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  function selectTappedPoint() {
    setSelectedId(
      findTappedPoint(layout.points, tapRef.current, selectedId).eventId,
    );
  }

  return (
    <Surface style={styles.surface}>
      <InlineRow isSpread>
        <HeadingText>{t('chart.title')}</HeadingText>
        <InlineRow aria-hidden>
          {SIDES.map(speaker => (
            <View key={speaker} style={styles.legendItem}>
              <View style={styles[speaker]} />
              <CaptionText>{t(`record.speaker.${speaker}`)}</CaptionText>
            </View>
          ))}
        </InlineRow>
      </InlineRow>
      <Pressable
        role="img"
        aria-label={describeTrend(t, formatter, trend)}
        onPressIn={storeTapPosition}
        onPress={selectTappedPoint}
        style={styles.plot}
      >
        <ChartPlot
          layout={layout}
          width={width}
          selectedPoint={selectedPoint}
        />
      </Pressable>
      {selectedPoint && (
        <View style={styles.selection}>
          <TonePill
            tone={SPEAKER_ICONS[selectedPoint.speaker].tone}
            label={joinDetails([
              formatter.formatOccurredAt(selectedPoint),
              t(`record.speaker.${selectedPoint.speaker}`),
              formatter.formatYen(selectedPoint.amountYen),
            ])}
          />
        </View>
      )}
    </Surface>
  );
}

function describeTrend(t, { formatYen }, trend) {
  const sideTexts = SIDES.map(speaker => {
    const points = trend.filter(point => point.speaker === speaker);
    return (
      points.length > 0 &&
      t('chart.sideSummary', {
        count: points.length,
        speaker: t(`record.speaker.${speaker}`),
        firstAmount: formatYen(points[0].amountYen),
        lastAmount: formatYen(points.at(-1).amountYen),
      })
    );
  });
  return joinSpokenText(t, [t('chart.title'), ...sideTexts]);
}

const useStyles = createThemedStyles(theme => ({
  surface: { gap: spacingScale.sm },
  // The plot itself is the touch target, so a tap's location is relative to it.
  plot: { pointerEvents: 'box-only' },
  legendItem: { alignItems: 'center', flexDirection: 'row', gap: 5 },
  us: {
    backgroundColor: theme.accent,
    borderRadius: cornerRadius.round,
    height: 10,
    width: 10,
  },
  counterparty: {
    backgroundColor: theme.tones.teal.text,
    borderRadius: 1,
    height: 9,
    width: 9,
  },
  selection: { alignItems: 'center' },
}));
