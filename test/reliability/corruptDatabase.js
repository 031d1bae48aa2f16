import fs from 'node:fs';

import { Database } from 'node-sqlite3-wasm';

// Offsets in the header of a b-tree page.
const PAGE_TYPE_OFFSET = 0;
const CELL_COUNT_OFFSET = 3;

// These take the absolute path of a database that is not open.

/** Runs `sql` with foreign keys off and returns its rows. */
export function executeOnFile(databasePath, sql) {
  const database = new Database(databasePath);
  try {
    database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA foreign_keys = OFF');
    return database.all(sql);
  } finally {
    database.close();
  }
}

/** The database still opens, and reading `tableName` fails. */
export function corruptTable(databasePath, tableName) {
  overwriteRootPage(databasePath, tableName, PAGE_TYPE_OFFSET, [0xff]);
}

/** A look-up through `indexName` finds no row, and raises no error. */
export function truncateIndex(databasePath, indexName) {
  overwriteRootPage(databasePath, indexName, CELL_COUNT_OFFSET, [0, 0]);
}

function overwriteRootPage(databasePath, name, offset, bytes) {
  const [{ pageStart }] = executeOnFile(
    databasePath,
    `SELECT (rootpage - 1) * page_size AS pageStart
     FROM sqlite_schema, pragma_page_size WHERE name = '${name}'`,
  );
  const content = fs.readFileSync(databasePath);
  content.set(bytes, pageStart + offset);
  fs.writeFileSync(databasePath, content);
}
