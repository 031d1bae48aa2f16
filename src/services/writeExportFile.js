import { EXPORT_DIRECTORY } from '../storage/paths';
import { ignoreCleanUpError } from './cleanUpFiles';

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
    // A partial file would keep a full disk full.
    await fileStore.deletePath(directory).catch(ignoreCleanUpError);
    throw error;
  }
}
