import fs from 'node:fs';
import { join } from 'node:path';

import {
  createBackup,
  discardBackup,
} from '../../src/services/backup/createBackup';
import {
  commitRestore,
  discardRestore,
  importArchive,
  prepareRestore,
} from '../../src/services/backup/restoreBackup';
import { buildPickedFile } from '../fixtures/populateDataStore';

/** Copies the platform file at `path` outside both roots, as a picked file. */
export function copyToPickedFile({ rootDirectory }, path) {
  const directory = fs.mkdtempSync(join(rootDirectory, 'saved-'));
  const savedPath = join(directory, 'backup.zip');
  fs.copyFileSync(join(rootDirectory, path), savedPath);
  return buildPickedFile(savedPath);
}

/** Backs up `dataStore`, unencrypted by default, and returns a picked file. */
export async function exportBackup(dataStore, options) {
  const backup = await createBackup(dataStore, { password: null, ...options });
  const pickedFile = copyToPickedFile(dataStore.platform, backup.path);
  await discardBackup(dataStore.platform);
  return pickedFile;
}

export async function prepareRestoreFromFile(platform, pickedFile, options) {
  return prepareRestore(platform, {
    archive: await importArchive(platform, pickedFile),
    password: null,
    currentDataStore: null,
    ...options,
  });
}

/** Every step of a restore, in the order of the screen. */
export async function restoreFile(platform, pickedFile, options = {}) {
  const { currentDataStore = null } = options;
  try {
    const restore = await prepareRestoreFromFile(platform, pickedFile, options);
    await commitRestore(platform, { restore, currentDataStore });
  } finally {
    await discardRestore(platform);
  }
}
