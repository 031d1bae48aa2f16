import { AppError } from '../../../src/domain/AppError';
import { buildCaseFormValues } from '../../../src/domain/caseForm';
import { importAttachment } from '../../../src/services/attachments';
import {
  deleteCase,
  editCase,
  endCase,
  renegotiateCase,
} from '../../../src/services/cases';
import {
  addTestCorrection,
  addTestEvent,
  buildTerm,
  confirmTestAgreement,
  createTestCase,
} from '../../builders';
import { createPickedFile } from '../../platform/createTestPlatform';

const END_ACTION_BY_STATUS = {
  closed: 'close',
  cancelled: 'cancel',
  withdrawn: 'withdraw',
};

/** Sends `request` to the real services. Returns `accepted` or the error code. */
export async function runRequest(dataStore, request) {
  dataStore.platform.clock.setCurrentTime(request.now);
  try {
    await callService(dataStore, request);
    return 'accepted';
  } catch (error) {
    if (error instanceof AppError) {
      return error.code;
    }
    throw error;
  }
}

export async function readCaseRow({ database }, caseNumber) {
  const [row] = await database.execute(
    'SELECT * FROM cases WHERE caseNumber = ?',
    [caseNumber],
  );
  return row;
}

async function callService(dataStore, request) {
  if (request.kind === 'create') {
    return createTestCase(dataStore, request.fields);
  }
  const caseRow = await readCaseRow(dataStore, request.caseNumber);
  const caseId = caseRow.id;
  switch (request.kind) {
    case 'edit':
      return editCase(dataStore, {
        caseId,
        values: buildCaseFormValues({ ...caseRow, ...request.fields }),
      });
    case 'addEvent':
      return addTestEvent(
        dataStore,
        caseId,
        await buildEventValues(dataStore, request.content, request.fileNames),
      );
    case 'correct':
      return correctEvent(dataStore, caseId, request);
    case 'agree':
      return confirmTestAgreement(dataStore, caseId, {
        terms: request.itemNames.map(itemName => buildTerm({ itemName })),
      });
    case 'end':
      return endCase(dataStore, {
        caseId,
        action: END_ACTION_BY_STATUS[request.status],
        values: { reason: request.reason },
      });
    case 'renegotiate':
      return renegotiateCase(dataStore, { caseId, language: 'en' });
    case 'delete':
      return deleteCase(dataStore, caseId);
    default:
      throw new Error(`request.kind ${request.kind} has no service`);
  }
}

async function correctEvent(dataStore, caseId, request) {
  const [target] = await dataStore.database.execute(
    'SELECT id FROM events WHERE caseId = ? AND seq = ?',
    [caseId, request.targetSeq],
  );
  return addTestCorrection(dataStore, caseId, target.id, {
    ...(await buildEventValues(dataStore, request.changes, request.fileNames)),
    correctionReason: request.reason,
  });
}

/** Form values for the fields that `content` has. A correction omits some. */
async function buildEventValues(dataStore, content, fileNames) {
  const { occurredAt, amountYen, supersededFileNames, ...values } = content;
  if (occurredAt !== undefined) {
    values.occurredAt = { epochMs: occurredAt, utcOffsetMinutes: 540 };
  }
  if (amountYen !== undefined) {
    values.amount = String(amountYen ?? '');
  }
  if (supersededFileNames?.length > 0) {
    const rows = await dataStore.database.execute(
      'SELECT id FROM attachments WHERE originalName IN (SELECT value FROM json_each(?))',
      [JSON.stringify(supersededFileNames)],
    );
    values.supersededAttachmentIds = rows.map(row => row.id);
  }
  values.attachments = await Promise.all(
    fileNames.map(name =>
      importAttachment(
        dataStore,
        createPickedFile(dataStore.platform, { name }),
      ),
    ),
  );
  return values;
}
