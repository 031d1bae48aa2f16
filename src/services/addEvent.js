import { getStatusAfterEvent } from '../domain/caseStatus';
import { createEventSchema } from '../domain/eventSchema';
import { parseFormValues } from '../domain/fieldSchemas';
import { findEntry } from '../domain/timeline';
import { updateCase } from '../storage/caseRepository';
import { deleteDraft } from '../storage/draftRepository';
import { insertEvent, listEntries } from '../storage/eventRepository';
import { refreshEventSearchRow } from '../storage/eventSearchRepository';
import { assertAttachmentExists } from './attachments';
import { runCaseAction } from './runCaseWrite';

/** Commits the event form, as an event or a correction. Returns the new id. */
export async function addEvent(dataStore, { caseId, values }) {
  const { clock, generateId } = dataStore.platform;
  const eventId = generateId();

  async function writeEvent(transaction, caseRecord, instant) {
    const schema = createEventSchema({
      clock,
      // Only a correction refers to other entries.
      entries: values.isCorrection
        ? await listEntries(transaction, caseId)
        : [],
    });
    const { event, attachments } = parseFormValues(schema, values);
    for (const attachment of attachments) {
      await assertAttachmentExists(dataStore, attachment);
    }
    await insertEvent(
      transaction,
      {
        ...event,
        id: eventId,
        caseId,
        seq: caseRecord.eventCount + 1,
        createdAt: instant.epochMs,
        createdUtcOffsetMinutes: instant.utcOffsetMinutes,
      },
      attachments,
    );

    const entries = await listEntries(transaction, caseId);
    const status = getStatusAfterEvent(caseRecord.status, entries);
    await updateCase(transaction, caseRecord, { status }, instant);
    await refreshEventSearchRow(transaction, findEntry(entries, eventId));
    await deleteDraft(transaction, caseId, 'event');
    return { currentEntries: entries };
  }

  await runCaseAction(dataStore, { caseId, action: 'addEvent' }, writeEvent);
  return eventId;
}
