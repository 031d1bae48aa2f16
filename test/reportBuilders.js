import { resolveCorrections } from '../src/domain/timeline';
import { parseTokyoTime } from './domainBuilders';

const RECORDED_AT = parseTokyoTime('2026-12-20T18:45');

/** The result of `getCaseDetail`. `overrides` are fields of the case. */
export function buildCaseDetail({
  events = [],
  attachments = [],
  agreement = null,
  changes = [],
  sourceCase = null,
  renegotiations = [],
  ...overrides
} = {}) {
  const storedEvents = events.map(event => ({
    createdAt: RECORDED_AT,
    createdUtcOffsetMinutes: 540,
    ...event,
  }));
  return {
    caseRecord: {
      caseNumber: 14,
      name: 'Bracket lot price, FY2027',
      partnerName: 'Kitahama Motors',
      personInCharge: 'Rin Asakura',
      startDate: '2026-10-01',
      priceBasis: null,
      memo: null,
      status: 'negotiating',
      terminalReason: null,
      eventCount: events.length,
      hasAgreement: agreement !== null,
      ...overrides,
    },
    entries: resolveCorrections(storedEvents, attachments),
    agreement,
    changes,
    sourceCase,
    renegotiations,
  };
}

/** A stored attachment of `event`, whose id is its `originalName`. */
export function buildAttachment(event, originalName) {
  return {
    id: originalName,
    eventId: event.id,
    originalName,
    mimeType: 'application/octet-stream',
    recordedAt: RECORDED_AT,
    utcOffsetMinutes: 540,
  };
}

export function buildAgreement(overrides) {
  return {
    agreedOn: '2027-01-08',
    effectiveOn: null,
    ourConfirmer: 'Rin Asakura',
    theirConfirmer: 'Sho Kirishima',
    terms: [
      {
        itemName: 'Payment',
        before: '60 days',
        after: '45 days',
        amountYen: null,
      },
    ],
    ...overrides,
  };
}

export function buildCaseChange(field, oldValue, newValue) {
  return {
    field,
    oldValue,
    newValue,
    changedAt: RECORDED_AT,
    utcOffsetMinutes: 540,
  };
}
