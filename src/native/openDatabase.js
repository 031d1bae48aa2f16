import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';

import { getRootName, resolvePath } from './paths';

// The directories of paths.js, relative to nitro-sqlite's base directory:
// Documents on iOS and filesDir on Android.
const LOCATION_BY_ROOT = {
  data: '.',
  cache: Platform.select({ ios: '../Library/Caches', android: '../cache' }),
};

const connectionsByPath = new Map();

/**
 * A connection can outlive the App that opened it. Recreating the Android
 * activity or the iOS scene mounts another App in the same JavaScript runtime,
 * and a reload replaces the runtime but keeps the native connections.
 */
async function closePreviousConnection(path) {
  await connectionsByPath.get(path)?.close();
  try {
    NitroSQLite.native.close(path);
  } catch {
    // close() throws when no native connection is open, which is the usual case.
  }
}

function createConnection(path) {
  // nitro-sqlite identifies a connection by name alone, so the name is the path.
  const database = open({
    name: path,
    location: LOCATION_BY_ROOT[getRootName(path)],
  });
  // database.close() throws while a statement is pending.
  const mutex = new Mutex();
  let isOpen = true;

  async function runStatement(sql, parameters) {
    // By name, the statement would reach a newer connection to the same path.
    if (!isOpen) {
      throw new Error(`The connection to ${path} is closed`);
    }
    const values = parameters.map(value => value ?? null);
    const { rows } = await database.executeAsync(sql, values);
    return rows._array;
  }

  function execute(sql, parameters = []) {
    return mutex.runExclusive(() => runStatement(sql, parameters));
  }

  async function createSnapshot(snapshotPath) {
    await execute('VACUUM INTO ?', [resolvePath(snapshotPath)]);
  }

  function close() {
    return mutex.runExclusive(() => {
      if (isOpen) {
        isOpen = false;
        database.close();
      }
    });
  }

  return { execute, createSnapshot, close };
}

export async function openDatabase(path) {
  await closePreviousConnection(path);
  const connection = createConnection(path);
  connectionsByPath.set(path, connection);
  return connection;
}
