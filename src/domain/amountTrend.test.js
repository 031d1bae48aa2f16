import { buildCorrection, buildEvent } from '../../test/domainBuilders';
import {
  buildAmountTrend,
  findPreviousAmount,
  summarizeAmounts,
} from './amountTrend';
import { resolveCorrections } from './timeline';

function listTrendAmounts(events) {
  return buildAmountTrend(resolveCorrections(events)).map(
    point => point.amountYen,
  );
}

describe('buildAmountTrend', () => {
  const offer = buildEvent({ amountYen: 100000 });

  it('takes offers, replies and re-offers only', () => {
    const events = [
      buildEvent({ seq: 1, type: 'offer', amountYen: 135 }),
      buildEvent({ seq: 2, type: 'reply', amountYen: 118 }),
      buildEvent({ seq: 3, type: 'reOffer', amountYen: 130 }),
      buildEvent({ seq: 4, type: 'internalCheck', amountYen: 125 }),
      buildEvent({ seq: 5, type: 'note', amountYen: 124 }),
    ];

    expect(listTrendAmounts(events)).toEqual([135, 118, 130]);
  });

  it('skips a missing amount', () => {
    expect(listTrendAmounts([buildEvent({ amountYen: null })])).toEqual([]);
  });

  it('keeps an amount of 0', () => {
    expect(listTrendAmounts([buildEvent({ amountYen: 0 })])).toEqual([0]);
  });

  it('uses the corrected amount', () => {
    expect(
      listTrendAmounts([
        offer,
        buildCorrection(offer, { seq: 2, amountYen: 120000 }),
      ]),
    ).toEqual([120000]);
  });

  it.each([
    { amountYen: null },
    { isVoid: true },
    { correctedType: 'internalCheck' },
  ])('drops an event corrected to %j', changes => {
    expect(
      listTrendAmounts([offer, buildCorrection(offer, { seq: 2, ...changes })]),
    ).toEqual([]);
  });
});

describe('summarizeAmounts', () => {
  it('gives the latest amount of each side and their absolute difference', () => {
    const trend = [
      { speaker: 'us', amountYen: 118 },
      { speaker: 'counterparty', amountYen: 130 },
      { speaker: 'us', amountYen: 122 },
    ];

    expect(summarizeAmounts(trend)).toEqual({
      latestAmountYen: 122,
      ourAmountYen: 122,
      theirAmountYen: 130,
      differenceYen: 8,
    });
  });

  it('has no difference while one side has no amount', () => {
    expect(summarizeAmounts([{ speaker: 'us', amountYen: 0 }])).toEqual({
      latestAmountYen: 0,
      ourAmountYen: 0,
      theirAmountYen: null,
      differenceYen: null,
    });
  });
});

describe('findPreviousAmount', () => {
  const trend = [
    { seq: 1, occurredAt: 100, speaker: 'us', amountYen: 135 },
    { seq: 2, occurredAt: 200, speaker: 'counterparty', amountYen: 118 },
    { seq: 3, occurredAt: 300, speaker: 'us', amountYen: 130 },
  ];

  it.each([
    ['a new event in the minute of the last one', { occurredAt: 300 }, 130],
    ['a back-dated event', { occurredAt: 250 }, 135],
    ['an event before all others', { occurredAt: 50 }, null],
    ['an event corrected to a later time', { occurredAt: 400, seq: 3 }, 135],
    [
      'an event corrected to the minute of a higher seq',
      { occurredAt: 300, seq: 1 },
      null,
    ],
  ])(
    'finds our previous amount for %s',
    (_description, position, expectedAmountYen) => {
      expect(findPreviousAmount(trend, { speaker: 'us', ...position })).toBe(
        expectedAmountYen,
      );
    },
  );
});
