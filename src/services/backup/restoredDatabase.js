import { AppError } from '../../domain/AppError';
import { listReferencedFiles } from '../../storage/attachmentRepository';
import { raiseNextCaseNumber } from '../../storage/caseRepository';
import {
  assertIntegrity,
  hasForeignKeyViolation,
} from '../../storage/integrity';
import { openMigratedDatabase } from '../../storage/openMigratedDatabase';
import { DATABASE_FILE } from '../../storage/paths';
import { markBackedUp } from '../../storage/settingsRepository';
import { getStatistics } from '../../storage/statisticsRepository';
import { assertAttachmentPath, pickCounts } from './manifest';

const BACKUP_CODE_BY_DATABASE_CODE = {
  unreadableDatabase: 'damagedBackup',
  newerDatabase: 'newerBackup',
};

/**
 * Migrates the database in `directory`, checks it against `manifest` and
 * returns its counts.
 */
export function verifyRestoredDatabase(platform, directory, manifest) {
  return runInRestoredDatabase(platform, directory, async transaction => {
    await assertIntegrity(transaction);
    if (await hasForeignKeyViolation(transaction)) {
      throw new AppError('damagedBackup', 'foreign_key_check reported a row');
    }
    const referencedFiles = await listReferencedFiles(transaction);
    const localPaths = referencedFiles.map(file => file.localPath);
    localPaths.forEach(assertAttachmentPath);
    assertPathsListed(localPaths, manifest);
    return pickCounts(await getStatistics(transaction));
  });
}

/** Writes the only rows in which restored data differs from its backup. */
export function updateRestoredDatabase(
  platform,
  directory,
  { createdAt, minimumCaseNumber },
) {
  return runInRestoredDatabase(platform, directory, async transaction => {
    await raiseNextCaseNumber(transaction, minimumCaseNumber);
    await markBackedUp(transaction, createdAt);
  });
}

async function runInRestoredDatabase(platform, directory, callback) {
  const path = `${directory}/${DATABASE_FILE}`;
  let database;
  try {
    database = await openMigratedDatabase(platform, path, { canCreate: false });
    return await database.runTransaction(callback);
  } catch (error) {
    const code = BACKUP_CODE_BY_DATABASE_CODE[error.code];
    throw code ? new AppError(code, error.message, { cause: error }) : error;
  } finally {
    await database?.close();
  }
}

function assertPathsListed(localPaths, { files, skippedPaths }) {
  const listedPaths = new Set([
    ...files.map(file => file.path),
    ...skippedPaths,
  ]);
  const unlistedPath = localPaths.find(path => !listedPaths.has(path));
  if (unlistedPath) {
    throw new AppError('damagedBackup', `the manifest lacks ${unlistedPath}`);
  }
}
