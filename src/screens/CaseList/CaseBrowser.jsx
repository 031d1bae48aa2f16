import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppButton } from '../../components/AppButton';
import { QueryView } from '../../components/feedback/QueryView';
import { IconRow } from '../../components/IconRow';
import { PagedList } from '../../components/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { SearchInput } from '../../components/SearchInput';
import { SegmentedSelector } from '../../components/SegmentedSelector';
import { CASE_TABS } from '../../domain/caseStatus';
import { isBlank } from '../../domain/text';
import { useCaseSummaries, useTabCounts } from '../../hooks/useCases';
import {
  contentColumn,
  cornerRadius,
  createThemedStyles,
  spacingScale,
} from '../../theme';
import { BackupReminder } from './BackupReminder';
import { CaseRow } from './CaseRow';
import { EmptyTabView } from './EmptyTabView';
import { LastSpeakerFilter } from './LastSpeakerFilter';

const INITIAL_FILTER = {
  tab: 'inDiscussion',
  searchText: '',
  lastSpeaker: null,
};
const FLOATING_BUTTON_CLEARANCE = 96;

/** The search input, the tabs and the rows of the selected tab. */
export function CaseBrowser() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const listRef = useRef(null);
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const summariesQuery = useCaseSummaries(filter);
  const tabCounts = useTabCounts(filter.searchText).data ?? {};
  const hasSpeakerFilter =
    filter.tab === 'inDiscussion' && tabCounts.inDiscussion !== 0;

  function changeFilter(changes) {
    setFilter(current => ({ ...current, ...changes }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function selectTab(tab) {
    changeFilter({ tab, lastSpeaker: null });
  }

  // The new case has to be in the list when the user returns to it.
  function openCaseForm() {
    changeFilter(INITIAL_FILTER);
    navigation.navigate('NewCase');
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchInput
          label={t('caseList.search')}
          value={filter.searchText}
          onChange={searchText => changeFilter({ searchText })}
        />
        <SegmentedSelector
          role="tablist"
          options={CASE_TABS.map(tab => ({
            value: tab,
            label: t(`caseList.tab.${tab}`),
            itemCount: tabCounts[tab],
          }))}
          value={filter.tab}
          onChange={selectTab}
        />
      </View>
      <QueryView query={summariesQuery}>
        {() => (
          <PagedList
            ref={listRef}
            query={summariesQuery}
            renderRow={renderRow}
            keyExtractor={getRowKey}
            bottomClearance={FLOATING_BUTTON_CLEARANCE}
            ListHeaderComponent={
              <>
                <BackupReminder />
                {hasSpeakerFilter && (
                  <LastSpeakerFilter
                    value={filter.lastSpeaker}
                    onChange={lastSpeaker => changeFilter({ lastSpeaker })}
                  />
                )}
              </>
            }
            ListEmptyComponent={
              <EmptyTabView
                filter={filter}
                tabCounts={tabCounts}
                onSelectTab={selectTab}
              />
            }
            ListFooterComponent={
              <EventSearchLink searchText={filter.searchText} />
            }
          />
        )}
      </QueryView>
      <NewCaseButton onPress={openCaseForm} />
    </>
  );
}

function renderRow(row) {
  return <CaseRow row={row} />;
}

function getRowKey(row) {
  return row.caseId;
}

function EventSearchLink({ searchText }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  if (isBlank(searchText)) {
    return null;
  }
  return (
    <View style={styles.eventSearchLink}>
      <RowGroup>
        <IconRow
          icon="text-search"
          tone="orange"
          title={t('eventSearch.title')}
          subtitle={t('eventSearch.linkHint', {
            searchText: searchText.trim(),
          })}
          subtitleProps={{ numberOfLines: 2 }}
          onPress={() => navigation.navigate('EventSearch', { searchText })}
        />
      </RowGroup>
    </View>
  );
}

function NewCaseButton({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = Math.max(
    useSafeAreaInsets().bottom + spacingScale.xs,
    spacingScale.lg,
  );
  return (
    <View style={[styles.floatingArea, { bottom }]}>
      <AppButton
        icon="plus"
        label={t('caseForm.newTitle')}
        onPress={onPress}
        style={styles.floatingButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  controls: { ...contentColumn, gap: spacingScale.md, paddingBottom: 6 },
  eventSearchLink: { paddingTop: 6 },
  floatingArea: {
    ...contentColumn,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
    position: 'absolute',
  },
  floatingButton: {
    borderRadius: cornerRadius.surface,
    boxShadow: `0 8px 20px ${theme.primaryShadow}`,
    minHeight: 54,
    paddingRight: spacingScale.xl,
  },
}));
