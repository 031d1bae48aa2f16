import { groupByKey } from './collections';
import { getContentType, isExchangeType } from './eventTypes';

/**
 * Turns the `events` of one case, in `seq` order, into entries in timeline
 * order. An entry is an original event together with its corrections:
 *
 * - `original`, `corrections`: the stored events
 * - `effective`: the latest correction, or the original if there is none
 * - `type`, `isVoid`: those of the effective event
 * - `attachments`: those of all its events, each with `isSuperseded`
 */
export function resolveCorrections(events, attachments = []) {
  const chains = groupByKey(events, event => event.correctsEventId ?? event.id);
  const attachmentsByEventId = groupByKey(attachments, item => item.eventId);
  return Array.from(chains.values(), chain =>
    buildEntry(chain, attachmentsByEventId),
  ).sort(compareEntries);
}

function buildEntry(chain, attachmentsByEventId) {
  const effective = chain.at(-1);
  return {
    original: chain[0],
    corrections: chain.slice(1),
    effective,
    type: getContentType(effective),
    isVoid: effective.isVoid,
    attachments: chain
      .flatMap(event => attachmentsByEventId.get(event.id) ?? [])
      .map(attachment => ({
        ...attachment,
        isSuperseded: effective.supersededAttachmentIds.includes(attachment.id),
      })),
  };
}

function compareEntries(left, right) {
  return (
    left.effective.occurredAt - right.effective.occurredAt ||
    left.original.seq - right.original.seq
  );
}

export function listEntryEvents(entry) {
  return [entry.original, ...entry.corrections];
}

/** One `{ event, entry }` for each event, corrections under their original. */
export function listTimelineRows(entries) {
  return entries.flatMap(entry =>
    listEntryEvents(entry).map(event => ({ event, entry })),
  );
}

/** The entry that holds `eventId`, as its original or as a correction. */
export function findEntry(entries, eventId) {
  return entries.find(
    entry =>
      entry.original.id === eventId ||
      entry.corrections.some(correction => correction.id === eventId),
  );
}

/** Whether `entry` is an offer, reply or re-offer that isn't void. */
export function isEffectiveExchange(entry) {
  return isExchangeType(entry.type) && !entry.isVoid;
}

export function findLastSpeaker(entries) {
  return entries.findLast(isEffectiveExchange)?.effective.speaker ?? null;
}
