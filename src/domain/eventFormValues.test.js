import {
  buildCorrection,
  buildEvent,
  createFixedClock,
} from '../../test/domainBuilders';
import {
  buildCorrectionFormValues,
  buildEventFormValues,
  getLikelyNextType,
} from './eventFormValues';
import { resolveCorrections } from './timeline';

describe('getLikelyNextType', () => {
  it.each([
    ['proposal', 'reply', 'counterparty', 'offer'],
    ['negotiating', 'offer', 'us', 'reply'],
    ['negotiating', 'offer', 'counterparty', 'reOffer'],
    ['negotiating', 'reply', 'counterparty', 'reOffer'],
    ['negotiating', 'note', 'us', 'offer'],
  ])(
    'in status %s, follows type %s by %s with %s',
    (status, type, speaker, expectedType) => {
      const entries = resolveCorrections([buildEvent({ type, speaker })]);

      expect(getLikelyNextType(status, entries)).toBe(expectedType);
    },
  );
});

describe('buildEventFormValues', () => {
  const clock = createFixedClock('2027-01-08T09:30:45+09:00');

  it.each([
    ['offer', 'us'],
    ['reply', 'counterparty'],
    ['reOffer', 'us'],
    ['internalCheck', 'internal'],
    ['note', 'internal'],
  ])('gives type %s the default speaker %s', (type, expectedSpeaker) => {
    expect(buildEventFormValues(type, clock).speaker).toBe(expectedSpeaker);
  });

  it('starts at the current minute, in the offset of the device', () => {
    expect(buildEventFormValues('offer', clock).occurredAt).toEqual({
      epochMs: Date.parse('2027-01-08T00:30:00Z'),
      utcOffsetMinutes: 540,
    });
  });
});

describe('buildCorrectionFormValues', () => {
  it('starts from the latest correction, without its reason', () => {
    const offer = buildEvent({ amountYen: 100000 });
    const [entry] = resolveCorrections([
      offer,
      buildCorrection(offer, {
        seq: 2,
        correctedType: 'reOffer',
        amountYen: 120000,
        supersededAttachmentIds: ['file-1'],
      }),
    ]);

    expect(buildCorrectionFormValues(entry)).toMatchObject({
      type: 'reOffer',
      amount: '120,000',
      supersededAttachmentIds: ['file-1'],
      correctsEventId: 'event-1',
      correctionReason: '',
    });
  });

  it.each([
    [null, ''],
    [0, '0'],
  ])('shows the amount %j as %j', (amountYen, expectedText) => {
    const [entry] = resolveCorrections([buildEvent({ amountYen })]);

    expect(buildCorrectionFormValues(entry).amount).toBe(expectedText);
  });
});
