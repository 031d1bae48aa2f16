import { join } from 'node:path';

import { createTestCase } from '../../../test/builders';
import {
  populateDataStore,
  saveEventDraft,
} from '../../../test/fixtures/populateDataStore';
import { createTestPlatform } from '../../../test/platform/createTestPlatform';
import { truncateIndex } from '../../../test/reliability/corruptDatabase';
import { listEntryNames } from '../../../test/reliability/dataState';
import { FREE_SPACE_MARGIN_BYTES } from '../../domain/limits';
import { getSettings } from '../../storage/settingsRepository';
import { getStatistics } from '../../storage/statisticsRepository';
import { openDataStore } from '../openDataStore';
import {
  createBackup,
  discardBackup,
  listMissingAttachments,
  saveBackup,
} from './createBackup';

const NOW = Date.parse('2027-01-08T09:30:00+09:00');
const QUOTATION = {
  sizeBytes: 67,
  sha256: '8651164c3a8d1c9c924a38b464a6f587b443d938384231373cb878fa997f0068',
};

let platform;
let dataStore;
let recordedFile;
let draftFile;

beforeEach(async () => {
  platform = createTestPlatform({ isPersistent: true, now: NOW });
  dataStore = await openDataStore(platform);
  ({ recordedFile, draftFile } = await populateDataStore(dataStore));
});

function createUnencryptedBackup(options) {
  return createBackup(dataStore, { password: null, ...options });
}

function deleteAttachmentFile({ localPath }) {
  return platform.fileStore.deletePath(`data/1/${localPath}`);
}

async function extractManifest(backup) {
  await platform.archiver.extractArchive({
    archivePath: backup.path,
    targetDirectory: 'cache',
    password: null,
  });
  return JSON.parse(await platform.fileStore.readText('cache/manifest.json'));
}

describe('listMissingAttachments', () => {
  it('is empty when every file exists', async () => {
    expect(await listMissingAttachments(dataStore)).toEqual([]);
  });

  it('names the missing files of events and drafts', async () => {
    await deleteAttachmentFile(recordedFile);
    await deleteAttachmentFile(draftFile);

    expect(await listMissingAttachments(dataStore)).toEqual([
      { id: recordedFile.id, originalName: '見積書.txt', caseNumber: 1 },
      { id: draftFile.id, originalName: '回答書.txt', caseNumber: 2 },
    ]);
  });
});

