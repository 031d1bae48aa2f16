import { expect } from '@playwright/test';
import { PICKER_LOCALES } from '../../../dev/platform/DateTimePicker/pickerLocales';
import { captureDownload, DATABASE_PATH } from './files';

export async function selectTab(app, tab) {
  const name = app.t(`caseList.tab.${tab}`);
  await app.page.getByRole('tab', { name }).click();
}

export async function searchCases(app, text) {
  await app.getControl('searchbox', 'caseList.search').fill(text);
}

export function getCaseHeading(app, caseNumber) {
  return app.getControl('heading', 'record.caseTitle', { caseNumber });
}

/** Searches first, because the list mounts only the rows near the viewport. */
export async function openCase(app, caseNumber, tab = 'inDiscussion') {
  await searchCases(app, `#${caseNumber}`);
  await selectTab(app, tab);
  const rowNumbers = app.page.getByText(/^#\d+$/).filter({ visible: true });
  await expect(rowNumbers).toHaveText([`#${caseNumber}`]);
  await rowNumbers.click();
  await getCaseHeading(app, caseNumber).waitFor();
}

export async function waitForSavedCase(app) {
  await app.getButton('caseActions.more').waitFor();
  await app.waitForStableLayout();
}

export async function createCase(app, fields) {
  await app.pressButton('caseForm.newTitle');
  if (fields.priceBasis) {
    await app.pressButton('caseForm.addPriceBasis');
  }
  await app.fillFields(fields);
  await app.pressButton('caseForm.create');
  await waitForSavedCase(app);
}

export async function chooseCaseAction(app, action) {
  await app.pressButton('caseActions.more');
  await app.pressSheetButton(`caseActions.${action}.title`);
}

export async function openPicker(app, labelKey) {
  const name = new RegExp(`^${app.t(labelKey)}, `);
  await app.page.getByRole('button', { name }).click();
  await app.getSheet().waitFor();
}

/** `date` is `YYYY-MM-DD`, in the calendar's initial month or an earlier one. */
export async function pickDate(app, labelKey, date) {
  const { tag, previousMonth } = PICKER_LOCALES[app.language];
  const format = { dateStyle: 'long', timeZone: 'UTC' };
  const name = new Date(date).toLocaleDateString(tag, format);
  const dayButton = app.getLiteralButton(name, app.getSheet());
  const previousMonthButton = app.getLiteralButton(previousMonth);

  await openPicker(app, labelKey);
  // isVisible() doesn't wait for the calendar to appear.
  await previousMonthButton.waitFor();
  while (!(await dayButton.isVisible())) {
    await previousMonthButton.click();
  }
  await dayButton.click();
  await app.pressSheetButton('common.done');
}

export async function attachFiles(app, files) {
  await app.pickFiles('attachments.attach', files);
  const { name } = files.at(-1);
  await app.getButton('attachments.remove', { name }).waitFor();
}

export async function fillEventForm(app, { type, date, files, ...fields }) {
  if (type) {
    await app.getControl('radio', `record.type.${type}`).click();
  }
  if (date) {
    await pickDate(app, 'eventForm.date', date);
  }
  await app.fillFields(fields);
  if (files) {
    await attachFiles(app, files);
  }
}

/** Submits the form with the button `key`, and confirms in the sheet. */
export async function savePermanently(app, key) {
  await app.pressButton(key);
  await app.pressSheetButton('common.savePermanently');
  await waitForSavedCase(app);
}

export async function addEvent(app, event) {
  await app.pressButton('caseActions.addEvent.title');
  await fillEventForm(app, event);
  await savePermanently(app, 'eventForm.event.save');
}

/** The row of event `seq` in the timeline, or in the sheet given as `scope`. */
export function getEventRow(app, seq, scope = app.page) {
  const caption = new RegExp(`^${app.t('record.eventNumber', { seq })} ·`);
  return scope.getByRole('button').filter({ has: app.page.getByText(caption) });
}

export async function openEvent(app, seq) {
  await app.scrollToElement(getEventRow(app, seq));
  await getEventRow(app, seq).click();
}

export async function correctEvent(app, seq, changes) {
  await openEvent(app, seq);
  await app.pressButton('eventDetail.correct');
  await fillEventForm(app, changes);
  await savePermanently(app, 'eventForm.correction.save');
}

export async function recordAgreement(app, fields) {
  await app.pressButton('caseActions.markAgreed.title');
  await app.fillFields(fields);
  await savePermanently(app, 'agreementForm.confirm');
}

export async function openPdfPreview(app, audience) {
  // An ended case has this button in both its header and its action bar.
  await app.getButton('caseActions.exportPdf.title').first().click();
  await app.pressSheetButton(`pdfPreview.audience.${audience}.title`);
}

/** Exports and shares the open case's PDF, and returns to the case. */
export async function sharePdf(app, audience) {
  await openPdfPreview(app, audience);
  await app.getButton('pdfPreview.share').waitFor();
  const file = await captureDownload(app, () =>
    app.pressButton('pdfPreview.share'),
  );
  await app.pressButton('common.back');
  return file;
}

export async function fillBackupPassword(app, password) {
  await app.getInput('backup.password').fill(password);
  await app.getInput('backup.passwordConfirmation').fill(password);
}

export async function submitRestorePassword(app, password) {
  await app.getInput('backup.password').fill(password);
  await app.pressButton('restore.open');
}

export async function discardForm(app) {
  await app.pressButton('common.close');
  await app.pressSheetButton('common.discard');
}

/** Waits until the autosave has put `text` in the stored database file. */
export async function waitForDraft(app, text) {
  const isStored = () =>
    app.page.evaluate(
      async ({ path, expectedText }) => {
        const { fileStore } = window.oriaiPlatform;
        const content = await fileStore.readText(path);
        return content.includes(expectedText);
      },
      { path: DATABASE_PATH, expectedText: text },
    );
  await expect.poll(isStored).toBe(true);
}

/** Resets to an empty app, and creates and opens case 1. */
export async function createFirstCase(app) {
  await app.openDataSet('empty');
  await createCase(app, {
    name: 'ばね座金 単価改定',
    partnerName: '青葉機工',
    personInCharge: '朝倉',
  });
}

export async function openFirstEventForm(app) {
  await createFirstCase(app);
  await app.pressButton('caseActions.addEvent.title');
}

/** Opens an attachment of a type that the preview's viewer downloads. */
export async function downloadAttachment(app, seq, name) {
  await openEvent(app, seq);
  return captureDownload(app, () => app.getLiteralButton(name).click());
}

/** Starts in Settings, and returns the saved file. */
export async function createBackup(app, password) {
  await app.pressButton('backup.title');
  await fillBackupPassword(app, password);
  return captureDownload(app, () => app.pressButton('backup.title'));
}

/** Starts in Settings, and returns the shared file. */
export async function exportSpreadsheet(app, table) {
  await app.pressButton('spreadsheet.title');
  return captureDownload(app, () =>
    app.pressSheetButton(`spreadsheet.${table}.title`),
  );
}
