import {
  buildCorrection,
  buildEvent,
  parseTokyoTime,
} from '../../test/domainBuilders';
import { findEntry, findLastSpeaker, resolveCorrections } from './timeline';

const OFFER = buildEvent({
  seq: 1,
  occurredAt: parseTokyoTime('2026-10-07T10:00'),
});
const REPLY = buildEvent({
  seq: 2,
  type: 'reply',
  speaker: 'counterparty',
  occurredAt: parseTokyoTime('2026-10-21T10:00'),
});
const EARLIER_TIME = parseTokyoTime('2026-10-01T10:00');

function listOriginalSeqs(events) {
  return resolveCorrections(events).map(entry => entry.original.seq);
}

describe('resolveCorrections', () => {
  it('sorts a back-dated event into position', () => {
    expect(
      listOriginalSeqs([
        OFFER,
        REPLY,
        buildEvent({ seq: 3, occurredAt: EARLIER_TIME }),
      ]),
    ).toEqual([3, 1, 2]);
  });

  it('moves an event whose date was corrected', () => {
    const correction = buildCorrection(REPLY, {
      seq: 3,
      occurredAt: EARLIER_TIME,
    });

    expect(listOriginalSeqs([OFFER, REPLY, correction])).toEqual([2, 1]);
  });

  it('orders events of one minute by the seq of the original', () => {
    const events = [
      OFFER,
      { ...REPLY, occurredAt: OFFER.occurredAt },
      buildCorrection(OFFER, { seq: 3, amountYen: 135 }),
    ];

    expect(listOriginalSeqs(events)).toEqual([1, 2]);
  });

  it('makes the highest seq effective, whatever its date', () => {
    const firstCorrection = buildCorrection(OFFER, { seq: 2, amountYen: 121 });
    const secondCorrection = buildCorrection(OFFER, {
      seq: 3,
      correctedType: 'reOffer',
      occurredAt: EARLIER_TIME,
    });

    expect(
      resolveCorrections([OFFER, firstCorrection, secondCorrection]),
    ).toEqual([
      {
        original: OFFER,
        corrections: [firstCorrection, secondCorrection],
        effective: secondCorrection,
        type: 'reOffer',
        isVoid: false,
        attachments: [],
      },
    ]);
  });

  it('keeps a superseded attachment beside its replacement', () => {
    const [entry] = resolveCorrections(
      [
        OFFER,
        buildCorrection(OFFER, { seq: 2, supersededAttachmentIds: ['file-1'] }),
      ],
      [
        { id: 'file-1', eventId: 'event-1' },
        { id: 'file-2', eventId: 'event-2' },
      ],
    );

    expect(entry.attachments).toMatchObject([
      { id: 'file-1', isSuperseded: true },
      { id: 'file-2', isSuperseded: false },
    ]);
  });
});

describe('findEntry', () => {
  it.each(['event-2', 'event-3'])('finds the entry that holds %s', eventId => {
    const entries = resolveCorrections([
      OFFER,
      REPLY,
      buildCorrection(REPLY, { seq: 3 }),
    ]);

    expect(findEntry(entries, eventId).original).toBe(REPLY);
  });
});

describe('findLastSpeaker', () => {
  it.each([
    ['the reply', [OFFER, REPLY], 'counterparty'],
    [
      'a back-dated reply',
      [OFFER, { ...REPLY, occurredAt: EARLIER_TIME }],
      'us',
    ],
    [
      'a note about the counterparty',
      [OFFER, { ...REPLY, type: 'note' }],
      'us',
    ],
    [
      'an internal check',
      [OFFER, { ...REPLY, type: 'internalCheck', speaker: 'internal' }],
      'us',
    ],
    [
      'a void reply',
      [OFFER, REPLY, buildCorrection(REPLY, { seq: 3, isVoid: true })],
      'us',
    ],
  ])(
    'names the last side after our offer and %s',
    (_description, events, expectedSpeaker) => {
      expect(findLastSpeaker(resolveCorrections(events))).toBe(expectedSpeaker);
    },
  );

  it('is null without an exchange', () => {
    expect(findLastSpeaker([])).toBeNull();
  });
});
