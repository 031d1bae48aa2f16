import {
  chooseCaseAction,
  getCaseHeading,
  getEventRow,
  openCase,
  openEvent,
} from '../support/steps';
import { SAMPLE_CASE } from './inputs';

const CASE_STATES = [
  ['case-proposal-no-events', SAMPLE_CASE.proposal, 'inDiscussion'],
  ['case-agreed', SAMPLE_CASE.agreed, 'agreed'],
  ['case-renegotiated', SAMPLE_CASE.renegotiated, 'agreed'],
  ['case-closed-with-agreement', SAMPLE_CASE.closedWithAgreement, 'closed'],
  ['case-closed-no-agreement', SAMPLE_CASE.closedWithoutAgreement, 'closed'],
  ['case-cancelled', SAMPLE_CASE.cancelled, 'closed'],
  ['case-withdrawn', SAMPLE_CASE.withdrawn, 'closed'],
];

export async function visitCaseStatuses(app, recordState) {
  for (const [name, caseNumber, tab] of CASE_STATES) {
    await openCase(app, caseNumber, tab);
    await recordState(name, getCaseHeading(app, caseNumber));
    await app.pressButton('common.back');
  }

  await openCase(app, SAMPLE_CASE.renegotiation);
  await recordState('case-renegotiation', 'record.status.negotiating');
  const sourceTerms = app.getText('caseDetail.sourceTerms', { caseNumber: 3 });
  await app.scrollToElement(sourceTerms);
  await recordState('case-renegotiation-source-terms', sourceTerms);
  await app.pressButton('common.back');

  await openCase(app, SAMPLE_CASE.withVoidEvent);
  await app.scrollToElement(getEventRow(app, 5));
  await recordState('case-timeline-void', getEventRow(app, 5));
  await openEvent(app, 5);
  await recordState('event-detail-void', app.getButton('eventDetail.correct'));
  await app.pressButton('common.back');
  await app.pressButton('common.back');

  await openCase(app, SAMPLE_CASE.negotiating);
  await recordState('case-negotiating', 'record.status.negotiating');
  await app.scrollToElement(app.getText('chart.title'));
  await app.page.getByLabel(app.t('chart.title')).click();
  await recordState(
    'case-chart-selected-point',
    app.getLiteralText(/ · .+ · ¥/),
  );
  await app.scrollToElement(app.getControl('heading', 'timeline.title'));
  await recordState('case-timeline', getEventRow(app, 1));
  await app.scrollToElement(getEventRow(app, 4));
  await recordState('case-timeline-corrected', getEventRow(app, 4));
  await app.scrollToElement(app.getButton('caseDetail.history'));
  await app.pressButton('caseDetail.history');
  await recordState('case-history-sheet', app.getSheet());
  await app.dismissSheet();
  await app.pressButton('common.back');
}

export async function visitCaseActions(app, recordState) {
  async function visitActionSheet(action, textKey, name) {
    await chooseCaseAction(app, action);
    await recordState(name, `caseActions.${action}.${textKey}`);
    await app.dismissSheet();
  }

  await openCase(app, SAMPLE_CASE.proposal);
  await app.pressButton('caseActions.more');
  await recordState('case-menu-proposal', 'caseActions.edit.title');
  await app.dismissSheet();
  for (const action of ['close', 'cancel', 'withdraw', 'delete']) {
    await visitActionSheet(action, 'question', `case-${action}-sheet`);
  }
  await visitActionSheet('renegotiate', 'blocked', 'case-blocked-renegotiate');
  await app.pressButton('caseActions.markAgreed.title');
  await recordState('case-blocked-agree', 'caseActions.markAgreed.blocked');
  await app.dismissSheet();
  await app.pressButton('common.back');

  await openCase(app, SAMPLE_CASE.agreed, 'agreed');
  await app.pressButton('caseActions.more');
  await recordState('case-menu-agreed', 'caseActions.close.hint_agreed');
  await app.dismissSheet();
  await visitActionSheet('close', 'question', 'case-close-agreed-sheet');
  await visitActionSheet('delete', 'blocked', 'case-blocked-delete');
  await app.pressButton('common.back');
}
