import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MessageView } from '../../components/feedback/MessageView';
import { InlineRow } from '../../components/InlineRow';
import { LinkButton } from '../../components/LinkButton';
import { HeadingText } from '../../components/HeadingText';
import { Surface } from '../../components/Surface';
import { getCaseTab, isTerminalStatus } from '../../domain/caseStatus';
import { listTimelineRows } from '../../domain/timeline';
import {
  contentColumn,
  MIN_TARGET_SIZE,
  spacingScale,
  useIsMotionReduced,
} from '../../theme';
import { CaseHistoryLink } from './CaseHistoryLink';
import { TimelineRow } from './TimelineRow';

/** The case's scrolling content: `header`, then every event, newest last. */
export function Timeline({ detail, savedEventId, header }) {
  const { caseRecord, entries, changes } = detail;
  const rows = useMemo(() => listTimelineRows(entries), [entries]);
  const { listRef, highlight, showEvent } = useEventScroll(rows, savedEventId);

  // Agreeing or ending the case shows its result at the top.
  const tab = getCaseTab(caseRecord.status);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, tab]);

  const renderItem = useCallback(
    ({ item, index }) => (
      <TimelineRow
        row={item}
        isLast={index === rows.length - 1}
        highlight={item.event.id === highlight?.eventId ? highlight : null}
        onShowEvent={showEvent}
      />
    ),
    [highlight, rows, showEvent],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={contentColumn}>
          {header}
          {rows.length === 0 ? (
            <NoEventsView status={caseRecord.status} />
          ) : (
            <TimelineHeading
              eventCount={rows.length}
              onShowLatest={() => showEvent(rows.at(-1).event.id)}
            />
          )}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <CaseHistoryLink changes={changes} />
        </View>
      }
    />
  );
}

function getRowKey(row) {
  return row.event.id;
}

/** Scrolls to an event and highlights it, on request and once after a save. */
function useEventScroll(rows, savedEventId) {
  const listRef = useRef(null);
  const shownSavedIdRef = useRef(undefined);
  const [highlight, setHighlight] = useState(null);
  const isMotionReduced = useIsMotionReduced();

  const showEvent = useCallback(
    async eventId => {
      await listRef.current.scrollToIndex({
        index: rows.findIndex(row => row.event.id === eventId),
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
      setHighlight({ eventId, onFinish: () => setHighlight(null) });
    },
    [isMotionReduced, rows],
  );

  useEffect(() => {
    const isLoaded = rows.some(row => row.event.id === savedEventId);
    if (isLoaded && shownSavedIdRef.current !== savedEventId) {
      shownSavedIdRef.current = savedEventId;
      showEvent(savedEventId);
    }
  }, [rows, savedEventId, showEvent]);

  return { listRef, highlight, showEvent };
}

function TimelineHeading({ eventCount, onShowLatest }) {
  const { t } = useTranslation();
  return (
    <InlineRow isSpread style={styles.heading}>
      <InlineRow style={styles.title}>
        <HeadingText>{t('timeline.title')}</HeadingText>
        <AppText variant="captionStrong" color="textSecondary">
          {t('timeline.eventCount', { count: eventCount })}
        </AppText>
      </InlineRow>
      {eventCount > 1 && (
        <LinkButton
          icon="arrow-down"
          label={t('timeline.jumpToLatest')}
          onPress={onShowLatest}
        />
      )}
    </InlineRow>
  );
}

function NoEventsView({ status }) {
  const { t } = useTranslation();
  const textKey = isTerminalStatus(status)
    ? 'timeline.endedEmpty'
    : 'timeline.empty';
  return (
    <Surface style={styles.empty}>
      <MessageView
        icon="timeline-text-outline"
        tone="orange"
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  heading: { alignContent: 'center', marginTop: 2, minHeight: MIN_TARGET_SIZE },
  title: { alignItems: 'baseline', columnGap: 6 },
  empty: { marginVertical: spacingScale.md, padding: 0 },
  footer: {
    ...contentColumn,
    alignItems: 'center',
    paddingBottom: spacingScale.sm,
  },
});
