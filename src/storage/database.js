import { Mutex } from 'async-mutex';
import { AppError } from '../domain/AppError';

/**
 * Serializes all use of one `connection`, so that a read never sees half of a
 * transaction. Repositories take an executor, which is anything with
 * `execute`: this database, or the argument of a `runRead` or `runTransaction`
 * callback. Using the database itself inside such a callback deadlocks.
 */
export function createDatabase(connection) {
  const mutex = new Mutex();
  const runExclusive = callback =>
    mutex.runExclusive(callback).catch(rethrowSqliteError);

  return {
    execute: (sql, parameters) =>
      runExclusive(() => connection.execute(sql, parameters)),
    runRead: callback => runExclusive(() => callback(connection)),
    runTransaction: callback =>
      runExclusive(() => runTransaction(connection, callback)),
    createSnapshot: path => runExclusive(() => connection.createSnapshot(path)),
    close: () => runExclusive(() => connection.close()),
  };
}

async function runTransaction(connection, callback) {
  try {
    await connection.execute('BEGIN IMMEDIATE');
    const result = await callback(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and its
    // error must not replace the cause.
    await connection.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

function rethrowSqliteError(error) {
  if (error.message.includes('database or disk is full')) {
    throw new AppError('storageFull', error.message, { cause: error });
  }
  throw error;
}
