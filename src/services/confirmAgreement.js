import { createAgreementSchema } from '../domain/agreementForm';
import { parseFormValues } from '../domain/fieldSchemas';
import { insertAgreement } from '../storage/agreementRepository';
import { updateCase } from '../storage/caseRepository';
import { deleteCaseDrafts } from '../storage/draftRepository';
import { runCaseAction } from './runCaseWrite';

export async function confirmAgreement(dataStore, { caseId, values }) {
  const { clock, generateId } = dataStore.platform;
  const fields = parseFormValues(createAgreementSchema(clock), values);
  return runCaseAction(
    dataStore,
    { caseId, action: 'markAgreed' },
    async (transaction, caseRecord, instant) => {
      await insertAgreement(transaction, {
        ...fields,
        id: generateId(),
        caseId,
        terms: fields.terms.map(term => ({ ...term, id: generateId() })),
        confirmedAt: instant.epochMs,
        utcOffsetMinutes: instant.utcOffsetMinutes,
      });
      await updateCase(transaction, caseRecord, { status: 'agreed' }, instant);
      await deleteCaseDrafts(transaction, caseId);
    },
  );
}
