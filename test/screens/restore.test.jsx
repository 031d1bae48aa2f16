import { screen } from '@testing-library/react-native';

import { addOfferWithFile, renderCaseList } from '../app/scenarios';
import { findAncestor } from '../app/screenContent';
import {
  doubleTapButton,
  enterText,
  getButton,
  openCase,
  openEvent,
  pressButton,
  setSwitch,
} from '../app/userActions';
import { createTestCase } from '../builders';
import { createPickedFile } from '../platform/createTestPlatform';
import { exportBackup } from '../reliability/backupSteps';
import { createTestDataStore, renderApp } from '../renderApp';

const DATABASE_PATH = 'data/1/oriai.db';

/** The backup of another phone, as a picked file. */
async function createBackupFile(options) {
  const dataStore = await createTestDataStore();
  const { id } = await createTestCase(dataStore, { name: 'Backed-up case' });
  await addOfferWithFile(dataStore, id);
  return exportBackup(dataStore, options);
}

async function chooseBackup(platform, pickedFile) {
  platform.filePicker.pickFiles.mockResolvedValueOnce([pickedFile]);
  await pressButton('Restore from backup');
  await pressButton('Choose a backup file');
}

describe('on first launch', () => {
  async function renderWithBackup(options) {
    const backupFile = await createBackupFile(options);
    const dataStore = await createTestDataStore();
    await renderApp(dataStore);
    await chooseBackup(dataStore.platform, backupFile);
    return dataStore.platform;
  }

  it('restores cases whose attachments open', async () => {
    const platform = await renderWithBackup();

    await pressButton('Restore this backup');
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    await openCase();
    await openEvent(1);
    await pressButton('quotation.pdf');

    expect(platform.fileViewer.openFile).toHaveBeenCalledTimes(1);
  });

  it('accepts the right password after a wrong one', async () => {
    await renderWithBackup({ password: 'tsuru-kame' });

    await enterText('Password', 'tsuru-kamo');
    await pressButton('Open backup');
    expect(screen.getByText(/password doesn’t open/)).toBeOnTheScreen();
    await enterText('Password', 'tsuru-kame');
    await pressButton('Open backup');

    expect(screen.getByText('The backup is intact')).toBeOnTheScreen();
  });

  it('restores when every button is tapped twice', async () => {
    await renderWithBackup({ password: 'tsuru-kame' });
    await enterText('Password', 'tsuru-kame');

    await doubleTapButton('Open backup');
    await doubleTapButton('Restore this backup');

    expect(screen.getByText('Backed-up case')).toBeOnTheScreen();
  });
});

describe('from Settings', () => {
  async function renderSettings() {
    const context = await renderCaseList(null, { name: 'Current case' });
    await pressButton('Settings');
    return context;
  }

  async function renderReview() {
    const backupFile = await createBackupFile();
    const context = await renderSettings();
    await chooseBackup(context.platform, backupFile);
    return context;
  }

  async function confirmRestore() {
    await pressButton('Restore this backup');
    await pressButton('Replace and restore');
  }

  async function returnToCaseList() {
    await pressButton('Back');
    await pressButton('Back');
  }

  const getColumn = title =>
    findAncestor(screen.getByText(title), ({ type }) => type === 'View');

  it('shows what the backup holds beside what it would replace', async () => {
    await renderReview();

    expect(getColumn('In the backup')).toHaveTextContent(/Cases1Events1Files1/);
    expect(getColumn('On this device')).toHaveTextContent(
      /Cases1Events0Files0/,
    );
  });

  it('replaces the current records after confirmation', async () => {
    await renderReview();

    await confirmRestore();

    expect(screen.getByText('Backed-up case')).toBeOnTheScreen();
    expect(screen.queryByText('Current case')).toBeNull();
  });

  it('restores after backing up the current records first', async () => {
    await renderReview();

    await pressButton('Back up this device first');
    await setSwitch('Protect with a password', false);
    await pressButton('Create backup');
    await pressButton('Done');
    await confirmRestore();

    expect(screen.getByText('Backed-up case')).toBeOnTheScreen();
  });

  it('changes nothing without confirmation', async () => {
    await renderReview();

    await pressButton('Restore this backup');
    await pressButton('Not now');
    await returnToCaseList();

    expect(screen.getByText('Current case')).toBeOnTheScreen();
  });

  it('leaves the current records readable when the switch fails', async () => {
    const { app } = await renderReview();
    app.failOperations(/^(moveFile|writeText)$/);

    await confirmRestore();
    expect(screen.getByText(/Nothing was restored/)).toBeOnTheScreen();
    await returnToCaseList();
    await openCase();

    expect(screen.getByText('Current case')).toBeOnTheScreen();
  });

  it('explains a file that is not a backup', async () => {
    const { platform } = await renderSettings();

    await chooseBackup(platform, createPickedFile(platform));

    expect(screen.getByText(/isn’t a zip.*unchanged/)).toBeOnTheScreen();
  });
});

describe('when the database cannot be opened', () => {
  async function renderUnreadableDatabase() {
    const context = await renderCaseList(async ({ database, platform }) => {
      await database.close();
      await platform.fileStore.copyFile(DATABASE_PATH, 'data/intact.db');
      await platform.fileStore.writeText(DATABASE_PATH, 'x'.repeat(4096));
    });
    expect(screen.getByText('Your records can’t be opened')).toBeOnTheScreen();
    return context;
  }

  it('opens the records on Try again once they are readable', async () => {
    const { platform } = await renderUnreadableDatabase();
    await platform.fileStore.deletePath(DATABASE_PATH);
    await platform.fileStore.moveFile('data/intact.db', DATABASE_PATH);

    await pressButton('Try again');

    expect(screen.getByText('Kitahama Motors')).toBeOnTheScreen();
  });

  it('restores a backup in its place', async () => {
    const backupFile = await createBackupFile();
    const { platform } = await renderUnreadableDatabase();

    await chooseBackup(platform, backupFile);
    await pressButton('Restore this backup');
    await pressButton('Replace and restore');

    expect(getButton('Backed-up case')).toBeOnTheScreen();
  });

  it('asks for an update when a newer version wrote it', async () => {
    await renderCaseList(({ database }) =>
      database.execute('PRAGMA user_version = 999'),
    );

    expect(screen.getByText(/Update Oriai to open/)).toBeOnTheScreen();
  });
});
