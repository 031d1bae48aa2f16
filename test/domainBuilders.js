import * as v from 'valibot';

// These build plain values for the pure rules. Nothing here uses a database.

export function parseTokyoTime(wallClock) {
  return Date.parse(`${wallClock}+09:00`);
}

export function createFixedClock(
  now = '2027-01-08T09:30:00+09:00',
  utcOffsetMinutes = 540,
) {
  return {
    getCurrentTime: () => Date.parse(now),
    getUtcOffsetMinutes: () => utcOffsetMinutes,
  };
}

/** Daylight saving time runs from 14 March to 7 November 2027. */
export function createLosAngelesClock(now = '2027-01-08T09:30:00-08:00') {
  const isDaylightTime = epochMs =>
    epochMs >= Date.parse('2027-03-14T02:00-08:00') &&
    epochMs < Date.parse('2027-11-07T02:00-07:00');
  return {
    getCurrentTime: () => Date.parse(now),
    getUtcOffsetMinutes: epochMs => (isDaylightTime(epochMs) ? -420 : -480),
  };
}

/** A stored offer of ours, with the id `event-<seq>`. */
export function buildEvent({ seq = 1, ...overrides } = {}) {
  return {
    id: `event-${seq}`,
    seq,
    type: 'offer',
    speaker: 'us',
    occurredAt: parseTokyoTime('2026-10-07T10:00'),
    utcOffsetMinutes: 540,
    amountYen: null,
    body: 'Asked for a new lot price.',
    contactChannel: null,
    attendees: null,
    correctsEventId: null,
    correctedType: null,
    correctionReason: null,
    isVoid: false,
    supersededAttachmentIds: [],
    ...overrides,
  };
}

/** A stored correction that repeats `original` except for `overrides`. */
export function buildCorrection(original, { seq, ...overrides }) {
  return {
    ...original,
    id: `event-${seq}`,
    seq,
    type: 'correction',
    correctsEventId: original.id,
    correctedType: original.type,
    correctionReason: 'Mistyped',
    ...overrides,
  };
}

/** The error code at each invalid path of `values`. Empty if they are valid. */
export function getErrorCodes(schema, values) {
  const { issues = [] } = v.safeParse(schema, values, { abortPipeEarly: true });
  return Object.fromEntries(
    issues.map(issue => [v.getDotPath(issue), issue.message]),
  );
}
