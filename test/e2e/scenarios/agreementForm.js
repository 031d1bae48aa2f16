import {
  buildClockStub,
  FULL_DISK_STUB,
  runWithStub,
} from '../support/platformStubs';
import { discardForm, openCase, openPicker } from '../support/steps';
import { INPUT_TEXTS, SAMPLE_CASE } from './inputs';

export async function visitAgreementForm(app, recordState) {
  const { agreementFields } = INPUT_TEXTS[app.language];

  await openCase(app, SAMPLE_CASE.negotiating);
  await app.pressButton('caseActions.markAgreed.title');
  await recordState('agreement-form-new', 'errors.termRequired');
  await app.fillFields({
    ourConfirmer: '',
    theirConfirmer: '',
    termAmount: '12.5',
    itemName: '',
    before: agreementFields.before,
  });
  await recordState('agreement-form-errors', 'errors.itemNameRequired');
  await runWithStub(app, buildClockStub(-2), async () => {
    await app.fillFields(agreementFields);
    await recordState(
      'agreement-form-error-future',
      'errors.agreementInFuture',
    );
  });

  await app.pressButton('common.close');
  await app.pressSheetButton('draft.keep');
  await recordState('draft-agreement-notice', app.getButton('draft.resume'));
  await app.pressButton('draft.resume');
  await recordState('agreement-form-filled', 'agreementForm.confirm');
  await app.pressButton('agreementForm.removeTerm', { termNumber: 1 });
  await recordState('agreement-remove-sheet', 'agreementForm.removeMessage');
  await app.dismissSheet();
  await app.pressButton('agreementForm.confirm');
  await recordState('agreement-review-sheet', 'agreementForm.reviewTitle');
  await runWithStub(app, FULL_DISK_STUB, async () => {
    await app.pressSheetButton('common.savePermanently');
    await recordState('agreement-save-failed', 'agreementForm.saveFailed');
  });
  await app.pressButton('agreementForm.addEffectiveOn');
  await openPicker(app, 'record.field.effectiveOn');
  await app.pressSheetButton('common.done');
  await recordState(
    'agreement-form-effective-date',
    'record.field.effectiveOn',
  );
  await discardForm(app);
  await app.pressButton('common.back');

  await openCase(app, SAMPLE_CASE.renegotiation);
  await app.pressButton('caseActions.markAgreed.title');
  await recordState('agreement-form-copy-offer', 'agreementForm.copyTermsHint');
  await app.pressButton('agreementForm.copyTermsHint');
  await recordState(
    'agreement-form-copied-terms',
    app.getText('agreementForm.term', { termNumber: 2 }),
  );
  await discardForm(app);
  await app.pressButton('common.back');
}
