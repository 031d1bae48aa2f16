import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { createDatabase } from './database';

const INSERT_SQL = 'INSERT INTO items VALUES (1)';
const SELECT_SQL = 'SELECT * FROM items';

let database;
let failingStatements;

beforeEach(async () => {
  const platform = createTestPlatform();
  await platform.fileStore.createDirectory('data');
  const connection = await platform.openDatabase('data/test.db');
  failingStatements = [];
  database = createDatabase({
    ...connection,
    async execute(sql, parameters) {
      if (failingStatements.includes(sql)) {
        throw new Error(`disk I/O error in ${sql}`);
      }
      return connection.execute(sql, parameters);
    },
  });
  await database.execute('CREATE TABLE items (value)');
});

function runStatementInTransaction(sql) {
  return database.runTransaction(transaction => transaction.execute(sql));
}

describe('runTransaction', () => {
  it('rolls back when the callback throws', async () => {
    const result = database.runTransaction(async transaction => {
      await transaction.execute(INSERT_SQL);
      throw new Error('callback failed');
    });

    await expect(result).rejects.toThrow('callback failed');
    expect(await database.execute(SELECT_SQL)).toEqual([]);
  });

  it('makes a read wait for the whole transaction', async () => {
    let read;
    await database.runTransaction(async transaction => {
      await transaction.execute(INSERT_SQL);
      read = database.execute(SELECT_SQL);
      await transaction.execute(INSERT_SQL);
    });

    expect(await read).toHaveLength(2);
  });
});

describe('after a full disk', () => {
  let error;
  beforeEach(async () => {
    await database.execute('PRAGMA max_page_count = 2');
    error = await runStatementInTransaction(
      'INSERT INTO items VALUES (zeroblob(100000))',
    ).catch(reason => reason);
  });

  it('reports storageFull', () => {
    expect(error.code).toBe('storageFull');
  });

  it('accepts the next write that fits', async () => {
    await runStatementInTransaction(INSERT_SQL);

    expect(await database.execute(SELECT_SQL)).toEqual([{ value: 1 }]);
  });
});

describe('after COMMIT and ROLLBACK both fail', () => {
  let error;
  beforeEach(async () => {
    failingStatements = ['COMMIT', 'ROLLBACK'];
    error = await runStatementInTransaction(INSERT_SQL).catch(reason => reason);
  });

  it('reports the error of COMMIT', () => {
    expect(error.message).toBe('disk I/O error in COMMIT');
  });

  it('refuses a read while the transaction is still open', async () => {
    await expect(database.execute(SELECT_SQL)).rejects.toThrow('ROLLBACK');
  });

  it('commits only the next write once the fault ends', async () => {
    failingStatements = [];

    await runStatementInTransaction('INSERT INTO items VALUES (2)');

    expect(await database.execute(SELECT_SQL)).toEqual([{ value: 2 }]);
  });

  it('still closes', async () => {
    await database.close();

    await expect(database.execute(SELECT_SQL)).rejects.toThrow('is closed');
  });
});
