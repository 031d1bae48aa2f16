import {
  addTestEvent,
  confirmTestAgreement,
  createTestCase,
  readCaseDetail,
} from '../../test/builders';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { buildCaseFormValues } from '../domain/caseForm';
import { deleteCase, editCase, endCase } from './cases';
import { saveDraft } from './drafts';
import { openDataStore } from './openDataStore';

const CREATED_AT = Date.parse('2027-01-08T09:30+09:00');
const APRIL_FIRST_MORNING = Date.parse('2027-04-01T08:30+09:00');

let dataStore;
let caseRecord;
let caseId;

beforeEach(async () => {
  dataStore = await openDataStore(createTestPlatform({ now: CREATED_AT }));
  caseRecord = await createTestCase(dataStore, {
    name: 'Freight',
    partnerName: '青葉精機',
    personInCharge: '朝倉',
    startDate: '2026-10-01',
    priceBasis: 'per trip',
    memo: 'Fuel costs rose.',
  });
  caseId = caseRecord.id;
  dataStore.platform.clock.setCurrentTime(APRIL_FIRST_MORNING);
});

function editFields(overrides) {
  return editCase(dataStore, {
    caseId,
    values: { ...buildCaseFormValues(caseRecord), ...overrides },
  });
}

function runEndAction(action, reason = '') {
  return endCase(dataStore, { caseId, action, values: { reason } });
}

async function agreeCase() {
  await addTestEvent(dataStore, caseId);
  await confirmTestAgreement(dataStore, caseId);
}

async function listChanges() {
  const { changes } = await readCaseDetail(dataStore, caseId);
  return changes.map(change => [
    change.field,
    change.oldValue,
    change.newValue,
  ]);
}

describe('createCase', () => {
  it('stores the first case as proposal number 1', () => {
    expect(caseRecord).toEqual({
      id: expect.any(String),
      caseNumber: 1,
      name: 'Freight',
      partnerName: '青葉精機',
      personInCharge: '朝倉',
      startDate: '2026-10-01',
      priceBasis: 'per trip',
      memo: 'Fuel costs rose.',
      status: 'proposal',
      terminalReason: null,
      sourceCaseId: null,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
      eventCount: 0,
      hasAgreement: false,
    });
  });

  it('numbers concurrent cases in sequence', async () => {
    const newCases = await Promise.all([
      createTestCase(dataStore),
      createTestCase(dataStore),
    ]);

    expect(newCases).toMatchObject([{ caseNumber: 2 }, { caseNumber: 3 }]);
  });

  it('rejects invalid values', async () => {
    await expect(createTestCase(dataStore, { name: '' })).rejects.toMatchObject(
      { code: 'invalidInput' },
    );
  });

  it.each([
    ['SQL syntax', 'O\'Hara"); DROP TABLE cases; -- ?'],
    ['variant kanji', '髙﨑製作所'],
    ['100 surrogate pairs', '𠮷'.repeat(100)],
  ])('stores a name of %s exactly', async (_description, name) => {
    expect(await createTestCase(dataStore, { name })).toMatchObject({ name });
  });
});

describe('editCase', () => {
  it('stores the new values and the time of the edit', async () => {
    expect(await editFields({ partnerName: '北浜運輸', memo: '' })).toEqual({
      ...caseRecord,
      partnerName: '北浜運輸',
      memo: null,
      updatedAt: APRIL_FIRST_MORNING,
    });
  });

  it('rejects a terminal case', async () => {
    await runEndAction('cancel');

    await expect(editFields({ name: 'Renamed' })).rejects.toMatchObject({
      code: 'actionBlocked',
    });
  });
});

describe('endCase', () => {
  it.each([
    ['close', 'closed'],
    ['cancel', 'cancelled'],
    ['withdraw', 'withdrawn'],
  ])('maps the action %s to the status %s', async (action, expectedStatus) => {
    expect(await runEndAction(action, '取引終了のため')).toMatchObject({
      status: expectedStatus,
      terminalReason: '取引終了のため',
    });
  });

  it('keeps the agreement when an agreed case is closed', async () => {
    await agreeCase();
    const { agreement } = await readCaseDetail(dataStore, caseId);

    await runEndAction('close');

    expect(await readCaseDetail(dataStore, caseId)).toMatchObject({
      caseRecord: { status: 'closed', hasAgreement: true },
      agreement,
    });
  });

  it('rejects cancelling an agreed case', async () => {
    await agreeCase();

    await expect(runEndAction('cancel')).rejects.toMatchObject({
      code: 'actionBlocked',
    });
  });
});

describe('case changes', () => {
  it('has one row for each edited field', async () => {
    await editFields({ partnerName: '北浜運輸', memo: '' });

    expect(await listChanges()).toEqual([
      ['partnerName', '青葉精機', '北浜運輸'],
      ['memo', 'Fuel costs rose.', null],
    ]);
  });

  it('has one row for each status change, in order', async () => {
    await addTestEvent(dataStore, caseId);
    await agreeCase();
    await runEndAction('close', 'Applied in April');

    expect(await listChanges()).toEqual([
      ['status', 'proposal', 'negotiating'],
      ['status', 'negotiating', 'agreed'],
      ['status', 'agreed', 'closed'],
      ['terminalReason', null, 'Applied in April'],
    ]);
  });

  it('records the time of a change with its offset', async () => {
    await editFields({ name: 'Renamed' });

    const { changes } = await readCaseDetail(dataStore, caseId);
    expect(changes).toMatchObject([
      { changedAt: APRIL_FIRST_MORNING, utcOffsetMinutes: 540 },
    ]);
  });
});

describe('deleteCase', () => {
  it('deletes a case without events', async () => {
    await deleteCase(dataStore, caseId);

    await expect(readCaseDetail(dataStore, caseId)).rejects.toMatchObject({
      code: 'caseNotFound',
    });
  });

  it.each(['case_changes', 'drafts', 'case_summaries'])(
    'cascades to %s',
    async table => {
      await editFields({ name: 'Renamed' });
      await saveDraft(dataStore, {
        caseId,
        kind: 'event',
        values: { body: 'Half typed' },
      });

      await deleteCase(dataStore, caseId);

      expect(
        await dataStore.database.execute(`SELECT * FROM ${table}`),
      ).toEqual([]);
    },
  );

  it('never frees the case number', async () => {
    await deleteCase(dataStore, caseId);

    expect(await createTestCase(dataStore)).toMatchObject({ caseNumber: 2 });
  });

  it('rejects a case with an event', async () => {
    await addTestEvent(dataStore, caseId, { type: 'note' });

    await expect(deleteCase(dataStore, caseId)).rejects.toMatchObject({
      code: 'actionBlocked',
    });
  });
});
