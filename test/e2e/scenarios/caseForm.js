import { FULL_DISK_STUB, runWithStub } from '../support/platformStubs';
import {
  chooseCaseAction,
  discardForm,
  openPicker,
  selectTab,
  waitForSavedCase,
} from '../support/steps';
import { INPUT_TEXTS } from './inputs';

export async function visitCaseForm(app, recordState) {
  const { caseFields, priceBasis } = INPUT_TEXTS[app.language];

  await recordState('list-first-launch', 'caseList.firstLaunch.title');
  await app.pressButton('caseForm.newTitle');
  await recordState('case-form-new', 'record.field.name');
  await app.pressButton('caseForm.create');
  await recordState('case-form-error-required', 'errors.caseNameRequired');
  await app.fillFields({ ...caseFields, name: caseFields.name.repeat(12) });
  await recordState('case-form-error-too-long', 'errors.tooLong');
  await app.pressButton('caseForm.addPriceBasis');
  await app.fillFields({ name: caseFields.name, priceBasis });
  await recordState('case-form-price-basis', 'caseForm.priceBasisHint');
  await openPicker(app, 'record.field.startDate');
  await recordState('case-form-date-picker', 'common.done');
  await app.dismissSheet();
  await app.pressButton('common.close');
  await recordState('case-form-leave-sheet', 'caseForm.leaveTitle');
  await app.dismissSheet();
  await runWithStub(app, FULL_DISK_STUB, async () => {
    await app.pressButton('caseForm.create');
    await recordState('case-form-save-failed', 'caseForm.saveFailed');
  });
  await app.pressButton('caseForm.create');
  await recordState('case-created-toast', 'timeline.empty.title');

  await chooseCaseAction(app, 'edit');
  await recordState('case-form-edit', 'caseForm.save');
  await app.fillFields({ partnerName: caseFields.partnerName.slice(0, -1) });
  await recordState(
    'case-form-partner-suggestions',
    app.getLiteralButton(caseFields.partnerName),
  );
  await discardForm(app);
  await app.pressButton('common.back');

  await visitEmptyTabs(app, recordState);
}

async function visitEmptyTabs(app, recordState) {
  for (const tab of ['agreed', 'closed']) {
    await selectTab(app, tab);
    await recordState(`list-empty-${tab}`, `caseList.emptyTab.${tab}.title`);
  }
  await selectTab(app, 'inDiscussion');
  await app.getLiteralButton('#1').click();
  await chooseCaseAction(app, 'withdraw');
  await app.pressSheetButton('caseActions.withdraw.title');
  await app.getText('caseDetail.readOnly').waitFor();
  await waitForSavedCase(app);
  await recordState('case-ended-no-events', 'timeline.endedEmpty.message');
  await app.pressButton('common.back');
  await recordState(
    'list-empty-in-discussion',
    'caseList.emptyTab.inDiscussion.title',
  );
}
