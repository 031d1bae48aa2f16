import { AppError } from '../../domain/AppError';
import { sumSizeBytes } from '../../domain/collections';
import { listReferencedFiles } from '../../storage/attachmentRepository';
import { assertIntegrity } from '../../storage/integrity';
import {
  ATTACHMENT_DIRECTORY,
  DATABASE_FILE,
  STAGING_DIRECTORY,
} from '../../storage/paths';
import { getStatistics } from '../../storage/statisticsRepository';
import { assertFreeSpace } from './assertFreeSpace';
import {
  describeFile,
  MANIFEST_FILE,
  pickCounts,
  writeManifest,
} from './manifest';

/**
 * Fills `STAGING_DIRECTORY` with a database snapshot, the referenced files and
 * the manifest. Returns `{ path, sizeBytes, sha256 }` for each of them.
 */
export async function stageBackup(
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
    const { presentFiles, missingFiles } = await partitionFilesByPresence(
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
export async function partitionFilesByPresence(
  { directory, platform },
  referencedFiles,
) {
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
