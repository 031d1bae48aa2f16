import {
  addTestCorrection,
  addTestEvent,
  confirmTestAgreement,
  createTestCase,
} from '../../../test/builders';
import { importTestFile } from '../../../test/importTestFile';
import { createTestPlatform } from '../../../test/platform/createTestPlatform';
import { openDataStore } from '../../services/openDataStore';
import { insertRow, replaceRow } from '../sql';

// These statements bypass the services, so only the schema can reject them.

const INSERT_ONLY_TABLES = [
  'events',
  'attachments',
  'agreements',
  'agreed_terms',
];

let dataStore;
let database;
let caseId;
let eventId;

beforeEach(async () => {
  const platform = createTestPlatform();
  dataStore = await openDataStore(platform);
  database = dataStore.database;
  caseId = (await createTestCase(dataStore)).id;
  eventId = await addTestEvent(dataStore, caseId, {
    attachments: [await importTestFile(dataStore)],
  });
});

async function readFirstRow(table) {
  const [row] = await database.execute(`SELECT * FROM ${table} ORDER BY rowid`);
  return row;
}

function setStatus(status) {
  return database.execute('UPDATE cases SET status = ?', [status]);
}

async function insertEventRow(overrides) {
  const row = {
    ...(await readFirstRow('events')),
    id: 'new',
    seq: 9,
    ...overrides,
  };
  return insertRow(database, 'events', row);
}

function insertCorrectionRow(overrides) {
  return insertEventRow({
    type: 'correction',
    correctsEventId: eventId,
    correctedType: 'offer',
    correctionReason: 'Mistyped',
    ...overrides,
  });
}

describe.each(INSERT_ONLY_TABLES)('the table %s', table => {
  beforeEach(() => confirmTestAgreement(dataStore, caseId));

  it('rejects UPDATE', async () => {
    await expect(
      database.execute(`UPDATE ${table} SET id = id`),
    ).rejects.toThrow(`${table} is insert-only`);
  });

  it('rejects DELETE', async () => {
    await expect(database.execute(`DELETE FROM ${table}`)).rejects.toThrow(
      `${table} is insert-only`,
    );
  });

  it('rejects INSERT OR REPLACE in a case that accepts inserts', async () => {
    await setStatus('negotiating');

    await expect(
      replaceRow(database, table, await readFirstRow(table)),
    ).rejects.toThrow(`${table} is insert-only`);
  });

  it.each(['agreed', 'closed', 'cancelled', 'withdrawn'])(
    'rejects INSERT in a case that is %s',
    async status => {
      await setStatus(status);
      const row = { ...(await readFirstRow(table)), id: 'new' };

      await expect(insertRow(database, table, row)).rejects.toThrow(
        `cannot insert into ${table} of a terminal case`,
      );
    },
  );
});

describe('the target of a correction row', () => {
  const expectedMessage = 'must name an original event of the same case';

  it('cannot be the row itself', async () => {
    await expect(
      insertCorrectionRow({ correctsEventId: 'new' }),
    ).rejects.toThrow(expectedMessage);
  });

  it('cannot be a correction', async () => {
    const correctionId = await addTestCorrection(dataStore, caseId, eventId, {
      amount: '1',
    });

    await expect(
      insertCorrectionRow({ correctsEventId: correctionId }),
    ).rejects.toThrow(expectedMessage);
  });

  it('cannot be in another case', async () => {
    const otherCase = await createTestCase(dataStore);

    await expect(insertCorrectionRow({ caseId: otherCase.id })).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe('constraints', () => {
  it.each([
    [{ amountYen: -1 }, 'CHECK constraint failed: amountYen'],
    [{ amountYen: 1000000000000 }, 'CHECK constraint failed: amountYen'],
    [{ amountYen: 12.5 }, 'cannot store REAL value in INTEGER column'],
    [{ occurredAt: 1000 }, 'CHECK constraint failed: occurredAt'],
    [{ type: 'agreement' }, 'CHECK constraint failed: type'],
    [{ isVoid: 1 }, 'OR isVoid = 0'],
    [{ seq: 1 }, 'UNIQUE constraint failed'],
    [{ caseId: 'missing' }, 'FOREIGN KEY constraint failed'],
  ])('reject an event with %j', async (overrides, expectedMessage) => {
    await expect(insertEventRow(overrides)).rejects.toThrow(expectedMessage);
  });

  it.each(['correctsEventId', 'correctedType', 'correctionReason'])(
    'reject a correction without %s',
    async column => {
      await expect(insertCorrectionRow({ [column]: null })).rejects.toThrow(
        `${column} IS NOT NULL`,
      );
    },
  );

  it.each([
    ['status', 'paused'],
    ['startDate', '2027/04/01'],
    ['name', ''],
  ])('reject a case with the %s %j', async (column, value) => {
    await expect(
      database.execute(`UPDATE cases SET ${column} = ?`, [value]),
    ).rejects.toThrow('CHECK constraint failed');
  });

  it('reject deleting a case that has events', async () => {
    await expect(database.execute('DELETE FROM cases')).rejects.toThrow(
      'FOREIGN KEY constraint failed',
    );
  });
});
