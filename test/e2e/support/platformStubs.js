import { DAY_MS } from '../../../src/domain/time';

/** Exposes the app's first database connection as `oriaiPlatform.connection`. */
export async function exposeConnection(page) {
  await page.addInitScript(() => {
    let platform;
    Object.defineProperty(window, 'oriaiPlatform', {
      get: () => platform,
      set(value) {
        platform = value;
        const { openDatabase } = platform;
        platform.openDatabase = async path => {
          const connection = await openDatabase(path);
          platform.connection ??= connection;
          return connection;
        };
      },
    });
  });
}

export function executeSql(app, statement) {
  return app.page.evaluate(
    sql => window.oriaiPlatform.connection.execute(sql),
    statement,
  );
}

/**
 * Replaces the platform function at `stub.path`, such as
 * `fileStore.getFreeBytes`, while `callback` runs. `stub` also has one of:
 * - `{ result }`: return it;
 * - `{ error: { message, code } }`: throw an Error with these properties;
 * - `{ isDeferred: true }`: call the original once `callback` has finished.
 */
export async function runWithStub(app, stub, callback) {
  const removeStub = await app.page.evaluateHandle(installStub, stub);
  const callbackResult = await callback();
  await removeStub.evaluate(remove => remove());
  return callbackResult;
}

function installStub({ path, result, error, isDeferred }) {
  const [functionName, adapterName] = path.split('.').reverse();
  const platform = window.oriaiPlatform;
  const adapter = adapterName ? platform[adapterName] : platform;
  const original = adapter[functionName];
  const removal = Promise.withResolvers();

  adapter[functionName] = (...parameters) => {
    if (error) {
      throw Object.assign(new Error(), error);
    }
    return isDeferred
      ? removal.promise.then(() => original(...parameters))
      : result;
  };
  return () => {
    adapter[functionName] = original;
    removal.resolve();
  };
}

export const FULL_DISK_STUB = {
  path: 'connection.execute',
  error: { message: 'database or disk is full' },
};

export const LOW_STORAGE_STUB = {
  path: 'fileStore.getFreeBytes',
  result: 38 * 1024 * 1024,
};

/** A clock that is fixed at `dayOffset` days from now. */
export function buildClockStub(dayOffset) {
  const result = Date.now() + dayOffset * DAY_MS;
  return { path: 'clock.getCurrentTime', result };
}
