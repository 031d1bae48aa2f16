import { AppError } from '../../domain/AppError';
import { normalizePassword } from '../../domain/backupPassword';
import {
  ATTACHMENT_DIRECTORY,
  EXTRACTION_DIRECTORY,
} from '../../storage/paths';
import { describeFile, MANIFEST_FILE, readManifest } from './manifest';
import { scaleProgress } from './scaleProgress';

const EXTRACTION_PERCENT_RANGE = [0, 60];
const VERIFICATION_PERCENT_RANGE = [60, 90];

// Covers a numbered copy, such as "name (1)", and is valid in a platform path.
const ROOT_NAME_PATTERN = /^[\w ().-]+$/;

/**
 * Fills the generation at `directory` with the verified files of `archive`, and
 * returns the manifest.
 */
export async function extractBackup(
  { archiver, fileStore },
  { archive, password, directory, onProgress },
) {
  // Only files that the manifest lists leave this subdirectory, so an archive
  // cannot supply a commit marker or a write-ahead log.
  const extractionDirectory = `${directory}/${EXTRACTION_DIRECTORY}`;
  await fileStore.createDirectory(extractionDirectory);
  await archiver.extractArchive({
    archivePath: archive.path,
    targetDirectory: extractionDirectory,
    password: archive.isEncrypted ? parsePassword(password) : null,
    onProgress: scaleProgress(onProgress, EXTRACTION_PERCENT_RANGE),
  });

  const backupRoot = await findBackupRoot(fileStore, extractionDirectory);
  const manifest = await readManifest(fileStore, backupRoot);
  const reportProgress = scaleProgress(onProgress, VERIFICATION_PERCENT_RANGE);
  await fileStore.createDirectory(`${directory}/${ATTACHMENT_DIRECTORY}`);
  for (const [index, file] of manifest.files.entries()) {
    await verifyFile(fileStore, backupRoot, file);
    await fileStore.moveFile(
      `${backupRoot}/${file.path}`,
      `${directory}/${file.path}`,
    );
    reportProgress((index + 1) / manifest.files.length);
  }
  await fileStore.deletePath(extractionDirectory);
  return manifest;
}

function parsePassword(password) {
  const normalizedPassword = normalizePassword(password ?? '');
  if (normalizedPassword === '') {
    throw new AppError('wrongPassword', 'password must not be empty');
  }
  return normalizedPassword;
}

// A file manager that unzips a backup and compresses it again puts the files
// inside one directory.
async function findBackupRoot(fileStore, extractionDirectory) {
  const directoryEntries = await fileStore.listDirectory(extractionDirectory);
  const subdirectories = directoryEntries
    .filter(
      ({ name, isDirectory }) => isDirectory && ROOT_NAME_PATTERN.test(name),
    )
    .map(({ name }) => `${extractionDirectory}/${name}`);
  for (const directory of [extractionDirectory, ...subdirectories]) {
    if (await fileStore.hasPath(`${directory}/${MANIFEST_FILE}`)) {
      return directory;
    }
  }
  throw new AppError('foreignArchive', `the archive has no ${MANIFEST_FILE}`);
}

async function verifyFile(fileStore, directory, expected) {
  if (!(await fileStore.hasPath(`${directory}/${expected.path}`))) {
    throw new AppError('damagedBackup', `the archive lacks ${expected.path}`);
  }
  const actual = await describeFile(fileStore, directory, expected.path);
  for (const field of ['sizeBytes', 'sha256']) {
    if (actual[field] !== expected[field]) {
      throw new AppError(
        'damagedBackup',
        `${expected.path} has ${field} ${actual[field]}, expected ${expected[field]}`,
      );
    }
  }
}
