import * as v from 'valibot';
import {
  buildCorrection,
  buildEvent,
  createFixedClock,
  getErrorCodes,
  parseTokyoTime,
} from '../../test/domainBuilders';
import { buildCorrectionFormValues } from './eventFormValues';
import { createEventSchema } from './eventSchema';
import { resolveCorrections } from './timeline';

const OFFER = buildEvent({ amountYen: 100000 });
const VOIDED_OFFER_EVENTS = [
  OFFER,
  buildCorrection(OFFER, { seq: 2, isVoid: true }),
];

function buildForm(overrides, events = [OFFER]) {
  const entries = resolveCorrections(events, [
    { id: 'file-1', eventId: 'event-1' },
  ]);
  return {
    schema: createEventSchema({ clock: createFixedClock(), entries }),
    values: {
      ...buildCorrectionFormValues(entries[0]),
      correctionReason: 'Mistyped',
      ...overrides,
    },
  };
}

function parseCorrection(overrides, events) {
  const { schema, values } = buildForm(overrides, events);
  return v.parse(schema, values).event;
}

function validateCorrection(overrides, events) {
  const { schema, values } = buildForm(overrides, events);
  return getErrorCodes(schema, values);
}

describe('createEventSchema for a correction', () => {
  it('outputs all values, the unchanged ones included', () => {
    expect(parseCorrection({ amount: '120,000' })).toEqual({
      type: 'correction',
      correctedType: 'offer',
      correctsEventId: 'event-1',
      correctionReason: 'Mistyped',
      speaker: 'us',
      occurredAt: Date.parse('2026-10-07T01:00Z'),
      utcOffsetMinutes: 540,
      amountYen: 120000,
      body: 'Asked for a new lot price.',
      contactChannel: null,
      attendees: null,
      isVoid: false,
      supersededAttachmentIds: [],
    });
  });

  it('names the original when the target is a correction', () => {
    const events = [OFFER, buildCorrection(OFFER, { seq: 2, amountYen: 121 })];

    const correction = parseCorrection(
      { correctsEventId: 'event-2', amount: '122' },
      events,
    );

    expect(correction.correctsEventId).toBe('event-1');
  });

  it.each([null, 'event-of-another-case'])(
    'rejects the target %j',
    correctsEventId => {
      expect(validateCorrection({ correctsEventId, amount: '1' })).toEqual({
        correctsEventId: 'correctionTargetRequired',
      });
    },
  );

  it.each([
    [0, { correctionReason: 'correctionReasonRequired' }],
    [2000, {}],
    [2001, { correctionReason: 'tooLong' }],
  ])(
    'gives a reason of %i code points the errors %j',
    (length, expectedErrors) => {
      expect(
        validateCorrection({
          correctionReason: '𠮷'.repeat(length),
          amount: '1',
        }),
      ).toEqual(expectedErrors);
    },
  );

  it('applies the speaker rule of the corrected type', () => {
    expect(validateCorrection({ type: 'reply', speaker: 'us' })).toEqual({
      speaker: 'choiceRequired',
    });
  });

  it('applies the body rule of the corrected type', () => {
    const events = [buildEvent({ type: 'note', body: '' })];

    expect(validateCorrection({ type: 'offer' }, events)).toEqual({
      body: 'offerBodyRequired',
    });
  });

  it.each([
    ['nothing', {}],
    ['only the notation of the amount', { amount: '10万円' }],
    ['only trailing whitespace', { body: 'Asked for a new lot price.\n' }],
  ])('rejects a correction that changes %s', (_description, overrides) => {
    expect(validateCorrection(overrides)).toEqual({
      correctsEventId: 'correctionUnchanged',
    });
  });

  it.each([
    ['type', 'reOffer'],
    ['speaker', 'counterparty'],
    [
      'occurredAt',
      { epochMs: parseTokyoTime('2026-10-07T10:01'), utcOffsetMinutes: 540 },
    ],
    ['amount', ''],
    ['body', 'Asked again.'],
    ['contactChannel', 'email'],
    ['attendees', '桐島'],
    ['attachments', [{ errorCode: null }]],
    ['supersededAttachmentIds', ['file-1']],
  ])('accepts a change of %s alone', (field, value) => {
    expect(validateCorrection({ [field]: value })).toEqual({});
  });

  it('accepts a return to the values of the original', () => {
    const events = [OFFER, buildCorrection(OFFER, { seq: 2, amountYen: 121 })];

    expect(validateCorrection({ amount: '100,000' }, events)).toEqual({});
  });

  it('rejects superseding an attachment of another event', () => {
    expect(validateCorrection({ supersededAttachmentIds: ['file-2'] })).toEqual(
      { 'supersededAttachmentIds.0': 'choiceRequired' },
    );
  });
});

describe('createEventSchema for a void', () => {
  it('keeps the effective content, whatever the hidden inputs hold', () => {
    expect(
      parseCorrection({
        isVoid: true,
        type: 'note',
        amount: '12.50',
        body: '',
        attendees: '桐島',
      }),
    ).toMatchObject({
      isVoid: true,
      correctedType: 'offer',
      amountYen: 100000,
      body: 'Asked for a new lot price.',
      attendees: null,
    });
  });

  it('requires a reason', () => {
    expect(validateCorrection({ isVoid: true, correctionReason: '' })).toEqual({
      correctionReason: 'correctionReasonRequired',
    });
  });

  it('accepts an event that was saved while the device clock was a year ahead', () => {
    const events = [
      buildEvent({ occurredAt: parseTokyoTime('2028-01-08T09:30') }),
    ];

    expect(validateCorrection({ isVoid: true }, events)).toEqual({});
  });

  it('rejects voiding a void event', () => {
    expect(validateCorrection({ isVoid: true }, VOIDED_OFFER_EVENTS)).toEqual({
      correctsEventId: 'correctionUnchanged',
    });
  });

  it('lets a later correction undo the void', () => {
    expect(
      parseCorrection({ isVoid: false }, VOIDED_OFFER_EVENTS),
    ).toMatchObject({ isVoid: false, amountYen: 100000 });
  });
});
