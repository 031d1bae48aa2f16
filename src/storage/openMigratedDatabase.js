import { AppError } from '../domain/AppError';
import { createDatabase } from './database';
import { applyMigrations, SCHEMA_VERSION } from './migrations';

const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  // Entering WAL lowers `synchronous` on the phone, so this comes after it.
  'synchronous = FULL',
  'foreign_keys = ON',
  // Without this, INSERT OR REPLACE bypasses the insert-only triggers.
  'recursive_triggers = ON',
  // The driver configures no temporary directory on Android.
  'temp_store = MEMORY',
];

/**
 * Opens the database at `path` at the current schema version. A newer database
 * is refused before anything is written, and so is an empty one unless
 * `canCreate` is set.
 */
export async function openMigratedDatabase(platform, path, { canCreate }) {
  const database = createDatabase(await platform.openDatabase(path));
  try {
    await database.execute('PRAGMA locking_mode = EXCLUSIVE');
    const [{ user_version: version }] = await database.execute(
      'PRAGMA user_version',
    );
    if (version > SCHEMA_VERSION) {
      throw new AppError(
        'newerDatabase',
        `${path} has schema version ${version}, expected at most ${SCHEMA_VERSION}`,
      );
    }
    if (version === 0 && !canCreate) {
      throw new AppError('unreadableDatabase', `${path} has no schema`);
    }
    for (const pragma of CONNECTION_PRAGMAS) {
      await database.execute(`PRAGMA ${pragma}`);
    }
    await applyMigrations(database, version);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
