import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
} from '../../../src/domain/limits';
import { buildFile } from '../support/files';
import {
  buildClockStub,
  FULL_DISK_STUB,
  LOW_STORAGE_STUB,
  runWithStub,
} from '../support/platformStubs';
import {
  addEvent,
  discardForm,
  fillEventForm,
  openCase,
  openPicker,
  waitForDraft,
} from '../support/steps';
import { INPUT_TEXTS, SAMPLE_CASE } from './inputs';

const INVALID_AMOUNTS = [
  ['fraction', '12.50', 'amountFraction'],
  ['negative', '▲500', 'amountNegative'],
  ['grouping', '1,23', 'amountGrouping'],
  ['too-large', '1,000,000,000,000', 'amountTooLarge'],
  ['ambiguous', '1万5', 'amountAmbiguous'],
  ['range', '120〜130', 'amountRange'],
  ['unreadable', '1e3', 'amountUnreadable'],
];

export async function visitEventForm(app, recordState) {
  const { body, fileName } = INPUT_TEXTS[app.language];

  await openCase(app, SAMPLE_CASE.negotiating);
  await app.pressButton('caseActions.addEvent.title');
  await recordState('event-form-new', 'eventForm.event.save');
  await fillEventForm(app, { body, amountYen: '120万' });
  await recordState('event-form-filled', app.getLiteralText('¥1,200,000'));
  for (const mode of ['date', 'time']) {
    await openPicker(app, `eventForm.${mode}`);
    await recordState(`event-form-${mode}-picker`, 'common.done');
    await app.dismissSheet();
  }

  await app.pressButton('eventForm.addContact');
  await app.getControl('checkbox', 'record.contactChannel.phone').click();
  await runWithStub(app, LOW_STORAGE_STUB, async () => {
    await app.pickFiles('attachments.attach', [buildFile(fileName)]);
    await recordState('event-form-low-storage', 'attachments.lowStorageTitle');
  });
  const slowCopyStub = { path: 'fileStore.importFile', isDeferred: true };
  await runWithStub(app, slowCopyStub, async () => {
    await app.pressSheetButton('attachments.attachAnyway');
    await recordState('event-form-copying', 'attachments.copying');
  });
  await waitForDraft(app, fileName);
  await app.scrollToElement(app.getButton('attachments.attach'));
  await recordState(
    'event-form-file-and-contact',
    app.getLiteralText(fileName),
  );

  await app.pressButton('eventForm.event.save');
  await recordState('event-form-confirm-sheet', 'eventForm.event.confirmTitle');
  await runWithStub(app, FULL_DISK_STUB, async () => {
    await app.pressSheetButton('common.savePermanently');
    await recordState('event-form-save-failed', 'eventForm.event.saveFailed');
  });
  await discardForm(app);
  await app.pressButton('common.back');
}

export async function visitEventErrors(app, recordState) {
  const { body } = INPUT_TEXTS[app.language];

  await openCase(app, SAMPLE_CASE.proposal);
  await addEvent(app, { type: 'note', body });
  await recordState('case-offer-needed', 'caseDetail.offerNeeded');

  await app.pressButton('caseActions.addEvent.title');
  await app.pressButton('eventForm.event.save');
  await recordState('event-form-error-body', 'errors.offerBodyRequired');
  await app.fillFields({ body });
  for (const [name, amountYen, errorCode] of INVALID_AMOUNTS) {
    await app.fillFields({ amountYen });
    await recordState(`event-form-error-amount-${name}`, `errors.${errorCode}`);
  }
  await app.fillFields({ amountYen: '480000' });

  await runWithStub(app, buildClockStub(-2), async () => {
    await app.pressButton('eventForm.event.save');
    await recordState('event-form-error-future', 'errors.tooFarInFuture');
  });

  await visitAttachmentErrors(app, recordState);
  await discardForm(app);
  await app.pressButton('common.back');
}

async function visitAttachmentErrors(app, recordState) {
  const { fileName, largeFileName } = INPUT_TEXTS[app.language];
  const unreadableFile = {
    uri: 'blob:revoked',
    name: fileName,
    mimeType: 'application/octet-stream',
    sizeBytes: 1024,
  };
  const largeFile = {
    ...unreadableFile,
    name: largeFileName,
    sizeBytes: MAX_ATTACHMENT_BYTES + 1,
  };
  const tooManyFiles = Array(MAX_ATTACHMENT_COUNT + 1).fill(unreadableFile);

  for (const [name, result, errorCode] of [
    ['too-many-files', tooManyFiles, 'tooManyAttachments'],
    ['file-too-large', [largeFile], 'fileTooLarge'],
    ['file-unreadable', [unreadableFile], 'copyFailed'],
  ]) {
    await runWithStub(
      app,
      { path: 'filePicker.pickFiles', result },
      async () => {
        await app.pressButton('attachments.attach');
        await recordState(`event-form-error-${name}`, `errors.${errorCode}`);
      },
    );
  }
  await app.pressButton('eventForm.event.save');
  await recordState('event-form-error-files', 'errors.attachmentNotCopied');
}
