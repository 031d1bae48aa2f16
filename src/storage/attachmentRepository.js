/** Those of `localPaths` that no attachment row and no draft refers to. */
export async function filterUnreferencedPaths(executor, localPaths) {
  const rows = await executor.execute(
    `SELECT candidate.value AS localPath FROM json_each(?) AS candidate
     WHERE NOT EXISTS (
       SELECT 1 FROM attachments WHERE attachments.localPath = candidate.value
     ) AND NOT EXISTS (
       SELECT 1 FROM drafts, json_each(valuesJson, '$.attachments') AS file
       WHERE file.value ->> 'localPath' = candidate.value
     )`,
    [JSON.stringify(localPaths)],
  );
  return rows.map(row => row.localPath);
}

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
