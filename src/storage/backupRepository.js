import { setSettings } from './settingsRepository';

/**
 * Every file that an attachment row or a draft refers to, as
 * `{ id, originalName, localPath, caseNumber }`.
 */
export async function listReferencedFiles(executor) {
  const recordedFiles = await executor.execute(
    `SELECT attachments.id, originalName, localPath, caseNumber
     FROM attachments
     CROSS JOIN events ON events.id = eventId
     CROSS JOIN cases ON cases.id = caseId
     ORDER BY caseNumber, seq, "order"`,
  );
  const drafts = await executor.execute(
    `SELECT valuesJson, caseNumber
     FROM drafts CROSS JOIN cases ON cases.id = caseId ORDER BY caseNumber`,
  );
  const files = [...recordedFiles, ...drafts.flatMap(listDraftFiles)];
  // A draft that is saved just after its event shares the event's files.
  const fileByPath = new Map(files.map(file => [file.localPath, file]));
  return Array.from(fileByPath.values());
}

function listDraftFiles({ valuesJson, caseNumber }) {
  const { attachments = [] } = JSON.parse(valuesJson);
  return attachments
    .filter(attachment => attachment.localPath)
    .map(({ id, originalName, localPath }) => ({
      id,
      originalName,
      localPath,
      caseNumber,
    }));
}

export async function hasForeignKeyViolation(executor) {
  const rows = await executor.execute('PRAGMA foreign_key_check');
  return rows.length > 0;
}

export async function getNextCaseNumber(executor) {
  const [{ nextCaseNumber }] = await executor.execute(
    'SELECT nextCaseNumber FROM counter',
  );
  return nextCaseNumber;
}

export function raiseNextCaseNumber(transaction, minimum) {
  return transaction.execute(
    'UPDATE counter SET nextCaseNumber = max(nextCaseNumber, ?)',
    [minimum],
  );
}

/** Records that the backup made at `createdAt` holds all of the data. */
export function markBackedUp(transaction, createdAt) {
  return setSettings(transaction, {
    lastBackupAt: createdAt,
    firstChangeSinceBackupAt: null,
  });
}
