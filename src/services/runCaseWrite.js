import { assertActionAllowed } from '../domain/caseActions';
import { getCurrentInstant } from '../domain/time';
import { getCase } from '../storage/caseRepository';
import { markChangedSinceBackup } from '../storage/settingsRepository';
import { refreshCaseSummary } from '../storage/summaryRepository';

/**
 * Runs `write(transaction, instant)` and refreshes what is derived from the
 * case, in one transaction. Returns the case as it then is.
 */
export function runCaseWrite({ database, platform }, caseId, write) {
  return database.runTransaction(async transaction => {
    const instant = getCurrentInstant(platform.clock);
    await write(transaction, instant);
    await markChangedSinceBackup(transaction, instant.epochMs);
    return refreshCaseSummary(transaction, caseId);
  });
}

/** `runCaseWrite` for an existing case, guarded by the rules of `action`. */
export function runCaseAction(dataStore, { caseId, action }, write) {
  return runCaseWrite(dataStore, caseId, async (transaction, instant) => {
    const caseRecord = await getCase(transaction, caseId);
    assertActionAllowed(action, caseRecord);
    await write(transaction, caseRecord, instant);
  });
}
