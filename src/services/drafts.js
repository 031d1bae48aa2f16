import { isTerminalStatus } from '../domain/caseStatus';
import { getCase } from '../storage/caseRepository';
import {
  deleteDraft,
  getDrafts,
  replaceDraft,
} from '../storage/draftRepository';
import { deleteUnreferencedFiles } from './cleanUpFiles';

/**
 * Stores form `values` as typed, without validation. An autosave that arrives
 * after the case became terminal stores nothing, as nothing could commit it.
 */
export function saveDraft(dataStore, { caseId, kind, values }) {
  const updatedAt = dataStore.platform.clock.getCurrentTime();
  return writeDraft(dataStore, { caseId, kind }, async transaction => {
    const { status } = await getCase(transaction, caseId);
    if (!isTerminalStatus(status)) {
      await replaceDraft(transaction, { caseId, kind, values, updatedAt });
    }
  });
}

export function discardDraft(dataStore, { caseId, kind }) {
  return writeDraft(dataStore, { caseId, kind }, transaction =>
    deleteDraft(transaction, caseId, kind),
  );
}

/** Runs `write`, then deletes the files that only the old draft referred to. */
async function writeDraft(dataStore, { caseId, kind }, write) {
  const oldDraft = await dataStore.database.runTransaction(
    async transaction => {
      const drafts = await getDrafts(transaction, caseId);
      await write(transaction);
      return drafts[kind];
    },
  );
  const oldPaths = (oldDraft?.values.attachments ?? [])
    .map(attachment => attachment.localPath)
    .filter(localPath => localPath !== null);
  await deleteUnreferencedFiles(dataStore, oldPaths);
}
