import { importAttachment } from '../../src/services/attachments';
import { endCase } from '../../src/services/cases';
import {
  addTestCorrection,
  addTestEvent,
  buildTerm,
  buildTokyoInstant,
  confirmTestAgreement,
  createTestCase,
} from '../builders';
import { createPickedFile } from '../platform/createTestPlatform';
import { createTestDataStore, renderApp } from '../renderApp';
import { openCase, pressControl } from './userActions';

/**
 * Creates case #1, runs `populate(dataStore, caseId)`, and launches the App on
 * the case list.
 */
export async function renderCaseList(populate, caseFields) {
  const dataStore = await createTestDataStore();
  const { id: caseId } = await createTestCase(dataStore, caseFields);
  await populate?.(dataStore, caseId);
  const app = await renderApp(dataStore);
  return { app, dataStore, platform: dataStore.platform };
}

/** As `renderCaseList`, and then opens the only case, whichever tab has it. */
export async function renderCaseDetail(populate, caseFields) {
  const context = await renderCaseList(populate, caseFields);
  await pressControl('tab', /, 1$/);
  await openCase();
  return context;
}

export function importTestFile(dataStore, name) {
  return importAttachment(
    dataStore,
    createPickedFile(dataStore.platform, { name }),
  );
}

export function addOffer(dataStore, caseId) {
  return addTestEvent(dataStore, caseId, { amount: '100000' });
}

export async function addOfferWithFile(dataStore, caseId) {
  const attachments = [await importTestFile(dataStore, 'quotation.pdf')];
  return addTestEvent(dataStore, caseId, { amount: '100000', attachments });
}

export async function addOfferAndReply(dataStore, caseId) {
  await addOffer(dataStore, caseId);
  await addTestEvent(dataStore, caseId, {
    type: 'reply',
    amount: '90000',
    body: 'Too high for this year.',
  });
}

export async function addAgreement(dataStore, caseId) {
  await addOffer(dataStore, caseId);
  await confirmTestAgreement(dataStore, caseId, {
    terms: [
      buildTerm({ before: '90 a piece', after: '95 a piece', amount: '95000' }),
    ],
  });
}

export function endTestCase(dataStore, caseId, action = 'close') {
  return endCase(dataStore, { caseId, action, values: { reason: '' } });
}

/** Internal checks, a reply corrected twice, and a back-dated reply. */
export async function addMixedHistory(dataStore, caseId) {
  const addEntry = (type, date, amount, overrides) =>
    addTestEvent(dataStore, caseId, {
      type,
      amount,
      occurredAt: buildTokyoInstant(`${date}T10:00`),
      ...overrides,
    });

  await addEntry('internalCheck', '2026-10-05', '124', {
    body: '下限124円',
    attachments: [await importTestFile(dataStore, '原価計算.xlsx')],
  });
  await addEntry('offer', '2026-10-07', '135');
  const replyId = await addEntry('reply', '2026-11-10', '1220');
  const correctionId = await addTestCorrection(dataStore, caseId, replyId, {
    amount: '121',
  });
  await addTestCorrection(dataStore, caseId, correctionId, {
    amount: '122',
    occurredAt: buildTokyoInstant('2026-11-09T10:00'),
  });
  await addEntry('reOffer', '2026-12-08', '130');
  await addEntry('internalCheck', '2026-12-15', '125');
  await addEntry('reply', '2026-10-21', '118');
}
