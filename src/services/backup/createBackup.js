import { backupPasswordSchema } from '../../domain/backupPassword';
import { sumSizeBytes } from '../../domain/collections';
import { parseFormValues } from '../../domain/fieldSchemas';
import { formatFileTimestamp, getCurrentInstant } from '../../domain/time';
import { listReferencedFiles } from '../../storage/attachmentRepository';
import { runWithDirectoryLock } from '../../storage/directoryLock';
import { BACKUP_DIRECTORY, STAGING_DIRECTORY } from '../../storage/paths';
import { markBackedUp } from '../../storage/settingsRepository';
import { ignoreCleanUpError } from '../cleanUpFiles';
import { scaleProgress } from './scaleProgress';
import { partitionFilesByPresence, stageBackup } from './stageBackup';

const STAGING_PERCENT_RANGE = [0, 40];
const ARCHIVING_PERCENT_RANGE = [40, 100];

/** The attachments, of events and of drafts, whose file is not on the device. */
export async function listMissingAttachments(dataStore) {
  const referencedFiles = await dataStore.database.runRead(listReferencedFiles);
  const { missingFiles } = await partitionFilesByPresence(
    dataStore,
    referencedFiles,
  );
  return missingFiles.map(({ id, originalName, caseNumber }) => ({
    id,
    originalName,
    caseNumber,
  }));
}

/**
 * Writes a temporary archive for `saveBackup`. A null `password` leaves it
 * unencrypted. A missing file is an error unless `skippedAttachmentIds` has it.
 */
export async function createBackup(
  dataStore,
  { password, skippedAttachmentIds = [], onProgress },
) {
  const { platform } = dataStore;
  const { archiver, clock, fileStore } = platform;
  const archivePassword =
    password === null ? null : parseFormValues(backupPasswordSchema, password);
  const instant = getCurrentInstant(clock);
  const createdAt = instant.epochMs;
  const fileName = `Oriai-backup-${formatFileTimestamp(instant)}.zip`;
  const path = `${BACKUP_DIRECTORY}/${fileName}`;

  return runWithDirectoryLock(platform, async () => {
    try {
      await fileStore.deletePath(BACKUP_DIRECTORY);
      const stagedFiles = await stageBackup(dataStore, {
        createdAt,
        skippedAttachmentIds,
        onProgress: scaleProgress(onProgress, STAGING_PERCENT_RANGE),
      });
      await archiver.createArchive({
        sourceDirectory: STAGING_DIRECTORY,
        archivePath: path,
        password: archivePassword,
        onProgress: scaleProgress(onProgress, ARCHIVING_PERCENT_RANGE),
      });
      await assertArchiveComplete(archiver, path, stagedFiles);
      await fileStore.deletePath(STAGING_DIRECTORY);
      const sizeBytes = await fileStore.getFileSize(path);
      return { path, fileName, sizeBytes, createdAt };
    } catch (error) {
      await fileStore.deletePath(BACKUP_DIRECTORY).catch(ignoreCleanUpError);
      throw error;
    }
  });
}

/** Asks the user where to keep `backup`. Returns false if they cancel. */
export async function saveBackup({ database, platform }, backup) {
  const isSaved = await platform.filePicker.saveFile({
    path: backup.path,
    mimeType: 'application/zip',
  });
  if (isSaved) {
    await database.runTransaction(transaction =>
      markBackedUp(transaction, backup.createdAt),
    );
  }
  return isSaved;
}

/** Deletes the temporary archive, after any running `createBackup` ends. */
export function discardBackup(platform) {
  return runWithDirectoryLock(platform, () =>
    platform.fileStore.deletePath(BACKUP_DIRECTORY),
  ).catch(ignoreCleanUpError);
}

// The system can delete a staged file from the cache when space runs low.
async function assertArchiveComplete(archiver, archivePath, stagedFiles) {
  const { uncompressedBytes } = await archiver.inspectArchive(archivePath);
  const expectedBytes = sumSizeBytes(stagedFiles);
  if (uncompressedBytes < expectedBytes) {
    throw new Error(
      `${archivePath} holds ${uncompressedBytes} bytes, expected ${expectedBytes}`,
    );
  }
}
