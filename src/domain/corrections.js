import { getContentType } from './eventTypes';
import { listEntryEvents } from './timeline';

const VALUE_FIELDS = [
  'speaker',
  'occurredAt',
  'amountYen',
  'body',
  'contactChannel',
  'attendees',
  'isVoid',
];

/** The names of the fields in which `correction` differs from `previous`. */
export function listChangedFields(previous, correction) {
  const changedFields = VALUE_FIELDS.filter(
    field => previous[field] !== correction[field],
  );
  if (getContentType(previous) !== getContentType(correction)) {
    changedFields.unshift('type');
  }
  if (joinSupersededIds(previous) !== joinSupersededIds(correction)) {
    changedFields.push('supersededAttachmentIds');
  }
  return changedFields;
}

function joinSupersededIds(event) {
  return [...event.supersededAttachmentIds].sort().join();
}

/** The event of `entry` whose values `correction` replaced. */
export function findReplacedEvent(entry, correction) {
  return listEntryEvents(entry).findLast(event => event.seq < correction.seq);
}
