import { findAgreement } from './agreementRepository';
import { getCase, listCaseChanges, listRenegotiations } from './caseRepository';
import { listEntries } from './eventRepository';

/** The whole record of one case. Call it inside `runRead`. */
export async function getCaseDetail(executor, caseId) {
  const caseRecord = await getCase(executor, caseId);
  return {
    caseRecord,
    entries: await listEntries(executor, caseId),
    agreement: await findAgreement(executor, caseId),
    changes: await listCaseChanges(executor, caseId),
    sourceCase: await findSourceCase(executor, caseRecord.sourceCaseId),
    renegotiations: await listRenegotiations(executor, caseId),
  };
}

async function findSourceCase(executor, sourceCaseId) {
  if (sourceCaseId === null) {
    return null;
  }
  const { id, caseNumber, priceBasis } = await getCase(executor, sourceCaseId);
  const agreement = await findAgreement(executor, id);
  return { id, caseNumber, priceBasis, agreement };
}