describe('createBackup', () => {
  it('names the archive by the local time', async () => {
    const { fileName } = await createUnencryptedBackup();

    expect(fileName).toBe('Oriai-backup-20270108-0930.zip');
  });

  it('leaves only the archive in the cache', async () => {
    const { fileName, sizeBytes } = await createUnencryptedBackup();

    expect(await platform.fileStore.listDirectory('cache/backup')).toEqual([
      { name: fileName, isDirectory: false, sizeBytes },
    ]);
  });

  it('lists the database and each referenced file in the manifest', async () => {
    await platform.fileStore.writeText('data/1/attachments/orphan.txt', '');

    expect(await extractManifest(await createUnencryptedBackup())).toEqual({
      format: 'oriai-backup',
      formatVersion: 1,
      createdAt: NOW,
      counts: { caseCount: 4, eventCount: 4, attachmentCount: 1 },
      files: [
        expect.objectContaining({ path: 'oriai.db' }),
        { path: recordedFile.localPath, ...QUOTATION },
        { path: draftFile.localPath, ...QUOTATION },
      ],
      skippedPaths: [],
    });
  });

  it('stores a file once when an event and a draft share it', async () => {
    const { id: caseId } = await createTestCase(dataStore);
    await saveEventDraft(dataStore, caseId, [recordedFile]);

    const { files } = await extractManifest(await createUnencryptedBackup());

    expect(files).toHaveLength(3);
  });

  it('encrypts the archive when there is a password', async () => {
    const backup = await createBackup(dataStore, { password: 'password' });

    await expect(extractManifest(backup)).rejects.toMatchObject({
      code: 'wrongPassword',
    });
  });

  it.each(['', '  ', undefined])('rejects the password %p', async password => {
    await expect(createBackup(dataStore, { password })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it('reports progress that rises from 0 to 1', async () => {
    const values = [];

    await createUnencryptedBackup({ onProgress: value => values.push(value) });

    expect(values).toEqual([0, ...values.slice(1, -1).sort(), 1]);
  });

  it('names a missing file that the user has not skipped', async () => {
    await deleteAttachmentFile(recordedFile);
    await deleteAttachmentFile(draftFile);

    await expect(
      createUnencryptedBackup({ skippedAttachmentIds: [recordedFile.id] }),
    ).rejects.toMatchObject({
      code: 'attachmentMissing',
      details: { name: '回答書.txt' },
    });
  });

  it('includes a file of skippedAttachmentIds if it exists', async () => {
    const backup = await createUnencryptedBackup({
      skippedAttachmentIds: [recordedFile.id],
    });

    expect((await extractManifest(backup)).files).toHaveLength(3);
  });

  it('requires space for the staged copy and the archive', async () => {
    const { databaseBytes } = await getStatistics(dataStore.database);
    const requiredBytes =
      2 * (databaseBytes + 2 * QUOTATION.sizeBytes) + FREE_SPACE_MARGIN_BYTES;
    platform.fileStore.getFreeBytes = async () => requiredBytes - 1;

    await expect(createUnencryptedBackup()).rejects.toMatchObject({
      code: 'insufficientSpace',
      details: { requiredBytes, freeBytes: requiredBytes - 1 },
    });
  });

  it('refuses a database that a restore would refuse', async () => {
    await dataStore.database.close();
    truncateIndex(
      join(platform.rootDirectory, 'data/1/oriai.db'),
      'cases_by_source',
    );
    dataStore = await openDataStore(platform);

    await expect(createUnencryptedBackup()).rejects.toMatchObject({
      code: 'unreadableDatabase',
    });
  });

  it('fails when the system deletes a staged file', async () => {
    const { createArchive } = platform.archiver;
    platform.archiver.createArchive = async options => {
      await platform.fileStore.deletePath(
        `${options.sourceDirectory}/${recordedFile.localPath}`,
      );
      await createArchive(options);
    };

    await expect(createUnencryptedBackup()).rejects.toThrow(/holds \d+ bytes/);
  });

  it('leaves no unencrypted copy after a failure', async () => {
    platform.archiver.createArchive = () => Promise.reject(new Error('EIO'));

    await Promise.allSettled([createBackup(dataStore, { password: 'secret' })]);

    expect(await listEntryNames(platform, 'cache')).toEqual([]);
  });
});

describe('saveBackup', () => {
  let backup;
  beforeEach(async () => {
    backup = await createUnencryptedBackup();
  });

  it('records the time of the snapshot as the last backup', async () => {
    platform.clock.setCurrentTime(NOW + 60_000);

    expect(await saveBackup(dataStore, backup)).toBe(true);
    expect(await getSettings(dataStore.database)).toMatchObject({
      lastBackupAt: NOW,
      firstChangeSinceBackupAt: null,
    });
  });

  it('records nothing when the user cancels', async () => {
    platform.filePicker.saveFile.mockResolvedValue(false);

    expect(await saveBackup(dataStore, backup)).toBe(false);
    expect((await getSettings(dataStore.database)).lastBackupAt).toBeNull();
  });

  it('keeps the archive when the user cancels', async () => {
    platform.filePicker.saveFile.mockResolvedValue(false);

    await saveBackup(dataStore, backup);

    expect(await platform.fileStore.hasPath(backup.path)).toBe(true);
  });

  it('records nothing when the write fails', async () => {
    platform.filePicker.saveFile.mockRejectedValue(new Error('EIO'));

    await expect(saveBackup(dataStore, backup)).rejects.toThrow('EIO');
    expect((await getSettings(dataStore.database)).lastBackupAt).toBeNull();
  });
});

describe('discardBackup', () => {
  it('deletes the archive of a backup that is still running', async () => {
    await Promise.all([createUnencryptedBackup(), discardBackup(platform)]);

    expect(await listEntryNames(platform, 'cache')).toEqual([]);
  });
});
