import {
  addTestEvent,
  buildTerm,
  confirmTestAgreement,
  createTestCase,
  readCaseDetail,
} from '../../test/builders';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { renegotiateCase } from './cases';
import { openDataStore } from './openDataStore';

let dataStore;
let caseId;

beforeEach(async () => {
  dataStore = await openDataStore(
    createTestPlatform({ now: '2027-01-08T09:30+09:00' }),
  );
  caseId = (await createTestCase(dataStore)).id;
  await addTestEvent(dataStore, caseId);
});

describe('confirmAgreement', () => {
  it('sets the status to agreed', async () => {
    expect(await confirmTestAgreement(dataStore, caseId)).toMatchObject({
      status: 'agreed',
      hasAgreement: true,
    });
  });

  it('stores the snapshot with its terms in form order', async () => {
    await confirmTestAgreement(dataStore, caseId, {
      terms: [
        {
          itemName: 'Unit price',
          before: '120円',
          after: '128円',
          amount: '128',
        },
        { itemName: 'Payment', before: '', after: '翌月末', amount: '' },
      ],
      agreedOn: '2027-01-07',
      effectiveOn: '2027-04-01',
      ourConfirmer: '朝倉',
      theirConfirmer: '桐島',
    });

    const { agreement } = await readCaseDetail(dataStore, caseId);
    expect(agreement).toMatchObject({
      terms: [
        {
          order: 1,
          itemName: 'Unit price',
          before: '120円',
          after: '128円',
          amountYen: 128,
        },
        {
          order: 2,
          itemName: 'Payment',
          before: '',
          after: '翌月末',
          amountYen: null,
        },
      ],
      agreedOn: '2027-01-07',
      effectiveOn: '2027-04-01',
      ourConfirmer: '朝倉',
      theirConfirmer: '桐島',
      confirmedAt: Date.parse('2027-01-08T00:30Z'),
      utcOffsetMinutes: 540,
    });
  });

  it('rejects invalid values', async () => {
    await expect(
      confirmTestAgreement(dataStore, caseId, { terms: [] }),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('rejects a proposal', async () => {
    const proposal = await createTestCase(dataStore);

    await expect(
      confirmTestAgreement(dataStore, proposal.id),
    ).rejects.toMatchObject({ code: 'actionBlocked' });
  });

  it('commits only the first of two concurrent confirmations', async () => {
    const results = await Promise.allSettled([
      confirmTestAgreement(dataStore, caseId),
      confirmTestAgreement(dataStore, caseId),
    ]);

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'actionBlocked' } },
    ]);
  });

  it('leaves the original terms unchanged when a renegotiation is agreed', async () => {
    await confirmTestAgreement(dataStore, caseId, {
      terms: [buildTerm({ amount: '128' })],
    });
    const renegotiation = await renegotiateCase(dataStore, {
      caseId,
      language: 'en',
    });
    await addTestEvent(dataStore, renegotiation.id);

    await confirmTestAgreement(dataStore, renegotiation.id, {
      terms: [buildTerm({ amount: '140' })],
    });

    const { agreement } = await readCaseDetail(dataStore, caseId);
    expect(agreement.terms).toMatchObject([{ amountYen: 128 }]);
  });
});
