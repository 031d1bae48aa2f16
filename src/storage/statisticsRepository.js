export async function getStatistics(executor) {
  const [statistics] = await executor.execute(
    `SELECT
       (SELECT count(*) FROM cases) AS caseCount,
       (SELECT count(*) FROM events) AS eventCount,
       (SELECT count(*) FROM attachments) AS attachmentCount,
       (SELECT coalesce(sum(sizeBytes), 0) FROM attachments) AS attachmentBytes,
       (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size)
         AS databaseBytes`,
  );
  return statistics;
}
