import { AppError } from '../domain/AppError';
import { sumSizeBytes } from '../domain/collections';
import { getFileExtension } from '../domain/fileTypes';
import {
  FREE_SPACE_MARGIN_BYTES,
  MAX_ATTACHMENT_BYTES,
} from '../domain/limits';
import { sanitizeLine } from '../domain/text';
import { ATTACHMENT_DIRECTORY } from '../storage/paths';
import { deleteUnreferencedFiles } from './cleanUpFiles';

/** Whether copying `pickedFiles` would leave the device short of space. */
export async function checkFreeSpace({ platform }, pickedFiles) {
  const freeBytes = await platform.fileStore.getFreeBytes();
  const requiredBytes = sumSizeBytes(
    pickedFiles.filter(file => !isTooLarge(file.sizeBytes)),
  );
  return {
    freeBytes,
    isLow: freeBytes < requiredBytes + FREE_SPACE_MARGIN_BYTES,
  };
}

/**
 * Copies a picked file into the data directory and returns it as the event
 * form holds it. A failure sets `errorCode`, which blocks the save until the
 * user removes the file.
 */
export async function importAttachment(dataStore, pickedFile) {
  const { fileStore, generateId } = dataStore.platform;
  const attachment = {
    id: generateId(),
    originalName: sanitizeLine(pickedFile.name),
    mimeType: pickedFile.mimeType,
    sizeBytes: pickedFile.sizeBytes,
  };
  const extension = getFileExtension(attachment) ?? 'bin';
  const localPath = `${ATTACHMENT_DIRECTORY}/${attachment.id}.${extension}`;
  const path = `${dataStore.directory}/${localPath}`;
  try {
    assertSizeAllowed(pickedFile.sizeBytes);
    dataStore.importedPaths.add(localPath);
    await fileStore.importFile(pickedFile.uri, path);
    // A document provider can report no size, or a wrong one.
    const sizeBytes = await fileStore.getFileSize(path);
    assertSizeAllowed(sizeBytes);
    return { ...attachment, sizeBytes, localPath, errorCode: null };
  } catch (error) {
    await deleteUnreferencedFiles(dataStore, [localPath]);
    const errorCode = error instanceof AppError ? error.code : 'copyFailed';
    return { ...attachment, localPath: null, errorCode };
  }
}

export async function assertAttachmentExists(dataStore, attachment) {
  const path = `${dataStore.directory}/${attachment.localPath}`;
  if (!(await dataStore.platform.fileStore.hasPath(path))) {
    throw new AppError('attachmentMissing', `no file exists at ${path}`, {
      details: { name: attachment.originalName },
    });
  }
}

export async function openAttachment(dataStore, attachment) {
  await assertAttachmentExists(dataStore, attachment);
  await dataStore.platform.fileViewer.openFile({
    path: `${dataStore.directory}/${attachment.localPath}`,
    displayName: attachment.originalName,
  });
}

function isTooLarge(sizeBytes) {
  return sizeBytes !== null && sizeBytes > MAX_ATTACHMENT_BYTES;
}

function assertSizeAllowed(sizeBytes) {
  if (isTooLarge(sizeBytes)) {
    throw new AppError(
      'fileTooLarge',
      `sizeBytes must be at most ${MAX_ATTACHMENT_BYTES}, received ${sizeBytes}`,
    );
  }
}
