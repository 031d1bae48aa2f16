import {
  addTestEvent,
  confirmTestAgreement,
  createTestCase,
  readCaseDetail,
} from '../../test/builders';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { endCase, renegotiateCase } from './cases';
import { openDataStore } from './openDataStore';

let dataStore;

beforeEach(async () => {
  // It is still 31 March in UTC.
  dataStore = await openDataStore(
    createTestPlatform({ now: '2027-04-01T08:30+09:00' }),
  );
});

async function createAgreedCase(overrides) {
  const { id } = await createTestCase(dataStore, overrides);
  await addTestEvent(dataStore, id);
  await confirmTestAgreement(dataStore, id);
  return id;
}

describe('renegotiateCase', () => {
  it('creates a proposal without events that starts on the local date', async () => {
    const caseId = await createAgreedCase();

    expect(
      await renegotiateCase(dataStore, { caseId, language: 'en' }),
    ).toMatchObject({
      caseNumber: 2,
      status: 'proposal',
      startDate: '2027-04-01',
      eventCount: 0,
      hasAgreement: false,
    });
  });

  it('copies the name, the parties and the price basis only', async () => {
    const caseId = await createAgreedCase({
      name: 'Freight',
      partnerName: '青葉精機',
      personInCharge: '朝倉',
      priceBasis: 'per trip',
      memo: 'Fuel costs rose.',
    });
    await endCase(dataStore, {
      caseId,
      action: 'close',
      values: { reason: 'Applied' },
    });

    expect(
      await renegotiateCase(dataStore, { caseId, language: 'en' }),
    ).toMatchObject({
      name: 'Freight (renegotiation)',
      partnerName: '青葉精機',
      personInCharge: '朝倉',
      priceBasis: 'per trip',
      memo: null,
      terminalReason: null,
    });
  });

  it('replaces an English suffix with the Japanese one', async () => {
    const caseId = await createAgreedCase({ name: '運賃 (renegotiation)' });

    expect(
      await renegotiateCase(dataStore, { caseId, language: 'ja' }),
    ).toMatchObject({ name: '運賃（再交渉）' });
  });

  it('links the new case to the original and its terms', async () => {
    const caseId = await createAgreedCase();

    const { id } = await renegotiateCase(dataStore, { caseId, language: 'en' });

    const { sourceCase } = await readCaseDetail(dataStore, id);
    expect(sourceCase).toMatchObject({
      id: caseId,
      caseNumber: 1,
      agreement: { terms: [{ itemName: 'Bracket lot price' }] },
    });
  });

  it('links the original to each of its renegotiations', async () => {
    const caseId = await createAgreedCase();

    await renegotiateCase(dataStore, { caseId, language: 'en' });
    await renegotiateCase(dataStore, { caseId, language: 'en' });

    const { renegotiations } = await readCaseDetail(dataStore, caseId);
    expect(renegotiations).toMatchObject([
      { caseNumber: 2 },
      { caseNumber: 3 },
    ]);
  });

  it('rejects a case in discussion', async () => {
    const { id: caseId } = await createTestCase(dataStore);

    await expect(
      renegotiateCase(dataStore, { caseId, language: 'en' }),
    ).rejects.toMatchObject({ code: 'actionBlocked' });
  });
});
