import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { hasPath, readFile, writeFile, writeNewFile } from './fileTree';

// sql.js's export() reopens the connection, which resets these.
const CONNECTION_PRAGMAS = [
  'locking_mode',
  'foreign_keys',
  'recursive_triggers',
  'temp_store',
];
const TRANSACTION_START = /^\s*BEGIN\b/i;
const TRANSACTION_END = /^\s*(COMMIT|ROLLBACK(?!\s+TO\b))\b/i;
const WRITE_STATEMENT =
  /^\s*(COMMIT|INSERT|REPLACE|UPDATE|DELETE|CREATE|ALTER|DROP|PRAGMA\s+user_version\s*=)/i;

const sqlJsPromise = initSqlJs({ locateFile: () => wasmUrl });

async function loadDatabase(path) {
  const { Database } = await sqlJsPromise;
  const content = await (await readFile(path)).arrayBuffer();
  return new Database(new Uint8Array(content));
}

function runStatement(database, sql, parameters = []) {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters.map(value => value ?? null));
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

function buildPragmaScript(database) {
  return CONNECTION_PRAGMAS.map(name => {
    const [row] = runStatement(database, `PRAGMA ${name}`);
    return `PRAGMA ${name} = ${row[name]};`;
  }).join('');
}

function exportDatabase(database) {
  const pragmaScript = buildPragmaScript(database);
  const blob = new Blob([database.export()]);
  database.run(pragmaScript);
  return blob;
}

/**
 * Runs SQLite in memory and writes the whole file after each commit. A bulk
 * load passes `persistOn: 'close'` to write it once.
 */
export async function openDatabase(path, { persistOn = 'commit' } = {}) {
  if (!(await hasPath(path))) {
    await writeFile(path, new Blob());
  }
  let database = await loadDatabase(path);
  let isInTransaction = false;

  async function persistDatabase() {
    try {
      await writeFile(path, exportDatabase(database));
    } catch (error) {
      // The caller sees a failed commit, so memory must not keep its rows.
      const storedDatabase = await loadDatabase(path);
      storedDatabase.run(buildPragmaScript(database));
      database.close();
      database = storedDatabase;
      throw error;
    }
  }

  return {
    async execute(sql, parameters) {
      // Before the statement: ROLLBACK throws if SQLite already rolled back.
      if (TRANSACTION_END.test(sql)) {
        isInTransaction = false;
      }
      const rows = runStatement(database, sql, parameters);
      if (TRANSACTION_START.test(sql)) {
        isInTransaction = true;
      }
      const hasCommitted = !isInTransaction && WRITE_STATEMENT.test(sql);
      if (hasCommitted && persistOn === 'commit') {
        await persistDatabase();
      }
      return rows;
    },

    async createSnapshot(snapshotPath) {
      await writeNewFile(snapshotPath, exportDatabase(database));
    },

    async close() {
      if (persistOn === 'close') {
        await persistDatabase();
      }
      database.close();
    },
  };
}
