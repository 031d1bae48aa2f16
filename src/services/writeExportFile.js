import { EXPORT_DIRECTORY } from '../storage/paths';

/**
 * Calls `write(path)` and returns its result. Each export has a directory of
 * its own, because `fileName` repeats within a minute and the receiver of an
 * earlier export may still be reading it.
 */
export async function writeExportFile(platform, fileName, write) {
  const { fileStore, generateId } = platform;
  const directory = `${EXPORT_DIRECTORY}/${generateId()}`;
  await fileStore.createDirectory(directory);
  try {
    return await write(`${directory}/${fileName}`);
  } catch (error) {
    // A partial file would keep a full disk full. A failure to delete it must
    // not replace the cause, and the next launch clears the cache.
    await fileStore.deletePath(directory).catch(() => {});
    throw error;
  }
}
