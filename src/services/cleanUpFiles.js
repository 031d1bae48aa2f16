import { filterUnreferencedPaths } from '../storage/attachmentRepository';
import { ATTACHMENT_DIRECTORY, CACHE_ROOT } from '../storage/paths';

/**
 * Deletes the exports of earlier runs. The receiver of a shared file can read
 * it late, so this waits for the next launch.
 */
export function clearCache(platform) {
  return platform.fileStore.deletePath(CACHE_ROOT);
}

/** Deletes the attachment files that earlier runs left unreferenced. */
export async function cleanUpFiles(dataStore) {
  const files = await dataStore.platform.fileStore.listDirectory(
    `${dataStore.directory}/${ATTACHMENT_DIRECTORY}`,
  );
  const localPaths = files
    .map(file => `${ATTACHMENT_DIRECTORY}/${file.name}`)
    .filter(localPath => !dataStore.importedPaths.has(localPath));
  await deleteUnreferencedFiles(dataStore, localPaths);
}

/** Deletes those of `localPaths` that no row and no draft refers to. */
export async function deleteUnreferencedFiles(dataStore, localPaths) {
  if (localPaths.length === 0) {
    return;
  }
  const { database, directory, platform } = dataStore;
  try {
    for (const path of await filterUnreferencedPaths(database, localPaths)) {
      await platform.fileStore.deletePath(`${directory}/${path}`);
    }
  } catch {
    // The caller's own work is complete, and the next launch deletes the rest.
  }
}
