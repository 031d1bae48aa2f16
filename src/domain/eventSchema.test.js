import * as v from 'valibot';
import {
  createFixedClock,
  getErrorCodes,
  parseTokyoTime,
} from '../../test/domainBuilders';
import { buildEventFormValues } from './eventFormValues';
import { createEventSchema } from './eventSchema';

const clock = createFixedClock('2027-01-08T09:30:00+09:00');
const schema = createEventSchema({ clock, entries: [] });

function buildValues({ type = 'offer', ...overrides }) {
  return {
    ...buildEventFormValues(type, clock),
    body: '単価改定のお願い',
    ...overrides,
  };
}

function validateEvent(overrides) {
  return getErrorCodes(schema, buildValues(overrides));
}

function buildOccurredAt(wallClock) {
  return { epochMs: parseTokyoTime(wallClock), utcOffsetMinutes: 540 };
}

describe('createEventSchema for an original event', () => {
  it('converts form values to an event', () => {
    const values = buildValues({
      occurredAt: buildOccurredAt('2026-10-07T10:15'),
      amount: '４８５００',
      contactChannel: 'phone',
    });

    expect(v.parse(schema, values).event).toEqual({
      type: 'offer',
      speaker: 'us',
      occurredAt: Date.parse('2026-10-07T01:15:00Z'),
      utcOffsetMinutes: 540,
      amountYen: 48500,
      body: '単価改定のお願い',
      contactChannel: 'phone',
      attendees: null,
      correctsEventId: null,
      correctedType: null,
      correctionReason: null,
      isVoid: false,
      supersededAttachmentIds: [],
    });
  });

  it('truncates occurredAt to the minute', () => {
    const values = buildValues({
      occurredAt: buildOccurredAt('2026-10-07T10:15:59'),
    });

    expect(v.parse(schema, values).event.occurredAt).toBe(
      Date.parse('2026-10-07T01:15:00Z'),
    );
  });

  it('ignores correction values left in the form', () => {
    const values = buildValues({
      correctsEventId: 'event-1',
      correctionReason: 'Mistyped',
      isVoid: true,
    });

    expect(v.parse(schema, values).event).toMatchObject({
      correctsEventId: null,
      correctionReason: null,
      isVoid: false,
    });
  });

  it.each([
    ['offer', ['us', 'counterparty']],
    ['reply', ['counterparty']],
    ['reOffer', ['us', 'counterparty']],
    ['internalCheck', ['internal']],
    ['note', ['us', 'counterparty', 'internal']],
  ])('accepts type %s only from %j', (type, expectedSpeakers) => {
    const acceptedSpeakers = ['us', 'counterparty', 'internal'].filter(
      speaker => v.is(schema, buildValues({ type, speaker })),
    );

    expect(acceptedSpeakers).toEqual(expectedSpeakers);
  });

  it('rejects an offer whose body is only whitespace', () => {
    expect(validateEvent({ body: '\u3000\n' })).toEqual({
      body: 'offerBodyRequired',
    });
  });

  it.each(['reply', 'reOffer', 'internalCheck', 'note'])(
    'accepts type %s without a body',
    type => {
      expect(validateEvent({ type, body: '' })).toEqual({});
    },
  );

  it.each([
    ['body', 10000, {}],
    ['body', 10001, { body: 'tooLong' }],
    ['attendees', 2000, {}],
    ['attendees', 2001, { attendees: 'tooLong' }],
  ])(
    'gives %s of %i code points the errors %j',
    (field, length, expectedErrors) => {
      expect(validateEvent({ [field]: '𠮷'.repeat(length) })).toEqual(
        expectedErrors,
      );
    },
  );

  it('requires a time', () => {
    expect(validateEvent({ occurredAt: null })).toEqual({
      occurredAt: 'dateRequired',
    });
  });

  it('accepts a time exactly 24 hours ahead', () => {
    expect(
      validateEvent({ occurredAt: buildOccurredAt('2027-01-09T09:30') }),
    ).toEqual({});
  });

  it('rejects a time 24 hours and a minute ahead', () => {
    expect(
      validateEvent({ occurredAt: buildOccurredAt('2027-01-09T09:31') }),
    ).toEqual({ occurredAt: 'tooFarInFuture' });
  });

  it.each([
    ['', null],
    ['0', 0],
  ])('outputs the amount %j as %j', (amount, expectedAmountYen) => {
    expect(v.parse(schema, buildValues({ amount })).event.amountYen).toBe(
      expectedAmountYen,
    );
  });

  it('reports the cause of an invalid amount', () => {
    expect(validateEvent({ amount: '1,000,000,000,000' })).toEqual({
      amount: 'amountTooLarge',
    });
  });

  it.each([
    [20, {}],
    [21, { attachments: 'tooManyAttachments' }],
  ])(
    'gives %i attachments the errors %j',
    (attachmentCount, expectedErrors) => {
      const attachments = Array(attachmentCount).fill({ errorCode: null });

      expect(validateEvent({ attachments })).toEqual(expectedErrors);
    },
  );

  it('rejects an attachment whose copy failed', () => {
    const attachments = [{ errorCode: null }, { errorCode: 'copyFailed' }];

    expect(validateEvent({ attachments })).toEqual({
      attachments: 'attachmentNotCopied',
    });
  });

  it('reports all invalid fields at once', () => {
    expect(
      validateEvent({ speaker: 'internal', amount: '12.50', body: '' }),
    ).toEqual({
      speaker: 'choiceRequired',
      amount: 'amountFraction',
      body: 'offerBodyRequired',
    });
  });
});
