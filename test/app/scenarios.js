import { endCase } from '../../src/services/cases';
import {
  addTestEvent,
  buildTerm,
  confirmTestAgreement,
  createTestCase,
} from '../builders';
import { importTestFile } from '../importTestFile';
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

export function addOffer(dataStore, caseId) {
  return addTestEvent(dataStore, caseId, { amount: '100000' });
}

export async function addOfferWithFile(dataStore, caseId) {
  const attachments = [
    await importTestFile(dataStore, { name: 'quotation.pdf' }),
  ];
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
