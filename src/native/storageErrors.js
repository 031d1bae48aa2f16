import RNFS from 'react-native-fs';

import { AppError } from '../domain/AppError';

// NSFileWriteOutOfSpaceError, as react-native-fs spells it.
const IOS_OUT_OF_SPACE_CODE = 'ENSCOCOAERRORDOMAIN640';
const LOW_FREE_SPACE_BYTES = 20 * 1024 * 1024;

export async function getFreeBytes() {
  const { freeSpace } = await RNFS.getFSInfo();
  return freeSpace;
}

/** Throws `storageFull` if a lack of space explains the failed write. */
export async function throwIfStorageIsFull(writeError) {
  // On iOS, writeFile, appendFile, zip and unzip discard the system's error, so
  // the remaining space is the only evidence.
  const isStorageFull =
    writeError.code === IOS_OUT_OF_SPACE_CODE ||
    /ENOSPC/.test(writeError.message) ||
    (await getFreeBytes()) < LOW_FREE_SPACE_BYTES;
  if (isStorageFull) {
    throw new AppError('storageFull', writeError.message, {
      cause: writeError,
    });
  }
}

export async function rethrowWriteError(writeError) {
  await throwIfStorageIsFull(writeError);
  throw writeError;
}
