import { assertActionAllowed } from '../domain/caseActions';
import { getCurrentInstant } from '../domain/time';
import { getCase } from '../storage/caseRepository';
import { markChangedSinceBackup } from '../storage/settingsRepository';
import { refreshCaseSummary } from '../storage/summaryRepository';

/**
 * Runs `write(transaction, instant)` and refreshes what is derived from the
 * case, in one transaction. Returns the case as it then is. A `write` that has
 * read the resulting entries can return `{ currentEntries }` for reuse.
 */
export function runCaseWrite({ database, platform }, caseId, write) {
  return database.runTransaction(async transaction => {
    const instant = getCurrentInstant(platform.clock);
    const result = await write(transaction, instant);
    await markChangedSinceBackup(transaction, instant.epochMs);
    return refreshCaseSummary(transaction, caseId, result?.currentEntries);
  });
}

/** `runCaseWrite` for an existing case, guarded by the rules of `action`. */
export function runCaseAction(dataStore, { caseId, action }, write) {
  return runCaseWrite(dataStore, caseId, async (transaction, instant) => {
    const caseRecord = await getCase(transaction, caseId);
    assertActionAllowed(action, caseRecord);
    return write(transaction, caseRecord, instant);
  });
}
