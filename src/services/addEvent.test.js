import {
  addTestCorrection,
  addTestEvent,
  buildTokyoInstant,
  confirmTestAgreement,
  createTestCase,
  readCaseDetail,
} from '../../test/builders';
import { addMixedHistory } from '../../test/mixedHistory';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { buildAmountTrend } from '../domain/amountTrend';
import { listTimelineRows } from '../domain/timeline';
import { listCaseSummaries } from '../storage/summaryRepository';
import { openDataStore } from './openDataStore';

let dataStore;
let caseId;

beforeEach(async () => {
  dataStore = await openDataStore(
    createTestPlatform({ now: '2026-12-20T10:00:30+09:00' }),
  );
  caseId = (await createTestCase(dataStore)).id;
});

async function readEntries() {
  return (await readCaseDetail(dataStore, caseId)).entries;
}

async function readStatus() {
  return (await readCaseDetail(dataStore, caseId)).caseRecord.status;
}

describe('addEvent', () => {
  it('stores the entered time and the recorded time, each with its offset', async () => {
    dataStore.platform.clock.setUtcOffsetMinutes(-480);

    await addTestEvent(dataStore, caseId, {
      occurredAt: buildTokyoInstant('2026-10-07T10:00'),
    });

    const [{ original }] = await readEntries();
    expect(original).toMatchObject({
      occurredAt: Date.parse('2026-10-07T01:00:00Z'),
      utcOffsetMinutes: 540,
      createdAt: Date.parse('2026-12-20T01:00:30Z'),
      createdUtcOffsetMinutes: -480,
    });
  });

  it('stores the largest amount and the longest body exactly', async () => {
    const body = '𠮷'.repeat(10000);

    await addTestEvent(dataStore, caseId, { amount: '999,999,999,999', body });

    const [{ original }] = await readEntries();
    expect(original).toMatchObject({ amountYen: 999999999999, body });
  });

  it('numbers concurrent events from 1 within their case', async () => {
    const otherCase = await createTestCase(dataStore);

    await Promise.all(
      [caseId, otherCase.id, caseId].map(id => addTestEvent(dataStore, id)),
    );

    expect((await readEntries()).map(entry => entry.original.seq)).toEqual([
      1, 2,
    ]);
  });

  it('rejects invalid values', async () => {
    await expect(
      addTestEvent(dataStore, caseId, { body: '' }),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('rejects a terminal case', async () => {
    await addTestEvent(dataStore, caseId);
    await confirmTestAgreement(dataStore, caseId);

    await expect(
      addTestEvent(dataStore, caseId, { type: 'note' }),
    ).rejects.toMatchObject({ code: 'actionBlocked' });
  });

  it('keeps the original beside its correction', async () => {
    const eventId = await addTestEvent(dataStore, caseId, {
      amount: '100,000',
    });

    await addTestCorrection(dataStore, caseId, eventId, { amount: '120,000' });

    expect(await readEntries()).toMatchObject([
      {
        original: { id: eventId, amountYen: 100000 },
        effective: { correctsEventId: eventId, amountYen: 120000 },
      },
    ]);
  });

  it('keeps a void event in the timeline', async () => {
    const eventId = await addTestEvent(dataStore, caseId);

    await addTestCorrection(dataStore, caseId, eventId, { isVoid: true });

    expect(await readEntries()).toMatchObject([
      { original: { id: eventId, isVoid: false }, isVoid: true },
    ]);
  });
});

describe('the status after addEvent', () => {
  it.each(['us', 'counterparty'])(
    'is negotiating after an offer by %s',
    async speaker => {
      await addTestEvent(dataStore, caseId, { type: 'offer', speaker });

      expect(await readStatus()).toBe('negotiating');
    },
  );

  it('is negotiating after a reply is corrected to an offer', async () => {
    const eventId = await addTestEvent(dataStore, caseId, { type: 'reply' });

    await addTestCorrection(dataStore, caseId, eventId, { type: 'offer' });

    expect(await readStatus()).toBe('negotiating');
  });

  it('stays negotiating after a reply that accepts the offered amount', async () => {
    await addTestEvent(dataStore, caseId, { amount: '135' });

    await addTestEvent(dataStore, caseId, {
      type: 'reply',
      amount: '135',
      body: '135円で合意します。Agreed.',
    });

    expect(await readStatus()).toBe('negotiating');
  });
});

describe('a negotiation with a twice-corrected reply and a back-dated reply', () => {
  beforeEach(() => addMixedHistory(dataStore, caseId));

  it('lists events in time order, with corrections under their original', async () => {
    const rows = listTimelineRows(await readEntries());

    expect(rows.map(row => row.event.seq)).toEqual([1, 2, 8, 3, 4, 5, 6, 7]);
  });

  it('has a trend of the effective exchanged amounts', async () => {
    const trend = buildAmountTrend(await readEntries());

    expect(trend.map(point => point.amountYen)).toEqual([135, 118, 122, 130]);
  });

  it('is listed with the amount of the re-offer and the date of the last internal check', async () => {
    expect(
      await listCaseSummaries(dataStore.database, { tab: 'inDiscussion' }),
    ).toMatchObject([
      {
        latestAmountYen: 130,
        lastEventAt: Date.parse('2026-12-15T10:00+09:00'),
      },
    ]);
  });
});
