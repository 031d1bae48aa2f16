import { AppError } from '../domain/AppError';
import { fileStore } from './fileStore';
import { resolvePath } from './paths';
import { rethrowWriteError, throwIfStorageIsFull } from './storageErrors';

// iOS checks the password when it opens an entry, and also uses
// ERR_WRONG_PASSWORD for the damage that it finds after that.
const IOS_DAMAGED_ENTRY_PATTERN = /^failed to (read|extract) zip entry/;

function loadZipLibrary() {
  return import('react-native-zip-archive');
}

function createArchiveError(code, cause) {
  return new AppError(code, cause.message, { cause });
}

async function listEntries(archivePath) {
  const { listContents } = await loadZipLibrary();
  const entries = await listContents(resolvePath(archivePath));
  // Android lists a file of 0 bytes as an empty archive.
  if (entries.length === 0) {
    throw new Error(`Archive ${archivePath} has no entries`);
  }
  return entries;
}

async function runWithProgress(onProgress, runOperation) {
  const zipLibrary = await loadZipLibrary();
  const subscription = zipLibrary.subscribe(({ progress }) =>
    onProgress?.(progress),
  );
  try {
    await runOperation(zipLibrary);
  } finally {
    subscription.remove();
  }
  // Android's last event can arrive after the operation has resolved.
  onProgress?.(1);
}

async function rethrowExtractionError(error) {
  if (error.code === 'ERR_UNSAFE_PATH') {
    throw createArchiveError('unsafeArchivePath', error);
  }
  if (
    error.code === 'ERR_WRONG_PASSWORD' &&
    !IOS_DAMAGED_ENTRY_PATTERN.test(error.message)
  ) {
    throw createArchiveError('wrongPassword', error);
  }
  await throwIfStorageIsFull(error);
  throw createArchiveError('invalidArchive', error);
}

async function createArchive({
  sourceDirectory,
  archivePath,
  password,
  onProgress,
}) {
  const source = resolvePath(sourceDirectory);
  const target = resolvePath(archivePath);
  // Android would add to an existing archive.
  await fileStore.deletePath(archivePath);
  await runWithProgress(onProgress, async ({ zip, zipWithPassword }) => {
    await (password === null
      ? zip(source, target)
      : zipWithPassword(source, target, password, 'AES-256'));
    // iOS ignores the result of each write, so it can leave a truncated archive.
    await listEntries(archivePath);
  }).catch(rethrowWriteError);
}

async function inspectArchive(archivePath) {
  // A truncated file is ERR_CORRUPT_ARCHIVE on Android and ERR_FILE_NOT_FOUND on iOS.
  const entries = await listEntries(archivePath).catch(error => {
    throw createArchiveError('invalidArchive', error);
  });
  return {
    isEncrypted: entries.some(entry => entry.isEncrypted),
    uncompressedBytes: entries.reduce((sum, entry) => sum + entry.size, 0),
  };
}

async function extractArchive({
  archivePath,
  targetDirectory,
  password,
  onProgress,
}) {
  const source = resolvePath(archivePath);
  const target = resolvePath(targetDirectory);
  const { isEncrypted } = await inspectArchive(archivePath);
  if (isEncrypted && !password) {
    throw new AppError(
      'wrongPassword',
      `password is required for the encrypted archive ${archivePath}`,
    );
  }
  await runWithProgress(onProgress, ({ unzip, unzipWithPassword }) =>
    isEncrypted
      ? unzipWithPassword(source, target, password)
      : unzip(source, target),
  ).catch(rethrowExtractionError);
}

export const archiver = { createArchive, inspectArchive, extractArchive };
