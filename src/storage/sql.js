export const PAGE_SIZE = 50;

// Table and column names come from this directory's code. Values are always
// bound as parameters.

export function insertRow(executor, table, row) {
  return writeRow(executor, `INSERT INTO ${table}`, row);
}

export function replaceRow(executor, table, row) {
  return writeRow(executor, `REPLACE INTO ${table}`, row);
}

function writeRow(executor, command, row) {
  const columns = Object.keys(row).map(column => `"${column}"`);
  const placeholders = columns.map(() => '?');
  return executor.execute(
    `${command} (${columns.join()}) VALUES (${placeholders.join()})`,
    Object.values(row),
  );
}

/**
 * SQL for "`column` contains every one of `terms`", with one placeholder a
 * term. Unlike LIKE, instr has no wildcard to escape.
 */
export function buildTermsCondition(column, terms) {
  return terms.map(() => `instr(${column}, ?)`).join(' AND ');
}
