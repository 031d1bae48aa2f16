import { buildCorrection, buildEvent } from '../../test/domainBuilders';
import { buildCaseSummary } from './caseSummary';
import { resolveCorrections } from './timeline';

const CASE_RECORD = {
  name: 'Lot price',
  partnerName: '青葉精機',
  status: 'negotiating',
  createdAt: 500,
};
const OFFER = buildEvent({ occurredAt: 100, amountYen: 135 });
const REPLY = buildEvent({
  seq: 2,
  type: 'reply',
  speaker: 'counterparty',
  occurredAt: 200,
  utcOffsetMinutes: -480,
});

function summarizeEvents(events) {
  return buildCaseSummary(CASE_RECORD, resolveCorrections(events));
}

describe('buildCaseSummary', () => {
  it('sorts a case without events by its creation time', () => {
    expect(summarizeEvents([])).toMatchObject({
      lastActivityAt: 500,
      lastEventAt: null,
      latestAmountYen: null,
    });
  });

  it('takes the time and the offset of the last event', () => {
    expect(summarizeEvents([OFFER, REPLY])).toMatchObject({
      lastActivityAt: 200,
      lastEventAt: 200,
      lastEventUtcOffsetMinutes: -480,
    });
  });

  it('keeps the latest amount after a reply without one', () => {
    expect(summarizeEvents([OFFER, REPLY]).latestAmountYen).toBe(135);
  });

  it('takes no date from a void event', () => {
    const events = [
      OFFER,
      REPLY,
      buildCorrection(REPLY, { seq: 3, isVoid: true }),
    ];

    expect(summarizeEvents(events).lastEventAt).toBe(100);
  });
});
