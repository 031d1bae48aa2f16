import { IMPLEMENTATIONS } from './implementations';

const DATABASE_PATH = 'data/1/records.db';
const INSERT_ITEM = 'INSERT INTO items VALUES (?)';
const SELECT_ITEMS = 'SELECT value FROM items';

describe.each(IMPLEMENTATIONS)('%s database', (_name, implementation) => {
  const { fileStore, openDatabase } = implementation;
  const openConnections = [];
  let connection;

  async function openConnection(path) {
    openConnections.push(await openDatabase(path));
    return openConnections.at(-1);
  }

  beforeEach(async () => {
    await fileStore.createDirectory('data/1');
    connection = await openConnection(DATABASE_PATH);
    await connection.execute('CREATE TABLE items (value ANY UNIQUE) STRICT');
  });

  afterEach(() =>
    Promise.all(openConnections.splice(0).map(opened => opened.close())),
  );

  it('creates the file where the file store finds it', async () => {
    expect(await fileStore.hasPath(DATABASE_PATH)).toBe(true);
  });

  it('rejects a path in a missing directory', async () => {
    await expect(openConnection('data/2/records.db')).rejects.toThrow();
  });

  it('returns no rows for a write', async () => {
    expect(await connection.execute(INSERT_ITEM, [1])).toEqual([]);
  });

  it.each([0, -1, 999_999_999_999, 1.5, '', "𠮷田's 🤝", null])(
    'reads back the value %j',
    async value => {
      await connection.execute(INSERT_ITEM, [value]);

      expect(await connection.execute(SELECT_ITEMS)).toEqual([{ value }]);
    },
  );

  it('binds undefined as NULL', async () => {
    const rows = await connection.execute('SELECT ? AS value', [undefined]);

    expect(rows).toEqual([{ value: null }]);
  });

  it('runs concurrent statements in call order', async () => {
    const [, rows] = await Promise.all([
      connection.execute(INSERT_ITEM, [1]),
      connection.execute(SELECT_ITEMS),
      connection.execute(INSERT_ITEM, [2]),
    ]);

    expect(rows).toEqual([{ value: 1 }]);
  });

  it("rejects with SQLite's message when the database is full", async () => {
    await connection.execute('PRAGMA max_page_count = 3');

    const result = connection.execute(INSERT_ITEM, ['x'.repeat(50_000)]);

    await expect(result).rejects.toThrow('database or disk is full');
  });

  it('rejects a query on a file that is not a database', async () => {
    await fileStore.writeText('data/text.db', 'plain text '.repeat(100));
    const textConnection = await openConnection('data/text.db');

    await expect(textConnection.execute('PRAGMA user_version')).rejects.toThrow(
      'file is not a database',
    );
  });

  it('can roll back after a failed COMMIT', async () => {
    await connection.execute('PRAGMA foreign_keys = ON');
    await connection.execute(
      'CREATE TABLE links (value REFERENCES items (value) DEFERRABLE INITIALLY DEFERRED)',
    );
    await connection.execute('BEGIN IMMEDIATE');
    await connection.execute('INSERT INTO links VALUES (1)');
    await expect(connection.execute('COMMIT')).rejects.toThrow('FOREIGN KEY');

    await connection.execute('ROLLBACK');

    expect(await connection.execute('SELECT * FROM links')).toEqual([]);
  });

  it('opens separate databases for two files of the same name', async () => {
    await fileStore.createDirectory('data/2');
    const otherConnection = await openConnection('data/2/records.db');

    await otherConnection.execute('PRAGMA user_version = 7');

    expect(await connection.execute('PRAGMA user_version')).toEqual([
      { user_version: 0 },
    ]);
  });

  it('finishes a pending write before it closes', async () => {
    await Promise.all([
      connection.execute(INSERT_ITEM, [1]),
      connection.close(),
    ]);

    const reopened = await openConnection(DATABASE_PATH);

    expect(await reopened.execute(SELECT_ITEMS)).toEqual([{ value: 1 }]);
  });

  it('rejects a statement after close', async () => {
    await connection.close();

    await expect(connection.execute(SELECT_ITEMS)).rejects.toThrow('closed');
  });

  it.each(['data', 'cache'])(
    'includes the write-ahead log in a snapshot under %s',
    async rootName => {
      await fileStore.createDirectory(rootName);
      await connection.execute('PRAGMA locking_mode = EXCLUSIVE');
      await connection.execute('PRAGMA journal_mode = WAL');
      await connection.execute(INSERT_ITEM, [1]);

      await connection.createSnapshot(`${rootName}/snapshot.db`);

      const snapshot = await openConnection(`${rootName}/snapshot.db`);
      expect(await snapshot.execute(SELECT_ITEMS)).toEqual([{ value: 1 }]);
    },
  );

  it('does not write a snapshot over an existing one', async () => {
    await connection.createSnapshot('data/snapshot.db');

    await expect(connection.createSnapshot('data/snapshot.db')).rejects.toThrow(
      'already exists',
    );
  });
});
