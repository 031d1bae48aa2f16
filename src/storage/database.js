import { Mutex } from 'async-mutex';
import { AppError } from '../domain/AppError';

// The phone's driver reports SQLite's message and no result code.
const STORAGE_FULL_PATTERN = /database or disk is full/;
const CORRUPTION_PATTERN =
  /disk image is malformed|file is not a database|malformed database schema/;
const NO_TRANSACTION_PATTERN = /no transaction is active/;

/**
 * Serializes all use of one `connection`, so that a read never sees half of a
 * transaction. Repositories take an executor, which is anything with
 * `execute`: this database, or the argument of a `runRead` or `runTransaction`
 * callback. Using the database itself inside such a callback deadlocks.
 */
export function createDatabase(connection) {
  const mutex = new Mutex();
  let isRollbackPending = false;
  let isClosed = false;

  function runExclusive(callback) {
    return mutex
      .runExclusive(async () => {
        if (isClosed) {
          throw new Error('the database is closed');
        }
        // Until ROLLBACK succeeds, the connection sees the failed write's rows.
        if (isRollbackPending) {
          await rollBackTransaction();
        }
        return callback();
      })
      .catch(rethrowSqliteError);
  }

  async function runTransaction(callback) {
    try {
      await connection.execute('BEGIN IMMEDIATE');
      const result = await callback(connection);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // An error from ROLLBACK must not replace the cause.
      await rollBackTransaction().catch(() => {});
      throw error;
    }
  }

  async function rollBackTransaction() {
    isRollbackPending = true;
    try {
      await connection.execute('ROLLBACK');
    } catch (error) {
      // SQLite rolls back by itself on a full disk.
      if (!NO_TRANSACTION_PATTERN.test(error.message)) {
        throw error;
      }
    }
    isRollbackPending = false;
  }

  async function closeConnection() {
    if (!isClosed) {
      isClosed = true;
      await connection.close();
    }
  }

  return {
    execute: (sql, parameters) =>
      runExclusive(() => connection.execute(sql, parameters)),
    runRead: callback => runExclusive(() => callback(connection)),
    runTransaction: callback => runExclusive(() => runTransaction(callback)),
    close: () => mutex.runExclusive(closeConnection),
  };
}

function rethrowSqliteError(error) {
  if (STORAGE_FULL_PATTERN.test(error.message)) {
    throw new AppError('storageFull', error.message, { cause: error });
  }
  if (CORRUPTION_PATTERN.test(error.message)) {
    throw new AppError('unreadableDatabase', error.message, { cause: error });
  }
  throw error;
}
