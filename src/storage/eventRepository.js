import { resolveCorrections } from '../domain/timeline';
import { insertRow } from './sql';

/** The case's events and attachments, resolved into timeline entries. */
export async function listEntries(executor, caseId) {
  const eventRows = await executor.execute(
    'SELECT * FROM events WHERE caseId = ? ORDER BY seq',
    [caseId],
  );
  const attachments = await executor.execute(
    `SELECT attachments.* FROM events JOIN attachments ON eventId = events.id
     WHERE caseId = ? ORDER BY seq, "order"`,
    [caseId],
  );
  return resolveCorrections(eventRows.map(parseEventRow), attachments);
}

function parseEventRow(row) {
  return {
    ...row,
    isVoid: row.isVoid === 1,
    supersededAttachmentIds: row.supersededAttachmentIds
      ? JSON.parse(row.supersededAttachmentIds)
      : [],
  };
}

export async function insertEvent(transaction, event, attachments) {
  await insertRow(transaction, 'events', {
    ...event,
    isVoid: Number(event.isVoid),
    supersededAttachmentIds:
      event.supersededAttachmentIds.length > 0
        ? JSON.stringify(event.supersededAttachmentIds)
        : null,
  });
  for (const [index, attachment] of attachments.entries()) {
    await insertRow(transaction, 'attachments', {
      id: attachment.id,
      eventId: event.id,
      order: index + 1,
      originalName: attachment.originalName,
      mimeType: attachment.mimeType,
      sizeBytes: attachment.sizeBytes,
      localPath: attachment.localPath,
      recordedAt: event.createdAt,
      utcOffsetMinutes: event.createdUtcOffsetMinutes,
    });
  }
}
