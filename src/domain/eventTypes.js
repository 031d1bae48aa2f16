// The first speaker of a type is its default.
const SPEAKERS_BY_TYPE = {
  offer: ['us', 'counterparty'],
  reply: ['counterparty'],
  reOffer: ['us', 'counterparty'],
  internalCheck: ['internal'],
  note: ['internal', 'us', 'counterparty'],
};

const EXCHANGE_TYPES = ['offer', 'reply', 'reOffer'];

/** Every event type except `correction`, which carries one of these. */
export const CONTENT_TYPES = Object.keys(SPEAKERS_BY_TYPE);

export const SIDES = ['us', 'counterparty'];

export const CONTACT_CHANNELS = [
  'meeting',
  'phone',
  'email',
  'webMeeting',
  'letter',
];

export function getValidSpeakers(type) {
  return SPEAKERS_BY_TYPE[type] ?? [];
}

export function getDefaultSpeaker(type) {
  return SPEAKERS_BY_TYPE[type][0];
}

/** Whether events of `type` passed between the two sides. */
export function isExchangeType(type) {
  return EXCHANGE_TYPES.includes(type);
}

export function getContentType(event) {
  return event.correctedType ?? event.type;
}
