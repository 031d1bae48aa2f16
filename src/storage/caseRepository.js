import { AppError } from '../domain/AppError';
import { insertRow } from './sql';

export async function getCase(executor, caseId) {
  const [row] = await executor.execute(
    `SELECT *,
       (SELECT count(*) FROM events WHERE caseId = cases.id) AS eventCount,
       EXISTS (SELECT 1 FROM agreements WHERE caseId = cases.id) AS hasAgreement
     FROM cases WHERE id = ?`,
    [caseId],
  );
  if (!row) {
    throw new AppError('caseNotFound', `no case has id ${caseId}`);
  }
  return { ...row, hasAgreement: row.hasAgreement === 1 };
}

export async function hasCases(executor) {
  const rows = await executor.execute('SELECT 1 FROM cases LIMIT 1');
  return rows.length > 0;
}

export function listRenegotiations(executor, sourceCaseId) {
  return executor.execute(
    'SELECT id, caseNumber FROM cases WHERE sourceCaseId = ? ORDER BY caseNumber',
    [sourceCaseId],
  );
}

export function listCaseChanges(executor, caseId) {
  return executor.execute(
    'SELECT * FROM case_changes WHERE caseId = ? ORDER BY id',
    [caseId],
  );
}

export async function findLatestPersonInCharge(executor) {
  const [row] = await executor.execute(
    'SELECT personInCharge FROM cases ORDER BY caseNumber DESC LIMIT 1',
  );
  return row?.personInCharge ?? null;
}

export async function getNextCaseNumber(executor) {
  const [{ nextCaseNumber }] = await executor.execute(
    'SELECT nextCaseNumber FROM counter',
  );
  return nextCaseNumber;
}

export function raiseNextCaseNumber(transaction, minimumCaseNumber) {
  return transaction.execute(
    'UPDATE counter SET nextCaseNumber = max(nextCaseNumber, ?)',
    [minimumCaseNumber],
  );
}

/** Inserts the case under the next case number. */
export async function insertCase(transaction, fields) {
  const [{ caseNumber }] = await transaction.execute(
    `UPDATE counter SET nextCaseNumber = nextCaseNumber + 1
     RETURNING nextCaseNumber - 1 AS caseNumber`,
  );
  await insertRow(transaction, 'cases', { ...fields, caseNumber });
}

/** Sets `fields`, and appends each value that differs to `case_changes`. */
export async function updateCase(transaction, caseRecord, fields, instant) {
  const assignments = Object.keys(fields).map(field => `${field} = ?`);
  await transaction.execute(
    `UPDATE cases SET ${assignments.join()}, updatedAt = ? WHERE id = ?`,
    [...Object.values(fields), instant.epochMs, caseRecord.id],
  );
  for (const [field, newValue] of Object.entries(fields)) {
    if (newValue !== caseRecord[field]) {
      await insertRow(transaction, 'case_changes', {
        caseId: caseRecord.id,
        field,
        oldValue: caseRecord[field],
        newValue,
        changedAt: instant.epochMs,
        utcOffsetMinutes: instant.utcOffsetMinutes,
      });
    }
  }
}

export function deleteCaseRow(transaction, caseId) {
  return transaction.execute('DELETE FROM cases WHERE id = ?', [caseId]);
}
