import { cleanUpFiles } from '../../src/services/cleanUpFiles';
import {
  commitRestore,
  discardRestore,
} from '../../src/services/backup/restoreBackup';
import { openDataStore } from '../../src/services/openDataStore';
import { addTestEvent } from '../builders';
import { importQuotation, saveEventDraft } from '../fixtures/populateDataStore';
import { prepareRestoreFromFile } from './backupSteps';

/** Each calls `acknowledgeWrite` where the app would show a write as done. */
export const KILL_SCENARIOS = {
  async addEvent(dataStore, { proposalCaseId }, acknowledgeWrite) {
    const attachments = [await importQuotation(dataStore)];
    await saveEventDraft(dataStore, proposalCaseId, attachments);
    acknowledgeWrite();
    await addTestEvent(dataStore, proposalCaseId, { attachments });
    acknowledgeWrite();
    // Closing runs the checkpoint that a long log would start.
    await dataStore.database.close();
  },

  async restore(currentDataStore, { backupFile }, acknowledgeWrite) {
    const { platform } = currentDataStore;
    const restore = await prepareRestoreFromFile(platform, backupFile, {
      currentDataStore,
    });
    await commitRestore(platform, { restore, currentDataStore });
    acknowledgeWrite();
    await discardRestore(platform);
    await cleanUpFiles(await openDataStore(platform));
  },
};
