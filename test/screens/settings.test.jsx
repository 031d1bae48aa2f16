import { screen } from '@testing-library/react-native';

import { themeColors } from '../../src/theme/themeColors';
import {
  addAgreement,
  addOffer,
  renderCaseDetail,
  renderCaseList,
} from '../app/scenarios';
import { getReportHtml, listCaseNumbers } from '../app/screenContent';
import {
  enterText,
  exportPdf,
  getButton,
  getInput,
  openCase,
  pressButton,
  pressControl,
  querySheet,
} from '../app/userActions';
import { createTestDataStore, killApp, renderApp } from '../renderApp';

async function renderSettings(populate = addOffer) {
  const context = await renderCaseList(populate);
  await pressButton('Settings');
  return context;
}

async function chooseOption(settingName, optionName) {
  await pressButton(settingName);
  await pressControl('radio', optionName);
}

it('states that data is local, needs a backup and carries no legal judgement', async () => {
  await renderSettings();

  expect(screen.getByText('Stored only on this device')).toBeOnTheScreen();
  expect(screen.getByText(/important PDFs somewhere safe/)).toBeOnTheScreen();
  expect(screen.getByText(/gives no legal judgement/)).toBeOnTheScreen();
});

describe('preferences', () => {
  it.each([
    ['ja-JP', '設定'],
    ['fr-FR', 'Settings'],
  ])('follows a device in %s', async (locale, expectedLabel) => {
    await renderApp(await createTestDataStore({ locale }));

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  it('applies a chosen language to the screens that are already open', async () => {
    await renderSettings();

    await chooseOption('Language', '日本語');
    await pressButton('戻る');

    expect(getButton('交渉中')).toHaveTextContent(/2027年1月8日/);
  });

  it('keeps a chosen appearance after a restart', async () => {
    const { dataStore } = await renderSettings();

    await chooseOption('Appearance', 'Dark');
    await killApp();
    await renderApp(dataStore);

    expect(screen.getByText('Cases')).toHaveStyle({
      color: themeColors.dark.textPrimary,
    });
  });

  it("names our company in the partner's copy", async () => {
    const { platform } = await renderSettings();

    await pressButton('Our company');
    await enterText('Company name', '青葉精機');
    await pressButton('Save');
    await pressButton('Back');
    await openCase();
    await exportPdf('The trading partner');

    expect(getReportHtml(platform)).toContain('青葉精機');
  });

  it('keeps a typed company name after a failed write', async () => {
    const { app } = await renderSettings();
    app.failOperations(/COMMIT/);

    await pressButton('Our company');
    await enterText('Company name', '青葉精機');
    await pressButton('Save');
    expect(screen.getByText('The setting wasn’t saved')).toBeOnTheScreen();
    await pressButton('Our company');

    expect(getInput('Company name')).toHaveDisplayValue('青葉精機');
  });
});

describe('Export spreadsheet', () => {
  it.each([
    ['Cases', 'Kitahama Motors'],
    ['Events', 'Asked for a new lot price.'],
    ['Agreed terms', '95 a piece'],
  ])('shares "%s" as CSV', async (tableName, expectedCell) => {
    const { platform } = await renderSettings(addAgreement);

    await pressButton('Export spreadsheet');
    await pressButton(tableName);

    const [{ path, mimeType }] = platform.shareSheet.shareFile.mock.lastCall;
    expect(mimeType).toBe('text/csv');
    expect(await platform.fileStore.readText(path)).toContain(expectedCell);
  });

  it('shows progress and cannot start twice', async () => {
    const { app } = await renderSettings();
    app.pauseOperations(/writeText/);
    await pressButton('Export spreadsheet');
    await pressButton('Events');

    await pressButton('Export spreadsheet');

    expect(screen.getByText(/Exporting \d+%/)).toBeOnTheScreen();
    expect(querySheet()).toBeNull();
  });

  it('shares nothing when the file cannot be written', async () => {
    const { app, platform } = await renderSettings();
    app.failOperations(/writeText/);

    await pressButton('Export spreadsheet');
    await pressButton('Events');

    expect(screen.getByRole('alert')).toHaveTextContent(/wasn’t exported/);
    expect(platform.shareSheet.shareFile).not.toHaveBeenCalled();
  });
});

it('explains a render error, and returns to the list on Try again', async () => {
  await renderCaseDetail(({ platform }) => {
    platform.PdfView = () => {
      throw new Error('native view is not registered');
    };
  });
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await exportPdf('Our own record');
  consoleError.mockRestore();

  expect(screen.getByText('This screen couldn’t be shown')).toBeOnTheScreen();
  await pressButton('Try again');

  expect(listCaseNumbers()).toEqual([1]);
});
