import { buildCorrection, buildEvent } from '../../test/domainBuilders';
import { findReplacedEvent, listChangedFields } from './corrections';
import { resolveCorrections } from './timeline';

const OFFER = buildEvent({ amountYen: 0 });

describe('listChangedFields', () => {
  it('lists only the fields that differ', () => {
    const correction = buildCorrection(OFFER, {
      seq: 2,
      correctedType: 'reOffer',
      amountYen: null,
    });

    expect(listChangedFields(OFFER, correction)).toEqual(['type', 'amountYen']);
  });

  it('ignores the order of superseded attachments', () => {
    const previous = buildCorrection(OFFER, {
      seq: 2,
      supersededAttachmentIds: ['file-1', 'file-2'],
    });
    const correction = buildCorrection(OFFER, {
      seq: 3,
      supersededAttachmentIds: ['file-2', 'file-1'],
    });

    expect(listChangedFields(previous, correction)).toEqual([]);
  });
});

describe('findReplacedEvent', () => {
  it('is the preceding event of the chain', () => {
    const corrections = [4, 7, 9].map(seq => buildCorrection(OFFER, { seq }));
    const [entry] = resolveCorrections([OFFER, ...corrections]);

    expect(
      corrections.map(correction => findReplacedEvent(entry, correction).seq),
    ).toEqual([1, 4, 7]);
  });
});
