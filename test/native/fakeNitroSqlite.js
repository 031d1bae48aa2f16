// Follows cpp/operations.cpp in react-native-nitro-sqlite, on real SQLite.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';
import { version } from 'react-native-nitro-modules/package.json';

import { fakeDevice } from './fakeDevice';

const databasesByName = new Map();

function getDatabase(name) {
  if (!databasesByName.has(name)) {
    throw new Error(`${name} is not open`);
  }
  return databasesByName.get(name);
}

export const fakeNitroSqlite = {
  open(name, location = '') {
    if (databasesByName.has(name)) {
      throw new Error(`Database ${name} is already open.`);
    }
    const directory = join(fakeDevice.documentDirectory, location);
    mkdirSync(directory, { recursive: true });
    const database = new Database(join(directory, name));
    database.exec('PRAGMA foreign_keys = OFF');
    databasesByName.set(name, database);
  },

  close(name) {
    getDatabase(name).close();
    databasesByName.delete(name);
  },

  async executeAsync(name, sql, parameters) {
    if (parameters.includes(undefined)) {
      throw new Error('Cannot convert "undefined" to any type in variant');
    }
    try {
      return { results: getDatabase(name).all(sql, parameters) };
    } catch (error) {
      throw new Error(
        `[NativeNitroSQLiteException][SqlExecutionError] ${error.message}`,
      );
    }
  },
};

const hybridObjectsByName = {
  NitroSQLite: fakeNitroSqlite,
  NitroSQLiteOnLoad: { init() {} },
};

// Nitro's native side installs this global in place of a NativeModules entry.
global.NitroModulesProxy = {
  version,
  createHybridObject: name => hybridObjectsByName[name],
};
