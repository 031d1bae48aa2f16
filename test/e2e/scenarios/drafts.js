import { FULL_DISK_STUB, runWithStub } from '../support/platformStubs';
import { discardForm, openCase } from '../support/steps';
import { INPUT_TEXTS, SAMPLE_CASE } from './inputs';

export async function visitDrafts(app, recordState) {
  await openCase(app, SAMPLE_CASE.withVoidEvent);
  await app.pressButton('caseActions.addEvent.title');
  await app.fillFields({ body: INPUT_TEXTS[app.language].body });
  await app.pressButton('common.close');
  await recordState('draft-leave-sheet', 'draft.leaveTitle');
  await app.pressSheetButton('draft.keep');
  await recordState('draft-event-notice', app.getButton('draft.resume'));

  for (const [name, buttonKey, expectedKey] of [
    ['discard', 'common.discard', 'draft.discardTitle'],
    ['add-event', 'caseActions.addEvent.title', 'draft.startNew.title'],
    ['agree', 'caseActions.markAgreed.title', 'draft.continueWithout.title'],
  ]) {
    await app.pressButton(buttonKey);
    await recordState(`draft-${name}-sheet`, expectedKey);
    await app.dismissSheet();
  }

  await app.pressButton('draft.resume');
  await recordState('draft-event-resumed', 'eventForm.event.save');
  await runWithStub(app, FULL_DISK_STUB, async () => {
    await app.fillFields({ amountYen: '7300' });
    await recordState('draft-save-failed', 'draft.saveFailed');
  });
  await discardForm(app);
  await app.pressButton('common.back');
}
