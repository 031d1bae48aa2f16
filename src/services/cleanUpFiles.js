import { filterUnreferencedPaths } from '../storage/attachmentRepository';
import { runWithDirectoryLock } from '../storage/directoryLock';
import {
  deleteObsoleteGenerations,
  deleteUncommittedGenerations,
} from '../storage/generations';
import { assertIntegrity } from '../storage/integrity';
import { ATTACHMENT_DIRECTORY, CACHE_ROOT } from '../storage/paths';

// The first screen's queries wait for at most one batch.
const PATH_BATCH_SIZE = 200;

/**
 * The rejection handler of a clean-up. Its error must not replace the caller's
 * result or error, and the next launch deletes the remaining files.
 */
export function ignoreCleanUpError() {}

/**
 * Deletes the exports and archives of earlier runs. The receiver of a shared
 * file can read it late, so this waits for the next launch.
 */
export function clearCache(platform) {
  return runWithDirectoryLock(platform, () =>
    platform.fileStore.deletePath(CACHE_ROOT),
  ).catch(ignoreCleanUpError);
}

/** Deletes the generations and attachment files that nothing refers to. */
export function cleanUpFiles(dataStore) {
  const { platform } = dataStore;
  return runWithDirectoryLock(platform, async ({ pendingRestoreId }) => {
    if (pendingRestoreId === null) {
      await deleteUncommittedGenerations(platform.fileStore);
    }
    await deleteObsoleteGenerations(platform.fileStore);
    await deleteOrphanedAttachments(dataStore);
  }).catch(ignoreCleanUpError);
}

/** Deletes those of `localPaths` that no row and no draft refers to. */
export function deleteUnreferencedFiles(dataStore, localPaths) {
  return findUnreferencedPaths(dataStore, localPaths)
    .then(unreferencedPaths => deleteFiles(dataStore, unreferencedPaths))
    .catch(ignoreCleanUpError);
}

async function deleteOrphanedAttachments(dataStore) {
  const files = await dataStore.platform.fileStore.listDirectory(
    `${dataStore.directory}/${ATTACHMENT_DIRECTORY}`,
  );
  const localPaths = files
    .map(file => `${ATTACHMENT_DIRECTORY}/${file.name}`)
    .filter(localPath => !dataStore.importedPaths.has(localPath));
  const orphanedPaths = await findUnreferencedPaths(dataStore, localPaths);
  if (orphanedPaths.length > 0) {
    // A corrupt index misses rows without raising an error.
    await assertIntegrity(dataStore.database, 'attachments');
    await deleteFiles(dataStore, orphanedPaths);
  }
}

async function findUnreferencedPaths({ database }, localPaths) {
  const unreferencedPaths = [];
  for (let offset = 0; offset < localPaths.length; offset += PATH_BATCH_SIZE) {
    const batch = localPaths.slice(offset, offset + PATH_BATCH_SIZE);
    unreferencedPaths.push(...(await filterUnreferencedPaths(database, batch)));
  }
  return unreferencedPaths;
}

async function deleteFiles({ directory, platform }, localPaths) {
  for (const localPath of localPaths) {
    await platform.fileStore.deletePath(`${directory}/${localPath}`);
  }
}
