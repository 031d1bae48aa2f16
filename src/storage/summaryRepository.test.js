import {
  addTestEvent,
  buildTokyoInstant,
  confirmTestAgreement,
  createTestCase,
} from '../../test/builders';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { buildCaseFormValues } from '../domain/caseForm';
import { deleteCase, editCase, endCase } from '../services/cases';
import { openDataStore } from '../services/openDataStore';
import {
  countCasesByTab,
  listCaseSummaries,
  listPartnerSuggestions,
} from './summaryRepository';

let dataStore;

beforeEach(async () => {
  dataStore = await openDataStore(
    createTestPlatform({ now: '2027-01-08T09:30+09:00' }),
  );
});

function listPage(options) {
  return listCaseSummaries(dataStore.database, {
    tab: 'inDiscussion',
    ...options,
  });
}

async function listCaseNumbers(options) {
  return (await listPage(options)).map(row => row.caseNumber);
}

async function createCaseWithOffer(eventOverrides, caseOverrides) {
  const { id } = await createTestCase(dataStore, caseOverrides);
  await addTestEvent(dataStore, id, eventOverrides);
  return id;
}

async function createCasesForPartners(partnerNames) {
  for (const partnerName of partnerNames) {
    await createTestCase(dataStore, { name: 'Lot price', partnerName });
  }
}

describe('listCaseSummaries', () => {
  it('returns what a list row shows', async () => {
    const caseId = await createCaseWithOffer(
      { amount: '135', occurredAt: buildTokyoInstant('2026-10-07T10:00') },
      { name: 'Freight', partnerName: '青葉精機', priceBasis: 'per trip' },
    );
    await confirmTestAgreement(dataStore, caseId);
    await endCase(dataStore, {
      caseId,
      action: 'close',
      values: { reason: '' },
    });

    expect(await listPage({ tab: 'closed' })).toEqual([
      {
        caseId,
        caseNumber: 1,
        name: 'Freight',
        partnerName: '青葉精機',
        priceBasis: 'per trip',
        status: 'closed',
        hasAgreement: 1,
        lastActivityAt: Date.parse('2026-10-07T01:00Z'),
        lastEventAt: Date.parse('2026-10-07T01:00Z'),
        lastEventUtcOffsetMinutes: 540,
        lastSpeaker: 'us',
        latestAmountYen: 135,
      },
    ]);
  });

  it('puts the latest activity first', async () => {
    for (const date of ['2026-11-01', '2026-12-01', '2026-10-01']) {
      await createCaseWithOffer({
        occurredAt: buildTokyoInstant(`${date}T10:00`),
      });
    }

    expect(await listCaseNumbers()).toEqual([2, 1, 3]);
  });

  it('continues after a page of 50 that ends among equal times', async () => {
    await createCasesForPartners(Array(53).fill('青葉精機'));
    await createCaseWithOffer({
      occurredAt: buildTokyoInstant('2026-10-01T10:00'),
    });

    const firstPage = await listPage();

    expect(firstPage).toHaveLength(50);
    expect(await listCaseNumbers({ cursor: firstPage.at(-1) })).toEqual([
      3, 2, 1, 54,
    ]);
  });

  it.each([
    ['us', [1]],
    ['counterparty', [2]],
    [null, [3, 2, 1]],
  ])('filters by the last speaker %s', async (lastSpeaker, expectedNumbers) => {
    await createCaseWithOffer({ speaker: 'us' });
    await createCaseWithOffer({ speaker: 'counterparty' });
    await createTestCase(dataStore);

    expect(await listCaseNumbers({ lastSpeaker })).toEqual(expectedNumbers);
  });
});

