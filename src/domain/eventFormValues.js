import { getDefaultSpeaker } from './eventTypes';
import { formatAmountInput } from './numberText';
import { getCurrentInstant, truncateToMinute } from './time';
import { findLastSpeaker } from './timeline';

/** The event form's default type, for the side that did not speak last. */
export function getLikelyNextType(status, entries) {
  const lastSpeaker = findLastSpeaker(entries);
  if (status === 'proposal' || lastSpeaker === null) {
    return 'offer';
  }
  return lastSpeaker === 'us' ? 'reply' : 'reOffer';
}

export function buildEventFormValues(type, clock) {
  const { epochMs, utcOffsetMinutes } = getCurrentInstant(clock);
  return {
    type,
    speaker: getDefaultSpeaker(type),
    occurredAt: { epochMs: truncateToMinute(epochMs), utcOffsetMinutes },
    amount: '',
    body: '',
    contactChannel: null,
    attendees: '',
    attachments: [],
    isCorrection: false,
    correctsEventId: null,
    correctionReason: '',
    isVoid: false,
    supersededAttachmentIds: [],
  };
}

/** A correction starts from the effective values of `entry`. */
export function buildCorrectionFormValues(entry) {
  const { effective } = entry;
  return {
    type: entry.type,
    speaker: effective.speaker,
    occurredAt: {
      epochMs: effective.occurredAt,
      utcOffsetMinutes: effective.utcOffsetMinutes,
    },
    amount: formatAmountInput(effective.amountYen),
    body: effective.body,
    contactChannel: effective.contactChannel,
    attendees: effective.attendees ?? '',
    attachments: [],
    isCorrection: true,
    correctsEventId: entry.original.id,
    correctionReason: '',
    isVoid: entry.isVoid,
    supersededAttachmentIds: effective.supersededAttachmentIds,
  };
}
