import { runWithStub } from '../support/platformStubs';
import {
  getEventRow,
  openCase,
  openEvent,
  waitForSavedCase,
} from '../support/steps';
import { INPUT_TEXTS, SAMPLE_CASE } from './inputs';

const MISSING_FILE_STUB = { path: 'fileStore.hasPath', result: false };
const LOS_ANGELES_STUB = { path: 'clock.getUtcOffsetMinutes', result: -480 };

export async function visitCorrections(app, recordState) {
  const correctButton = app.getButton('eventDetail.correct');

  await openCase(app, SAMPLE_CASE.negotiating);
  await openEvent(app, 1);
  await recordState('event-detail', correctButton);
  await runWithStub(app, MISSING_FILE_STUB, async () => {
    await app.page.getByRole('button', { name: '.pdf' }).click();
    await recordState('event-detail-missing-file', 'attachments.missingTitle');
  });
  await app.dismissSheet();
  await runWithStub(app, LOS_ANGELES_STUB, async () => {
    await correctButton.click();
    await app.getButton('eventForm.correction.save').waitFor();
    await recordState('correction-other-time-zone', app.getLiteralText('UTC'));
    await app.pressButton('common.close');
  });
  await app.pressButton('common.back');

  await openEvent(app, 4);
  await recordState('event-detail-corrected', correctButton);
  await correctButton.click();
  await visitCorrectionForm(app, recordState);

  await app.scrollToElement(getEventRow(app, 4));
  await recordState('case-timeline-corrected-twice', getEventRow(app, 4));
  await openEvent(app, 4);
  await app.scrollToElement(app.getText('eventDetail.history'));
  await recordState('event-detail-corrected-twice', 'eventDetail.history');
  await app.pressButton('common.back');
  await app.pressButton('common.back');
}

async function visitCorrectionForm(app, recordState) {
  const { reason } = INPUT_TEXTS[app.language];
  const voidSwitch = app.getControl('switch', 'record.void');

  await recordState('correction-form', 'eventForm.target');
  await app.pressButton('eventForm.correction.save');
  await recordState(
    'correction-error-reason',
    'errors.correctionReasonRequired',
  );
  await app.fillFields({ correctionReason: reason });
  await app.pressButton('eventForm.correction.save');
  await recordState('correction-error-unchanged', 'errors.correctionUnchanged');

  await app.fillFields({ amountYen: '1230000' });
  await getEventRow(app, 4).click();
  await recordState('correction-target-sheet', 'eventForm.chooseTarget');
  await app.pressAndWaitUntilHidden(getEventRow(app, 7, app.getSheet()));
  await recordState('correction-replace-sheet', 'eventForm.replaceTitle');
  await app.dismissSheet();

  await voidSwitch.click();
  await recordState('correction-form-void', 'eventForm.target');
  await voidSwitch.click();
  await app.page.getByRole('checkbox', { name: '.pdf' }).click();
  await recordState('correction-superseded-file', 'attachments.earlierHint');
  await app.pressButton('eventForm.correction.save');
  await recordState(
    'correction-confirm-sheet',
    'eventForm.correction.confirmTitle',
  );
  await app.pressSheetButton('common.savePermanently');
  await waitForSavedCase(app);
}
