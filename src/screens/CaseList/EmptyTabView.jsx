import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { MessageView } from '../../components/feedback/MessageView';
import { CASE_TABS } from '../../domain/caseStatus';
import { isBlank } from '../../domain/text';
import { SPEAKER_ICONS, STATUS_ICONS } from '../../theme/recordIcons';

const TAB_ICONS = {
  inDiscussion: STATUS_ICONS.negotiating,
  agreed: STATUS_ICONS.agreed,
  closed: STATUS_ICONS.closed,
};

/** Says why the list is empty: the filter, the search, or the tab itself. */
export function EmptyTabView({ filter, tabCounts, onSelectTab }) {
  const { t } = useTranslation();
  const { tab, searchText, lastSpeaker } = filter;

  if (tabCounts[tab] > 0) {
    // Without a speaker filter, the tab's rows are still loading.
    return (
      lastSpeaker && (
        <MessageView
          {...SPEAKER_ICONS[lastSpeaker]}
          title={t('caseList.noMatches')}
          message={t(`caseList.emptyFilter.${lastSpeaker}`)}
        >
          <AppButton
            variant="outlined"
            label={t('caseList.clearFilter')}
            onPress={() => onSelectTab(tab)}
          />
        </MessageView>
      )
    );
  }

  if (isBlank(searchText)) {
    return (
      <MessageView
        {...TAB_ICONS[tab]}
        title={t(`caseList.emptyTab.${tab}.title`)}
        message={t(`caseList.emptyTab.${tab}.message`)}
      />
    );
  }

  const matchingTabs = CASE_TABS.filter(otherTab => tabCounts[otherTab] > 0);
  const hasOtherMatches = matchingTabs.length > 0;
  return (
    <MessageView
      icon="magnify"
      title={t(
        hasOtherMatches ? 'caseList.noMatchesInTab' : 'caseList.noMatches',
      )}
      message={t(
        hasOtherMatches ? 'caseList.otherTabHint' : 'caseList.searchHint',
      )}
    >
      {matchingTabs.map(matchingTab => (
        <AppButton
          key={matchingTab}
          variant="outlined"
          label={t('caseList.showMatches', {
            count: tabCounts[matchingTab],
            tab: t(`caseList.tab.${matchingTab}`),
          })}
          onPress={() => onSelectTab(matchingTab)}
        />
      ))}
    </MessageView>
  );
}
