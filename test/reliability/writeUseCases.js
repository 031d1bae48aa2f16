import { buildCaseFormValues } from '../../src/domain/caseForm';
import {
  createBackup,
  discardBackup,
  saveBackup,
} from '../../src/services/backup/createBackup';
import {
  deleteCase,
  editCase,
  endCase,
  renegotiateCase,
} from '../../src/services/cases';
import { discardDraft } from '../../src/services/drafts';
import {
  dismissBackupReminder,
  updatePreferences,
} from '../../src/services/settings';
import { getCase } from '../../src/storage/caseRepository';
import {
  addTestCorrection,
  addTestEvent,
  confirmTestAgreement,
  createTestCase,
} from '../builders';
import { importQuotation, saveEventDraft } from '../fixtures/populateDataStore';
import { restoreFile } from './backupSteps';

function createEndCaseUseCase(action) {
  return (dataStore, { negotiatingCaseId: caseId }) =>
    endCase(dataStore, { caseId, action, values: { reason: 'No reply' } });
}

/** Each takes a data store and the `inputs` of the template directory. */
export const WRITE_USE_CASES = {
  'creating a case': dataStore => createTestCase(dataStore),

  'editing a case': async (dataStore, { proposalCaseId: caseId }) => {
    const caseRecord = await getCase(dataStore.database, caseId);
    const values = buildCaseFormValues({ ...caseRecord, name: 'New name' });
    await editCase(dataStore, { caseId, values });
  },

  'deleting a case': (dataStore, { proposalCaseId }) =>
    deleteCase(dataStore, proposalCaseId),

  'closing a case': createEndCaseUseCase('close'),
  'cancelling a case': createEndCaseUseCase('cancel'),
  'withdrawing a case': createEndCaseUseCase('withdraw'),

  'renegotiating a case': (dataStore, { agreedCaseId: caseId }) =>
    renegotiateCase(dataStore, { caseId, language: 'en' }),

  'adding an offer with an attachment': async (dataStore, { proposalCaseId }) =>
    addTestEvent(dataStore, proposalCaseId, {
      attachments: [await importQuotation(dataStore)],
    }),

  'committing a draft': (dataStore, { negotiatingCaseId, draftFile }) =>
    addTestEvent(dataStore, negotiatingCaseId, {
      type: 'reply',
      attachments: [draftFile],
    }),

  'correcting an event': (dataStore, { negotiatingCaseId, offerId }) =>
    addTestCorrection(dataStore, negotiatingCaseId, offerId, { amount: '900' }),

  'voiding an event': (dataStore, { negotiatingCaseId, offerId }) =>
    addTestCorrection(dataStore, negotiatingCaseId, offerId, { isVoid: true }),

  'confirming an agreement': (dataStore, { negotiatingCaseId }) =>
    confirmTestAgreement(dataStore, negotiatingCaseId),

  'saving a draft with another attachment': async (dataStore, inputs) =>
    saveEventDraft(dataStore, inputs.negotiatingCaseId, [
      await importQuotation(dataStore),
    ]),

  'discarding a draft': (dataStore, { negotiatingCaseId: caseId }) =>
    discardDraft(dataStore, { caseId, kind: 'event' }),

  'updating the preferences': dataStore =>
    updatePreferences(dataStore, { language: 'ja', appearance: 'dark' }),

  'dismissing the backup reminder': dismissBackupReminder,

  'creating and saving a backup': async dataStore => {
    const backup = await createBackup(dataStore, { password: null });
    await saveBackup(dataStore, backup);
    await discardBackup(dataStore.platform);
  },

  'restoring a backup': (currentDataStore, { backupFile }) =>
    restoreFile(currentDataStore.platform, backupFile, { currentDataStore }),
};
