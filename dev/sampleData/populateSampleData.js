import { openDataStore } from '../../src/services/openDataStore';
import {
  dismissBackupReminder,
  updatePreferences,
} from '../../src/services/settings';
import { SAMPLE_CASES } from './cases';
import { COMPANY_NAME } from './people';
import { recordSampleCase } from './recordSampleCase';

/** Replaces each `{ en, ja }` inside `value` with its text in `language`. */
function localizeTexts(value, language) {
  return JSON.parse(
    JSON.stringify(value),
    (key, child) => child[language] ?? child,
  );
}

/** Records the sample cases through the app's services, dated back from today. */
export async function populateSampleData(platform, language) {
  const dataStore = await openDataStore(platform);
  try {
    await updatePreferences(dataStore, { companyName: COMPANY_NAME[language] });
    const caseIdsByNumber = new Map();
    for (const sampleCase of localizeTexts(SAMPLE_CASES, language)) {
      const { caseNumber, id } = await recordSampleCase(dataStore, sampleCase, {
        sourceCaseId: caseIdsByNumber.get(sampleCase.sourceCaseNumber),
        language,
      });
      caseIdsByNumber.set(caseNumber, id);
    }
    // The back-dated changes would otherwise trigger the backup reminder.
    await dismissBackupReminder(dataStore);
  } finally {
    await dataStore.database.close();
  }
}
