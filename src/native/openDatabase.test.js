// test/contract/ covers the behaviour that every database adapter shares.
import '../../test/native/fakeFileSystem';
import { fakeNitroSqlite } from '../../test/native/fakeNitroSqlite';
import { fileStore } from './fileStore';
import { openDatabase } from './openDatabase';

const PATH = 'data/records.db';
const SELECT_ONE = 'SELECT 1 AS value';

beforeEach(() => fileStore.createDirectory('data'));

it('opens a database that was left open before a JavaScript reload', async () => {
  fakeNitroSqlite.open(PATH);

  const connection = await openDatabase(PATH);

  expect(await connection.execute(SELECT_ONE)).toEqual([{ value: 1 }]);
  await connection.close();
});

describe('opening a path that is already open', () => {
  let previousConnection;
  let connection;

  beforeEach(async () => {
    previousConnection = await openDatabase(PATH);
    await previousConnection.execute('BEGIN IMMEDIATE');
    await previousConnection.execute('CREATE TABLE items (value)');
    connection = await openDatabase(PATH);
  });

  afterEach(() => connection.close());

  it("rolls back the previous connection's transaction", async () => {
    expect(await connection.execute('SELECT * FROM sqlite_schema')).toEqual([]);
  });

  it('rejects statements on the previous connection', async () => {
    await expect(previousConnection.execute(SELECT_ONE)).rejects.toThrow(
      'closed',
    );
  });

  it('ignores a late close of the previous connection', async () => {
    await previousConnection.close();

    expect(await connection.execute(SELECT_ONE)).toEqual([{ value: 1 }]);
  });
});
