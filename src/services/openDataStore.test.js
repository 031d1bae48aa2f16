import fs from 'node:fs';
import { join } from 'node:path';

import { createTestCase, readCaseDetail } from '../../test/builders';
import { populateDataStore } from '../../test/fixtures/populateDataStore';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import {
  corruptTable,
  executeOnFile,
} from '../../test/reliability/corruptDatabase';
import { readDataState } from '../../test/reliability/dataState';
import { interceptOperations } from '../../test/reliability/interceptOperations';
import { SCHEMA_VERSION } from '../storage/migrations';
import { openDataStore } from './openDataStore';

let platform;
let dataStore;
let databasePath;

beforeEach(async () => {
  platform = createTestPlatform({ isPersistent: true });
  dataStore = await openDataStore(platform);
  databasePath = join(platform.rootDirectory, 'data/1/oriai.db');
});

async function listOperationsOfReopening() {
  const operations = [];
  await dataStore.database.close();
  dataStore = await openDataStore(
    interceptOperations(platform, ({ name, parameters, run }) => {
      operations.push([name, ...parameters]);
      return run();
    }),
  );
  return [...operations];
}

it.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
  ['recursive_triggers', 1],
  ['user_version', SCHEMA_VERSION],
])('sets %s to %p', async (pragma, expected) => {
  expect(await dataStore.database.execute(`PRAGMA ${pragma}`)).toEqual([
    { [pragma]: expected },
  ]);
});

it('finds the same data at the next launch', async () => {
  await populateDataStore(dataStore);
  const expectedState = await readDataState(dataStore);
  await dataStore.database.close();

  const reopenedStore = await openDataStore(platform);

  expect(await readDataState(reopenedStore)).toEqual(expectedState);
});

it('runs the same operations with and without records', async () => {
  const expectedOperations = await listOperationsOfReopening();
  await populateDataStore(dataStore);

  expect(await listOperationsOfReopening()).toEqual(expectedOperations);
});

it('reports unreadableDatabase from a read of a corrupt table', async () => {
  const { id } = await createTestCase(dataStore);
  await dataStore.database.close();
  corruptTable(databasePath, 'cases');

  const read = readCaseDetail(await openDataStore(platform), id);

  await expect(read).rejects.toMatchObject({ code: 'unreadableDatabase' });
});

describe.each([
  {
    name: 'a newer schema',
    changeFile: path =>
      executeOnFile(path, `PRAGMA user_version = ${SCHEMA_VERSION + 1}`),
    code: 'newerDatabase',
  },
  {
    name: 'other content',
    changeFile: path => fs.writeFileSync(path, 'not SQLite '.repeat(1000)),
    code: 'unreadableDatabase',
  },
  {
    name: 'its end missing',
    changeFile: path => fs.truncateSync(path, 8192),
    code: 'unreadableDatabase',
  },
  {
    name: 'no content',
    changeFile: path => fs.truncateSync(path, 0),
    code: 'unreadableDatabase',
  },
])('a database file with $name', ({ changeFile, code }) => {
  beforeEach(async () => {
    await dataStore.database.close();
    changeFile(databasePath);
  });

  it(`is refused with ${code}`, async () => {
    await expect(openDataStore(platform)).rejects.toMatchObject({ code });
  });

  it('is left unchanged', async () => {
    const expectedHash = await platform.fileStore.hashFile('data/1/oriai.db');

    await Promise.allSettled([openDataStore(platform)]);

    expect(await platform.fileStore.hashFile('data/1/oriai.db')).toBe(
      expectedHash,
    );
  });
});
