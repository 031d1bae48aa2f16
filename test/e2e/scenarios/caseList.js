import { buildClockStub, runWithStub } from '../support/platformStubs';
import { searchCases, selectTab } from '../support/steps';
import { INPUT_TEXTS, SAMPLE_CASE } from './inputs';

export async function visitCaseList(app, recordState) {
  const speakerFilter = app.getControl('checkbox', 'caseList.lastSpeaker.us');

  await recordState('list-in-discussion', 'record.status.negotiating');
  await speakerFilter.click();
  await recordState('list-speaker-filter', 'record.status.negotiating');
  await searchCases(app, `#${SAMPLE_CASE.proposal}`);
  await recordState('list-speaker-filter-empty', 'caseList.clearFilter');
  await searchCases(app, '');
  await selectTab(app, 'agreed');
  await recordState('list-agreed', 'record.field.lastOffered');
  await selectTab(app, 'closed');
  await recordState('list-closed', 'record.status.closedWithoutAgreement');

  await runWithStub(app, buildClockStub(31), async () => {
    await selectTab(app, 'inDiscussion');
    await recordState('list-backup-reminder', 'backup.reminderAction');
  });

  await searchCases(app, INPUT_TEXTS[app.language].partnerQuery);
  await recordState('list-search-results', 'eventSearch.title');
  await searchCases(app, `#${SAMPLE_CASE.cancelled}`);
  await recordState('list-search-other-tab', 'caseList.noMatchesInTab');
  await searchCases(app, 'zzz');
  await recordState('list-search-no-results', 'caseList.searchHint');
}

export async function visitEventSearch(app, recordState) {
  const searchInput = app.getControl('searchbox', 'eventSearch.search');

  await searchCases(app, INPUT_TEXTS[app.language].eventQuery);
  await app.pressButton('eventSearch.title');
  await recordState('event-search-results', app.getLiteralText(/^#\d+ \S/));
  await searchInput.fill('zzz');
  await recordState('event-search-no-results', 'eventSearch.noMatches');
  await searchInput.fill('');
  await recordState('event-search-prompt', 'eventSearch.prompt');
  await app.pressButton('common.back');
}
