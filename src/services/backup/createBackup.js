import { AppError } from '../../domain/AppError';
import { backupPasswordSchema } from '../../domain/backupPassword';
import { sumSizeBytes } from '../../domain/collections';
import { parseFormValues } from '../../domain/fieldSchemas';
import { formatFileTimestamp, getCurrentInstant } from '../../domain/time';
import {
  listReferencedFiles,
  markBackedUp,
} from '../../storage/backupRepository';
import { runWithDirectoryLock } from '../../storage/directoryLock';
import { assertIntegrity } from '../../storage/integrity';
import {
  ATTACHMENT_DIRECTORY,
  BACKUP_DIRECTORY,
  DATABASE_FILE,
} from '../../storage/paths';
import { getStatistics } from '../../storage/statisticsRepository';
import { ignoreCleanUpError } from '../cleanUpFiles';
import { assertFreeSpace } from './assertFreeSpace';
import {
  describeFile,
  MANIFEST_FILE,
  pickCounts,
  writeManifest,
} from './manifest';
import { scaleProgress } from './scaleProgress';

const STAGING_DIRECTORY = `${BACKUP_DIRECTORY}/staging`;
const STAGING_PERCENT_RANGE = [0, 40];
const ARCHIVING_PERCENT_RANGE = [40, 100];

/** The attachments, of events and of drafts, whose file is not on the device. */
export async function listMissingAttachments(dataStore) {
  const referencedFiles = await dataStore.database.runRead(listReferencedFiles);
  const { missingFiles } = await locateFiles(dataStore, referencedFiles);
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

async function stageBackup(
  dataStore,
  { createdAt, skippedAttachmentIds, onProgress },
) {
  const { fileStore } = dataStore.platform;
  onProgress(0);
  const { counts, presentFiles, missingFiles } = await stageSnapshot(
    dataStore,
    skippedAttachmentIds,
  );
  const files = [
    await describeFile(fileStore, STAGING_DIRECTORY, DATABASE_FILE),
  ];
  for (const { localPath } of presentFiles) {
    onProgress(files.length / (presentFiles.length + 1));
    await fileStore.copyFile(
      `${dataStore.directory}/${localPath}`,
      `${STAGING_DIRECTORY}/${localPath}`,
    );
    files.push(await describeFile(fileStore, STAGING_DIRECTORY, localPath));
  }
  await writeManifest(fileStore, STAGING_DIRECTORY, {
    createdAt,
    counts,
    files,
    skippedPaths: missingFiles.map(file => file.localPath),
  });
  return [
    ...files,
    await describeFile(fileStore, STAGING_DIRECTORY, MANIFEST_FILE),
  ];
}

/** One read, so that the counts and the files are those of the snapshot. */
function stageSnapshot(dataStore, skippedAttachmentIds) {
  const { fileStore } = dataStore.platform;
  return dataStore.database.runRead(async reader => {
    const statistics = await getStatistics(reader);
    const { presentFiles, missingFiles } = await locateFiles(
      dataStore,
      await listReferencedFiles(reader),
    );
    assertAllSkipped(missingFiles, skippedAttachmentIds);

    // The staged copies and the archive exist at the same time.
    const contentBytes = statistics.databaseBytes + sumSizeBytes(presentFiles);
    await assertFreeSpace(fileStore, 2 * contentBytes);
    // A snapshot can inherit corruption, and a restore would then refuse it.
    await assertIntegrity(reader);

    await fileStore.createDirectory(
      `${STAGING_DIRECTORY}/${ATTACHMENT_DIRECTORY}`,
    );
    await reader.createSnapshot(`${STAGING_DIRECTORY}/${DATABASE_FILE}`);
    return { counts: pickCounts(statistics), presentFiles, missingFiles };
  });
}

/** Splits `referencedFiles` by presence, and adds `sizeBytes` where present. */
async function locateFiles({ directory, platform }, referencedFiles) {
  const directoryEntries = await platform.fileStore.listDirectory(
    `${directory}/${ATTACHMENT_DIRECTORY}`,
  );
  const sizeByPath = new Map(
    directoryEntries.map(({ name, sizeBytes }) => [
      `${ATTACHMENT_DIRECTORY}/${name}`,
      sizeBytes,
    ]),
  );
  const isPresent = file => sizeByPath.has(file.localPath);
  return {
    presentFiles: referencedFiles
      .filter(isPresent)
      .map(file => ({ ...file, sizeBytes: sizeByPath.get(file.localPath) })),
    missingFiles: referencedFiles.filter(file => !isPresent(file)),
  };
}

function assertAllSkipped(missingFiles, skippedAttachmentIds) {
  const skippedIds = new Set(skippedAttachmentIds);
  const file = missingFiles.find(({ id }) => !skippedIds.has(id));
  if (file) {
    throw new AppError(
      'attachmentMissing',
      `${file.localPath} is missing, and skippedAttachmentIds lacks ${file.id}`,
      { details: { name: file.originalName } },
    );
  }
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
