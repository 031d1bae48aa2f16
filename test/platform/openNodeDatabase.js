import { dirname } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import {
  assertDirectoryExists,
  assertPathIsUnused,
  resolvePlatformPath,
} from './nodePaths';

export async function openNodeDatabase(
  rootDirectory,
  path,
  { isInMemory = false } = {},
) {
  const absolutePath = resolvePlatformPath(rootDirectory, path);
  assertDirectoryExists(dirname(absolutePath));
  const database = new Database(isInMemory ? ':memory:' : absolutePath);
  // This driver's build turns foreign keys on. SQLite's default, which the
  // phone has, is off.
  database.exec('PRAGMA foreign_keys = OFF');

  return {
    async execute(sql, parameters = []) {
      return database.all(
        sql,
        parameters.map(value => value ?? null),
      );
    },

    async createSnapshot(snapshotPath) {
      const destination = resolvePlatformPath(rootDirectory, snapshotPath);
      assertPathIsUnused(destination);
      database.run('VACUUM INTO ?', [destination]);
    },

    async close() {
      if (database.isOpen) {
        database.close();
      }
    },
  };
}