describe('listCaseSummaries with searchText', () => {
  let firstCase;

  beforeEach(async () => {
    firstCase = await createTestCase(dataStore, {
      name: 'Bracket',
      partnerName: 'Kitahama Motors',
      personInCharge: 'Asakura',
      memo: 'Urgent',
    });
    await createTestCase(dataStore, {
      name: '運賃5%改定',
      partnerName: 'ＡＢＣ　アオバ運輸',
    });
    await createTestCase(dataStore, {
      name: 'Bracket BK_7',
      partnerName: '髙﨑製作所',
    });
  });

  it.each([
    ['HAMA', [1]],
    ['bracket', [3, 1]],
    ['motors bracket', [1]],
    ['abcあおば', [2]],
    ['株式会社高崎', [3]],
    ['運', [2]],
    ['%', [2]],
    ['_', [3]],
    ['#2', [2]],
    ['\u3000', [3, 2, 1]],
  ])('finds %j in the cases %j', async (searchText, expectedNumbers) => {
    expect(await listCaseNumbers({ searchText })).toEqual(expectedNumbers);
  });

  it.each([
    ['a term that spans two fields', 'bracketkitahama'],
    ['terms from two cases', 'motors 運輸'],
    ['the person in charge', 'asakura'],
    ['the memo', 'urgent'],
    ['an unused case number', '#14'],
    ['SQL syntax', "'OR(1=1)--"],
  ])('finds nothing for %s', async (_description, searchText) => {
    expect(await listCaseNumbers({ searchText })).toEqual([]);
  });

  it('finds a case number only in its own tab', async () => {
    expect(await listCaseNumbers({ tab: 'agreed', searchText: '#2' })).toEqual(
      [],
    );
  });

  it.each([
    ['minato', [1]],
    ['kitahama', []],
  ])(
    'finds %j in the cases %j after the partner is renamed',
    async (searchText, expectedNumbers) => {
      const values = buildCaseFormValues({
        ...firstCase,
        partnerName: 'Minato Steel',
      });

      await editCase(dataStore, { caseId: firstCase.id, values });

      expect(await listCaseNumbers({ searchText })).toEqual(expectedNumbers);
    },
  );
});

describe('countCasesByTab', () => {
  it.each([
    ['', { inDiscussion: 2, agreed: 1, closed: 1 }],
    ['青葉', { inDiscussion: 1, agreed: 1, closed: 0 }],
    ['#4', { inDiscussion: 0, agreed: 0, closed: 1 }],
  ])(
    'counts the matches of %j in each tab',
    async (searchText, expectedCounts) => {
      await createCasesForPartners(['青葉精機', '北浜運輸']);
      await confirmTestAgreement(
        dataStore,
        await createCaseWithOffer({}, { partnerName: '青葉精機' }),
      );
      await endCase(dataStore, {
        caseId: await createCaseWithOffer(),
        action: 'cancel',
        values: { reason: '' },
      });

      expect(await countCasesByTab(dataStore.database, searchText)).toEqual(
        expectedCounts,
      );
    },
  );

  it('stops counting a deleted case', async () => {
    await createTestCase(dataStore);
    await deleteCase(dataStore, (await createTestCase(dataStore)).id);

    expect((await countCasesByTab(dataStore.database)).inDiscussion).toBe(1);
  });
});

describe('listPartnerSuggestions', () => {
  beforeEach(() =>
    createCasesForPartners([
      'アオバ精機',
      'アオバ運輸',
      '北浜運輸',
      '髙﨑製作所',
      'アオバ精機',
      'アオバ精機',
    ]),
  );

  it('gives the three most recently used partners for empty text', async () => {
    expect(await listPartnerSuggestions(dataStore.database, '')).toEqual([
      'アオバ精機',
      '髙﨑製作所',
      '北浜運輸',
    ]);
  });

  it('gives each matching partner once', async () => {
    expect(await listPartnerSuggestions(dataStore.database, 'あおば')).toEqual([
      'アオバ精機',
      'アオバ運輸',
    ]);
  });

  it('does not match case names', async () => {
    expect(await listPartnerSuggestions(dataStore.database, 'price')).toEqual(
      [],
    );
  });
});
