import { FULL_DISK_STUB, runWithStub } from '../support/platformStubs';

const SHEETS = [
  ['settings-company-sheet', 'record.field.companyName'],
  ['settings-language-sheet', 'settings.language'],
  ['settings-appearance-sheet', 'settings.appearance'],
];
const SLOW_EXPORT_STUB = { path: 'fileStore.writeText', isDeferred: true };

export async function visitSettings(app, recordState) {
  await app.pressButton('settings.title');
  await recordState('settings', 'settings.storageTitle');
  await recordState('settings-end', 'settings.disclaimer');
  for (const [name, buttonKey] of SHEETS) {
    await app.pressButton(buttonKey);
    await recordState(name, app.getSheet());
    await app.dismissSheet();
  }

  await app.pressButton('spreadsheet.title');
  await recordState('settings-csv-sheet', 'spreadsheet.message');
  await runWithStub(app, FULL_DISK_STUB, async () => {
    await app.pressSheetButton('spreadsheet.events.title');
    await recordState('settings-csv-failed', 'spreadsheet.failed');
  });
  await app.pressButton('spreadsheet.title');
  await runWithStub(app, SLOW_EXPORT_STUB, async () => {
    await app.pressSheetButton('spreadsheet.events.title');
    await recordState('settings-csv-progress', app.getLiteralText(/\d%/));
    await app.pressButton('common.back');
  });
}
