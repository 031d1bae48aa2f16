import { getSpeakerForType } from './getSpeakerForType';

const THEIR_OFFER = { type: 'offer', speaker: 'counterparty' };
const REPLY = { type: 'reply', speaker: 'counterparty' };

it('replaces a speaker that was only the default of the old type', () => {
  expect(getSpeakerForType('reOffer', REPLY)).toBe('us');
});

it('keeps a side that the user chose', () => {
  expect(getSpeakerForType('reOffer', THEIR_OFFER)).toBe('counterparty');
});

it('keeps the side of a corrected event', () => {
  expect(getSpeakerForType('offer', { ...REPLY, isCorrection: true })).toBe(
    'counterparty',
  );
});

it('makes a note internal', () => {
  expect(getSpeakerForType('note', THEIR_OFFER)).toBe('internal');
});
