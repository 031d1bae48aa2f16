import {
  addTestCorrection,
  addTestEvent,
  buildTokyoInstant,
  createTestCase,
} from '../../test/builders';
import { importTestFile } from '../../test/importTestFile';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { openDataStore } from '../services/openDataStore';
import { searchEvents } from './eventSearchRepository';

let dataStore;
let caseId;
let eventId;
let attachment;

beforeEach(async () => {
  const platform = createTestPlatform({ now: '2027-01-08T09:30+09:00' });
  dataStore = await openDataStore(platform);
  caseId = (
    await createTestCase(dataStore, {
      name: 'Freight',
      partnerName: '青葉精機',
    })
  ).id;
  attachment = await importTestFile(dataStore, { name: '原価計算.xlsx' });
  eventId = await addTestEvent(dataStore, caseId, {
    body: '鋼材が5%上昇。ＳＵＳ３０４',
    occurredAt: buildTokyoInstant('2026-10-07T10:00'),
    attachments: [attachment],
  });
});

async function findEventIds(searchText, cursor) {
  const rows = await searchEvents(dataStore.database, { searchText, cursor });
  return rows.map(row => row.eventId);
}

describe('searchEvents', () => {
  it.each(['鋼', '鋼材', 'sus304', '5%', '原価', '鋼材 原価'])(
    'finds the event by %j',
    async searchText => {
      expect(await findEventIds(searchText)).toEqual([eventId]);
    },
  );

  it.each([
    ['blank text', '\u3000'],
    ['the name of the partner', '青葉'],
    ['one absent term of two', '鋼材 運賃'],
    ['a term that spans the body and a file name', '304原価'],
    ['a LIKE wildcard', '鋼_'],
  ])('finds nothing for %s', async (_description, searchText) => {
    expect(await findEventIds(searchText)).toEqual([]);
  });

  it('returns the effective values under the id of the original', async () => {
    await addTestCorrection(dataStore, caseId, eventId, {
      type: 'reply',
      speaker: 'counterparty',
      body: '鋼材は据え置き',
      occurredAt: buildTokyoInstant('2026-10-21T10:00'),
    });

    expect(
      await searchEvents(dataStore.database, { searchText: '鋼材' }),
    ).toMatchObject([
      {
        eventId,
        caseId,
        caseNumber: 1,
        caseName: 'Freight',
        partnerName: '青葉精機',
        type: 'reply',
        speaker: 'counterparty',
        occurredAt: Date.parse('2026-10-21T01:00Z'),
        utcOffsetMinutes: 540,
        texts: ['鋼材は据え置き', '原価計算.xlsx'],
      },
    ]);
  });

  it('skips a body that a correction replaced', async () => {
    await addTestCorrection(dataStore, caseId, eventId, { body: '運賃が上昇' });

    expect(await findEventIds('鋼材')).toEqual([]);
  });

  it('skips the name of a superseded attachment', async () => {
    await addTestCorrection(dataStore, caseId, eventId, {
      supersededAttachmentIds: [attachment.id],
    });

    expect(await findEventIds('原価')).toEqual([]);
  });

  it('skips a void event', async () => {
    await addTestCorrection(dataStore, caseId, eventId, { isVoid: true });

    expect(await findEventIds('鋼材')).toEqual([]);
  });

  it('finds an event again after its void is undone', async () => {
    await addTestCorrection(dataStore, caseId, eventId, { isVoid: true });
    await addTestCorrection(dataStore, caseId, eventId, { isVoid: false });

    expect(await findEventIds('鋼材')).toEqual([eventId]);
  });

  it('continues, latest first, after a page of 50 that ends among equal times', async () => {
    const laterEventIds = await Promise.all(
      Array.from({ length: 52 }, () =>
        addTestEvent(dataStore, caseId, { body: '鋼材' }),
      ),
    );

    const firstPage = await searchEvents(dataStore.database, {
      searchText: '鋼材',
    });

    expect(firstPage).toHaveLength(50);
    expect(await findEventIds('鋼材', firstPage.at(-1))).toEqual([
      laterEventIds[1],
      laterEventIds[0],
      eventId,
    ]);
  });
});
