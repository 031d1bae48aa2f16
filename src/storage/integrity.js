import { AppError } from '../domain/AppError';

/** Checks the whole database, or only `table` and its indexes. */
export async function assertIntegrity(executor, table = null) {
  const [{ integrity_check: result }] = await executor.execute(
    table ? `PRAGMA integrity_check(${table})` : 'PRAGMA integrity_check',
  );
  if (result !== 'ok') {
    throw new AppError(
      'unreadableDatabase',
      `integrity_check reported: ${result}`,
    );
  }
}

export async function hasForeignKeyViolation(executor) {
  const rows = await executor.execute('PRAGMA foreign_key_check');
  return rows.length > 0;
}
