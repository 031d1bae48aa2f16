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
