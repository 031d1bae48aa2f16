import { createTestCase } from '../../test/builders';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { getSettings, setSettings } from '../storage/settingsRepository';
import { openDataStore } from './openDataStore';
import { dismissBackupReminder, updatePreferences } from './settings';

let dataStore;

beforeEach(async () => {
  dataStore = await openDataStore(createTestPlatform());
});

function readSettings() {
  return getSettings(dataStore.database);
}

function createCaseAt(epochMs) {
  dataStore.platform.clock.setCurrentTime(epochMs);
  return createTestCase(dataStore);
}

describe('the settings of a new database', () => {
  it('follow the device and have no backup times', async () => {
    expect(await readSettings()).toEqual({
      companyName: '',
      language: 'system',
      appearance: 'system',
      lastBackupAt: null,
      firstChangeSinceBackupAt: null,
      backupReminderDismissedAt: null,
    });
  });
});

describe('updatePreferences', () => {
  it('changes only the given preferences', async () => {
    await updatePreferences(dataStore, {
      companyName: '髙﨑製作所',
      language: 'en',
    });

    await updatePreferences(dataStore, { language: 'ja' });

    expect(await readSettings()).toMatchObject({
      companyName: '髙﨑製作所',
      language: 'ja',
      appearance: 'system',
    });
  });

  it.each([
    ['language', 'fr'],
    ['appearance', 'sepia'],
    ['companyName', 'a'.repeat(201)],
  ])('rejects an invalid %s', async (name, value) => {
    await expect(
      updatePreferences(dataStore, { [name]: value }),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });
});

describe('firstChangeSinceBackupAt', () => {
  it('keeps the time of the first change', async () => {
    await createCaseAt(1000);
    await createCaseAt(2000);

    expect(await readSettings()).toMatchObject({
      firstChangeSinceBackupAt: 1000,
    });
  });

  it('is set again by the first change after it was cleared', async () => {
    await createCaseAt(1000);
    await setSettings(dataStore.database, { firstChangeSinceBackupAt: null });

    await createCaseAt(2000);

    expect(await readSettings()).toMatchObject({
      firstChangeSinceBackupAt: 2000,
    });
  });
});

describe('dismissBackupReminder', () => {
  it('stores the current time', async () => {
    dataStore.platform.clock.setCurrentTime(3000);

    await dismissBackupReminder(dataStore);

    expect(await readSettings()).toMatchObject({
      backupReminderDismissedAt: 3000,
    });
  });
});
