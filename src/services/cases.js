import { assertActionAllowed } from '../domain/caseActions';
import { caseSchema, endCaseSchema } from '../domain/caseForm';
import { STATUS_BY_END_ACTION } from '../domain/caseStatus';
import { parseFormValues } from '../domain/fieldSchemas';
import { buildRenegotiationName } from '../domain/renegotiation';
import { getWallClock } from '../domain/time';
import { getTranslator, LANGUAGES } from '../i18n';
import {
  deleteCaseRow,
  getCase,
  insertCase,
  updateCase,
} from '../storage/caseRepository';
import { deleteCaseDrafts } from '../storage/draftRepository';
import { runCaseAction, runCaseWrite } from './runCaseWrite';

export async function createCase(dataStore, values) {
  const fields = parseFormValues(caseSchema, values);
  const id = dataStore.platform.generateId();
  return runCaseWrite(dataStore, id, (transaction, instant) =>
    insertProposal(transaction, { ...fields, id }, instant),
  );
}

export async function editCase(dataStore, { caseId, values }) {
  const fields = parseFormValues(caseSchema, values);
  return runCaseAction(
    dataStore,
    { caseId, action: 'edit' },
    (transaction, caseRecord, instant) =>
      updateCase(transaction, caseRecord, fields, instant),
  );
}

/** `action` is `close`, `cancel` or `withdraw`. */
export async function endCase(dataStore, { caseId, action, values }) {
  const fields = {
    status: STATUS_BY_END_ACTION[action],
    terminalReason: parseFormValues(endCaseSchema, values).reason,
  };
  return runCaseAction(
    dataStore,
    { caseId, action },
    async (transaction, caseRecord, instant) => {
      await updateCase(transaction, caseRecord, fields, instant);
      await deleteCaseDrafts(transaction, caseId);
    },
  );
}

/** Creates the follow-up of case `caseId`, with a name suffix in `language`. */
export function renegotiateCase(dataStore, { caseId, language }) {
  const id = dataStore.platform.generateId();
  return runCaseWrite(dataStore, id, async (transaction, instant) => {
    const sourceCase = await getCase(transaction, caseId);
    assertActionAllowed('renegotiate', sourceCase);
    const fields = {
      id,
      name: buildRenegotiationName(
        sourceCase.name,
        getRenegotiationSuffix(language),
        LANGUAGES.map(getRenegotiationSuffix),
      ),
      partnerName: sourceCase.partnerName,
      personInCharge: sourceCase.personInCharge,
      priceBasis: sourceCase.priceBasis,
      startDate: getWallClock(instant).date,
      sourceCaseId: caseId,
    };
    await insertProposal(transaction, fields, instant);
  });
}

export function deleteCase(dataStore, caseId) {
  return dataStore.database.runTransaction(async transaction => {
    assertActionAllowed('delete', await getCase(transaction, caseId));
    await deleteCaseRow(transaction, caseId);
  });
}

function insertProposal(transaction, fields, { epochMs }) {
  return insertCase(transaction, {
    ...fields,
    status: 'proposal',
    createdAt: epochMs,
    updatedAt: epochMs,
  });
}

function getRenegotiationSuffix(language) {
  return getTranslator(language)('record.renegotiationSuffix');
}
