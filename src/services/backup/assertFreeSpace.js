import { AppError } from '../../domain/AppError';
import { FREE_SPACE_MARGIN_BYTES } from '../../domain/limits';

/** Throws unless the device can hold `sizeBytes` more and keep its margin. */
export async function assertFreeSpace(fileStore, sizeBytes) {
  const requiredBytes = sizeBytes + FREE_SPACE_MARGIN_BYTES;
  const freeBytes = await fileStore.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new AppError(
      'insufficientSpace',
      `freeBytes must be at least ${requiredBytes}, received ${freeBytes}`,
      { details: { requiredBytes, freeBytes } },
    );
  }
}
