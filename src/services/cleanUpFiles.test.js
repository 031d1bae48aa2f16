import { join } from 'node:path';

import {
  importQuotation,
  populateDataStore,
} from '../../test/fixtures/populateDataStore';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import {
  exportBackup,
  prepareRestoreFromFile,
  restoreFile,
} from '../../test/reliability/backupSteps';
import {
  corruptTable,
  truncateIndex,
} from '../../test/reliability/corruptDatabase';
import {
  hashAttachmentFiles,
  launchDataStore,
  listEntryNames,
} from '../../test/reliability/dataState';
import { commitRestore, importArchive } from './backup/restoreBackup';
import { cleanUpFiles, clearCache } from './cleanUpFiles';
import { openDataStore } from './openDataStore';

const LOCAL_PATH_INDEX = 'sqlite_autoindex_attachments_2';

let platform;
let dataStore;
let referencedFiles;

beforeEach(async () => {
  platform = createTestPlatform({ isPersistent: true });
  dataStore = await openDataStore(platform);
  await populateDataStore(dataStore);
  referencedFiles = await hashAttachmentFiles(dataStore);
});

describe('attachment files', () => {
  it('keeps the files of rows and drafts', async () => {
    await dataStore.database.close();

    await launchDataStore(platform);

    expect(Object.keys(await hashAttachmentFiles(dataStore))).toHaveLength(2);
  });

  it('deletes every unreferenced file of an earlier run', async () => {
    for (let index = 0; index < 450; index += 1) {
      await platform.fileStore.writeText(`data/1/attachments/${index}.txt`, '');
    }

    await cleanUpFiles(dataStore);

    expect(await hashAttachmentFiles(dataStore)).toEqual(referencedFiles);
  });

  it('keeps a file that a form has just imported', async () => {
    const { localPath } = await importQuotation(dataStore);

    await cleanUpFiles(dataStore);

    expect(await platform.fileStore.hasPath(`data/1/${localPath}`)).toBe(true);
  });

  it.each([
    ['the drafts are unreadable', path => corruptTable(path, 'drafts')],
    ['an index has lost rows', path => truncateIndex(path, LOCAL_PATH_INDEX)],
  ])('deletes nothing when %s', async (_name, corruptDatabase) => {
    await dataStore.database.close();
    corruptDatabase(join(platform.rootDirectory, 'data/1/oriai.db'));

    await launchDataStore(platform);

    expect(await hashAttachmentFiles(dataStore)).toEqual(referencedFiles);
  });
});

describe('generations', () => {
  let backupFile;
  beforeEach(async () => {
    backupFile = await exportBackup(dataStore);
  });

  it('deletes the generation of an interrupted restore', async () => {
    await platform.fileStore.createDirectory('data/2/extracted');

    await cleanUpFiles(dataStore);

    expect(await listEntryNames(platform, 'data')).toEqual(['1']);
  });

  it('deletes every generation that a restore replaced', async () => {
    await restoreFile(platform, backupFile, { currentDataStore: dataStore });
    await restoreFile(platform, backupFile, {
      currentDataStore: await openDataStore(platform),
    });

    await launchDataStore(platform);

    expect(await listEntryNames(platform, 'data')).toEqual(['3']);
  });

  it('keeps an unreadable generation through later restores', async () => {
    await restoreFile(platform, backupFile, { currentDataStore: null });
    await restoreFile(platform, backupFile, {
      currentDataStore: await launchDataStore(platform),
    });

    await launchDataStore(platform);

    expect(await listEntryNames(platform, 'data')).toEqual(['1', '3']);
  });

  it('keeps the generation of a running restore', async () => {
    const cleanUps = [];
    const restore = await prepareRestoreFromFile(platform, backupFile, {
      currentDataStore: dataStore,
      onProgress: () => cleanUps.push(cleanUpFiles(dataStore)),
    });
    await Promise.all(cleanUps);
    await commitRestore(platform, { restore, currentDataStore: dataStore });

    const restoredStore = await launchDataStore(platform);

    expect(await hashAttachmentFiles(restoredStore)).toEqual(referencedFiles);
  });
});

describe('clearCache', () => {
  it('deletes the exports of an earlier run', async () => {
    await platform.fileStore.createDirectory('cache/exports');

    await clearCache(platform);

    expect(await listEntryNames(platform, 'cache')).toEqual([]);
  });

  it('ends before a restore that starts after it', async () => {
    const backupFile = await exportBackup(dataStore);
    const { deletePath } = platform.fileStore;
    jest
      .spyOn(platform.fileStore, 'deletePath')
      .mockImplementationOnce(async path => {
        await new Promise(resolve => setTimeout(resolve, 50));
        await deletePath(path);
      });

    const [, archive] = await Promise.all([
      clearCache(platform),
      importArchive(platform, backupFile),
    ]);

    expect(await platform.fileStore.hasPath(archive.path)).toBe(true);
  });
});
