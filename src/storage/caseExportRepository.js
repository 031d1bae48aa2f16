import { PAGE_SIZE } from './sql';

export async function countCases(executor) {
  const [{ caseCount }] = await executor.execute(
    'SELECT count(*) AS caseCount FROM cases',
  );
  return caseCount;
}

/**
 * One page of cases in number order, each with the columns of its summary and
 * its agreement. `cursor` is the previous page's last row.
 */
export function listExportCases(executor, cursor = null) {
  return executor.execute(
    `SELECT cases.*, source.caseNumber AS sourceCaseNumber, hasAgreement,
       lastEventAt, lastEventUtcOffsetMinutes, lastSpeaker, latestAmountYen,
       agreements.id AS agreementId, agreedOn, effectiveOn, ourConfirmer,
       theirConfirmer
     FROM cases
     CROSS JOIN case_summaries ON case_summaries.caseId = cases.id
     LEFT JOIN agreements ON agreements.caseId = cases.id
     LEFT JOIN cases AS source ON source.id = cases.sourceCaseId
     WHERE cases.caseNumber > ?
     ORDER BY cases.caseNumber LIMIT ${PAGE_SIZE}`,
    [cursor?.caseNumber ?? 0],
  );
}
