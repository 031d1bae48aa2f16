import { getNextCaseNumber } from '../../storage/caseRepository';
import { runWithDirectoryLock } from '../../storage/directoryLock';
import {
  commitGeneration,
  deleteUncommittedGenerations,
  getGenerationDirectory,
  getNextGeneration,
} from '../../storage/generations';
import { assertIntegrity } from '../../storage/integrity';
import { RESTORE_DIRECTORY } from '../../storage/paths';
import { getStatistics } from '../../storage/statisticsRepository';
import { ignoreCleanUpError } from '../cleanUpFiles';
import { assertFreeSpace } from './assertFreeSpace';
import { extractBackup } from './extractBackup';
import { pickCounts } from './manifest';
import {
  updateRestoredDatabase,
  verifyRestoredDatabase,
} from './restoredDatabase';

const ARCHIVE_PATH = `${RESTORE_DIRECTORY}/archive.zip`;
const FIRST_CASE_NUMBER = 1;

/** Copies `pickedFile`, because the picker's access to it is temporary. */
export function importArchive(platform, pickedFile) {
  const { archiver, fileStore } = platform;
  return runWithDirectoryLock(platform, async () => {
    try {
      await fileStore.deletePath(RESTORE_DIRECTORY);
      await assertFreeSpace(fileStore, pickedFile.sizeBytes ?? 0);
      await fileStore.createDirectory(RESTORE_DIRECTORY);
      await fileStore.importFile(pickedFile.uri, ARCHIVE_PATH);
      const { isEncrypted, uncompressedBytes } =
        await archiver.inspectArchive(ARCHIVE_PATH);
      return { path: ARCHIVE_PATH, isEncrypted, uncompressedBytes };
    } catch (error) {
      await fileStore.deletePath(RESTORE_DIRECTORY).catch(ignoreCleanUpError);
      throw error;
    }
  });
}

/**
 * Fills and verifies the next generation, and changes no current data.
 * `currentDataStore` is null if it couldn't be opened. The result's `current`
 * is also null if it opened but fails `integrity_check`.
 */
export function prepareRestore(platform, { currentDataStore, ...options }) {
  const { fileStore, generateId } = platform;
  return runWithDirectoryLock(platform, async state => {
    state.pendingRestoreId = null;
    try {
      await deleteUncommittedGenerations(fileStore);
      const { generation, backup } = await fillGeneration(platform, options);
      const current = await countIntactData(currentDataStore);
      options.onProgress?.(1);
      state.pendingRestoreId = generateId();
      return { id: state.pendingRestoreId, generation, backup, current };
    } catch (error) {
      await deleteUncommittedGenerations(fileStore).catch(ignoreCleanUpError);
      throw error;
    }
  });
}

/**
 * Makes the prepared generation current and closes `currentDataStore`. After a
 * rejection, `currentDataStore` is still open and current.
 */
export function commitRestore(platform, { restore, currentDataStore }) {
  const { id, generation, backup, current } = restore;
  return runWithDirectoryLock(platform, async state => {
    if (state.pendingRestoreId !== id) {
      throw new Error(`restore ${id} is already committed or discarded`);
    }
    const isIntact = current !== null;
    await updateRestoredDatabase(platform, getGenerationDirectory(generation), {
      createdAt: backup.createdAt,
      minimumCaseNumber: await getMinimumCaseNumber(currentDataStore, isIntact),
    });
    await commitGeneration(platform.fileStore, {
      generation,
      // Data that couldn't be read couldn't be backed up either, so it is kept.
      obsoleteGeneration: isIntact ? currentDataStore.generation : null,
    });
    state.pendingRestoreId = null;
    await currentDataStore?.database.close().catch(ignoreCleanUpError);
  });
}

/**
 * Deletes the imported archive and every uncommitted generation, after any
 * running step of the restore ends.
 */
export function discardRestore(platform) {
  return runWithDirectoryLock(platform, async state => {
    state.pendingRestoreId = null;
    await deleteUncommittedGenerations(platform.fileStore);
    await platform.fileStore.deletePath(RESTORE_DIRECTORY);
  }).catch(ignoreCleanUpError);
}

async function fillGeneration(platform, { archive, password, onProgress }) {
  await assertFreeSpace(platform.fileStore, archive.uncompressedBytes);
  const generation = await getNextGeneration(platform.fileStore);
  const directory = getGenerationDirectory(generation);
  const manifest = await extractBackup(platform, {
    archive,
    password,
    directory,
    onProgress,
  });
  const backup = {
    createdAt: manifest.createdAt,
    ...(await verifyRestoredDatabase(platform, directory, manifest)),
    missingAttachmentCount: manifest.skippedPaths.length,
  };
  return { generation, backup };
}

async function countIntactData(dataStore) {
  if (dataStore === null) {
    return null;
  }
  try {
    await assertIntegrity(dataStore.database);
    return pickCounts(await getStatistics(dataStore.database));
  } catch {
    // An unreadable current database must not block the restore that replaces it.
    return null;
  }
}

// The counter also covers the numbers of deleted cases.
async function getMinimumCaseNumber(dataStore, isIntact) {
  if (dataStore === null) {
    return FIRST_CASE_NUMBER;
  }
  try {
    return await getNextCaseNumber(dataStore.database);
  } catch (error) {
    if (isIntact) {
      throw error;
    }
    return FIRST_CASE_NUMBER;
  }
}
