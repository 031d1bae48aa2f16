import { buildSearchKey, parseSearchQuery } from '../domain/search';
import { buildTermsCondition, PAGE_SIZE, replaceRow } from './sql';

/** Indexes the effective body and attachment names of `entry`. */
export async function refreshEventSearchRow(transaction, entry) {
  if (entry.isVoid) {
    await transaction.execute('DELETE FROM event_search WHERE eventId = ?', [
      entry.original.id,
    ]);
    return;
  }
  const attachmentNames = entry.attachments
    .filter(attachment => !attachment.isSuperseded)
    .map(attachment => attachment.originalName);
  await replaceRow(transaction, 'event_search', {
    eventId: entry.original.id,
    effectiveEventId: entry.effective.id,
    occurredAt: entry.effective.occurredAt,
    attachmentNamesJson: JSON.stringify(attachmentNames),
    searchKey: buildSearchKey([entry.effective.body, ...attachmentNames]),
  });
}

/**
 * One page of matching entries, latest first. `cursor` is the previous page's
 * last row. A row's `texts` are its body, then its attachment names, and its
 * `terms` are what they matched.
 */
export async function searchEvents(executor, { searchText, cursor = null }) {
  const { terms } = parseSearchQuery(searchText);
  if (terms.length === 0) {
    return [];
  }
  const conditions = [buildTermsCondition('searchKey', terms)];
  const parameters = [...terms];
  if (cursor) {
    conditions.push('(event_search.occurredAt, eventId) < (?, ?)');
    parameters.push(cursor.occurredAt, cursor.eventId);
  }
  const rows = await executor.execute(
    `SELECT eventId, caseId, caseNumber, name AS caseName, partnerName,
       coalesce(correctedType, type) AS type, speaker, event_search.occurredAt,
       utcOffsetMinutes, body, attachmentNamesJson
     FROM event_search
     CROSS JOIN events ON events.id = effectiveEventId
     CROSS JOIN cases ON cases.id = caseId
     WHERE ${conditions.join(' AND ')}
     ORDER BY event_search.occurredAt DESC, eventId DESC LIMIT ${PAGE_SIZE}`,
    parameters,
  );
  return rows.map(({ body, attachmentNamesJson, ...row }) => ({
    ...row,
    terms,
    texts: [body, ...JSON.parse(attachmentNamesJson)],
  }));
}
