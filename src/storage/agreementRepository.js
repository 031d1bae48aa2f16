import { insertRow } from './sql';

/** The case's agreement with its `terms`, or null. */
export async function findAgreement(executor, caseId) {
  const [agreement] = await executor.execute(
    'SELECT * FROM agreements WHERE caseId = ?',
    [caseId],
  );
  if (!agreement) {
    return null;
  }
  return { ...agreement, terms: await listTerms(executor, agreement.id) };
}

export function listTerms(executor, agreementId) {
  return executor.execute(
    'SELECT * FROM agreed_terms WHERE agreementId = ? ORDER BY "order"',
    [agreementId],
  );
}

export async function insertAgreement(transaction, { terms, ...agreement }) {
  await insertRow(transaction, 'agreements', agreement);
  for (const [index, term] of terms.entries()) {
    await insertRow(transaction, 'agreed_terms', {
      ...term,
      agreementId: agreement.id,
      order: index + 1,
    });
  }
}
