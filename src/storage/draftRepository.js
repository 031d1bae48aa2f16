import { replaceRow } from './sql';

/** `{ event, agreement }`, each `{ values, updatedAt }` or null. */
export async function getDrafts(executor, caseId) {
  const rows = await executor.execute('SELECT * FROM drafts WHERE caseId = ?', [
    caseId,
  ]);
  const drafts = { event: null, agreement: null };
  for (const { kind, valuesJson, updatedAt } of rows) {
    drafts[kind] = { values: JSON.parse(valuesJson), updatedAt };
  }
  return drafts;
}

export function replaceDraft(transaction, { values, ...draft }) {
  return replaceRow(transaction, 'drafts', {
    ...draft,
    valuesJson: JSON.stringify(values),
  });
}

export function deleteDraft(transaction, caseId, kind) {
  return transaction.execute(
    'DELETE FROM drafts WHERE caseId = ? AND kind = ?',
    [caseId, kind],
  );
}

export function deleteCaseDrafts(transaction, caseId) {
  return transaction.execute('DELETE FROM drafts WHERE caseId = ?', [caseId]);
}
