import { version1 } from './version1';

/**
 * The migration at index n takes the schema from version n to n + 1. Each is an
 * array, because the phone's driver runs only the first statement of a string.
 */
const MIGRATIONS = [version1];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function applyMigrations(database, currentVersion) {
  for (let index = currentVersion; index < SCHEMA_VERSION; index += 1) {
    await database.runTransaction(async transaction => {
      for (const statement of MIGRATIONS[index]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
