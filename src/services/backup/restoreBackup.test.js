import { join } from 'node:path';

import { createTestCase } from '../../../test/builders';
import { populateDataStore } from '../../../test/fixtures/populateDataStore';
import { createTestPlatform } from '../../../test/platform/createTestPlatform';
import {
  exportBackup,
  prepareRestoreFromFile,
  restoreFile,
} from '../../../test/reliability/backupSteps';
import { corruptTable } from '../../../test/reliability/corruptDatabase';
import {
  launchDataStore,
  listEntryNames,
} from '../../../test/reliability/dataState';
import { getSettings } from '../../storage/settingsRepository';
import { getStatistics } from '../../storage/statisticsRepository';
import { deleteCase } from '../cases';
import { openDataStore } from '../openDataStore';
import {
  commitRestore,
  discardRestore,
  importArchive,
  prepareRestore,
} from './restoreBackup';

const BACKUP_TIME = Date.parse('2026-11-02T18:00:00+09:00');

let sourceStore;
let recordedFile;
let backupFile;
let platform;
let currentDataStore;

beforeEach(async () => {
  sourceStore = await openDataStore(createTestPlatform({ now: BACKUP_TIME }));
  ({ recordedFile } = await populateDataStore(sourceStore));
  backupFile = await exportBackup(sourceStore);
  platform = createTestPlatform({ isPersistent: true });
  currentDataStore = await openDataStore(platform);
  await createTestCase(currentDataStore);
});

function prepareBackup(options) {
  return prepareRestoreFromFile(platform, backupFile, {
    currentDataStore,
    ...options,
  });
}

async function restoreAndLaunch() {
  await restoreFile(platform, backupFile, { currentDataStore });
  return launchDataStore(platform);
}

async function createAndDeleteCases(caseCount) {
  for (let index = 0; index < caseCount; index += 1) {
    const { id } = await createTestCase(currentDataStore);
    await deleteCase(currentDataStore, id);
  }
}

async function reopenWithCorruptTable(tableName) {
  await currentDataStore.database.close();
  corruptTable(join(platform.rootDirectory, 'data/1/oriai.db'), tableName);
  currentDataStore = await openDataStore(platform);
}

describe('prepareRestore', () => {
  it('counts the backup and the data that it would replace', async () => {
    expect(await prepareBackup()).toMatchObject({
      backup: {
        createdAt: BACKUP_TIME,
        caseCount: 4,
        eventCount: 4,
        attachmentCount: 1,
        missingAttachmentCount: 0,
      },
      current: { caseCount: 1, eventCount: 0, attachmentCount: 0 },
    });
  });

  it('counts the attachments that the backup skipped', async () => {
    await sourceStore.platform.fileStore.deletePath(
      `data/1/${recordedFile.localPath}`,
    );
    backupFile = await exportBackup(sourceStore, {
      skippedAttachmentIds: [recordedFile.id],
    });

    expect((await prepareBackup()).backup.missingAttachmentCount).toBe(1);
  });

  it('has no current counts for a database with a corrupt table', async () => {
    await reopenWithCorruptTable('case_changes');

    expect((await prepareBackup()).current).toBeNull();
  });

  it('reports progress that rises from 0 to 1', async () => {
    const values = [];

    await prepareBackup({ onProgress: value => values.push(value) });

    expect(values).toEqual([0, ...values.slice(1, -1).sort(), 1]);
  });

  it('accepts the same archive after a wrong password', async () => {
    const archive = await importArchive(
      platform,
      await exportBackup(sourceStore, { password: 'correct' }),
    );
    const prepareWithPassword = password =>
      prepareRestore(platform, { archive, password, currentDataStore });
    await Promise.allSettled([prepareWithPassword('wrong')]);

    expect((await prepareWithPassword('correct')).backup.caseCount).toBe(4);
  });
});

describe('commitRestore', () => {
  it('closes the replaced database', async () => {
    await restoreAndLaunch();

    await expect(createTestCase(currentDataStore)).rejects.toThrow('is closed');
  });

  it('makes the restored backup the last backup', async () => {
    const { database } = await restoreAndLaunch();

    expect(await getSettings(database)).toMatchObject({
      lastBackupAt: BACKUP_TIME,
      firstChangeSinceBackupAt: null,
    });
  });

  it('skips the number of a case deleted before the backup', async () => {
    const { caseNumber } = await createTestCase(await restoreAndLaunch());

    expect(caseNumber).toBe(6);
  });

  it('skips the numbers of cases deleted from the replaced data', async () => {
    await createAndDeleteCases(8);

    const { caseNumber } = await createTestCase(await restoreAndLaunch());

    expect(caseNumber).toBe(10);
  });

  it('continues a readable counter of a corrupt database', async () => {
    await createAndDeleteCases(8);
    await reopenWithCorruptTable('cases');

    const { caseNumber } = await createTestCase(await restoreAndLaunch());

    expect(caseNumber).toBe(10);
  });

  it('continues after the backup when the counter is unreadable', async () => {
    await reopenWithCorruptTable('counter');

    const { caseNumber } = await createTestCase(await restoreAndLaunch());

    expect(caseNumber).toBe(6);
  });

  it('keeps the generation of a database with a corrupt table', async () => {
    await reopenWithCorruptTable('case_changes');

    await restoreAndLaunch();

    expect(await listEntryNames(platform, 'data')).toEqual(['1', '2']);
  });

  it('can be repeated after a failure', async () => {
    const restore = await prepareBackup();
    jest
      .spyOn(platform.fileStore, 'moveFile')
      .mockRejectedValueOnce(new Error('EIO'));
    const commit = () => commitRestore(platform, { restore, currentDataStore });
    await expect(commit()).rejects.toThrow('EIO');

    await commit();

    const { database } = await launchDataStore(platform);
    expect((await getStatistics(database)).caseCount).toBe(4);
  });

  it('rejects a restore that a later one has replaced', async () => {
    const restore = await prepareBackup();
    await prepareBackup();

    await expect(
      commitRestore(platform, { restore, currentDataStore }),
    ).rejects.toThrow('already committed or discarded');
  });
});

describe('discardRestore', () => {
  it('deletes the imported archive', async () => {
    await importArchive(platform, backupFile);

    await discardRestore(platform);

    expect(await listEntryNames(platform, 'cache')).toEqual([]);
  });

  it('deletes the generation of a restore that is still running', async () => {
    const archive = await importArchive(platform, backupFile);

    await Promise.all([
      prepareRestore(platform, { archive, password: null, currentDataStore }),
      discardRestore(platform),
    ]);

    expect(await listEntryNames(platform, 'data')).toEqual(['1']);
  });

  it('keeps a generation whose commit is still running', async () => {
    const restore = await prepareBackup();

    await Promise.all([
      commitRestore(platform, { restore, currentDataStore }),
      discardRestore(platform),
    ]);

    const { database } = await launchDataStore(platform);
    expect((await getStatistics(database)).caseCount).toBe(4);
  });
});
