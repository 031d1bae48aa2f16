import * as v from 'valibot';
import { listChangedFields } from './corrections';
import { buildCorrectionFormValues } from './eventFormValues';
import {
  CONTACT_CHANNELS,
  CONTENT_TYPES,
  getValidSpeakers,
} from './eventTypes';
import {
  amountSchema,
  createTextSchema,
  mapEmptyToNull,
  noteSchema,
  rejectEmpty,
} from './fieldSchemas';
import { MAX_ATTACHMENT_COUNT, MAX_BODY_LENGTH } from './limits';
import { DAY_MS, truncateToMinute } from './time';
import { findEntry } from './timeline';

const correctionReasonSchema = rejectEmpty(
  noteSchema,
  'correctionReasonRequired',
);

const attachmentsSchema = v.pipe(
  v.array(v.looseObject({ errorCode: v.nullable(v.string()) })),
  v.maxLength(MAX_ATTACHMENT_COUNT, 'tooManyAttachments'),
  v.everyItem(file => file.errorCode === null, 'attachmentNotCopied'),
);

/**
 * Validates the event form against the `entries` of its case. The output is
 * `{ event, attachments }`, where `event` lacks only its identity and its
 * recorded time.
 */
export function createEventSchema({ clock, entries }) {
  return v.lazy(values => {
    if (!values.isCorrection) {
      return v.pipe(
        v.object(createContentSchemas(values.type, clock)),
        v.transform(buildOriginalOutput),
      );
    }
    const target = findEntry(entries, values.correctsEventId);
    if (!target) {
      return v.object({ correctsEventId: v.never('correctionTargetRequired') });
    }
    return v.pipe(
      values.isVoid
        ? createVoidSchema(target)
        : createReplacementSchema(target, values.type, clock),
      v.transform(fields => buildCorrectionOutput(fields, target)),
      v.forward(
        v.check(output => hasChanges(output, target), 'correctionUnchanged'),
        ['correctsEventId'],
      ),
    );
  });
}

function createContentSchemas(type, clock) {
  const bodySchema = createTextSchema(MAX_BODY_LENGTH);
  return {
    type: v.picklist(CONTENT_TYPES, 'choiceRequired'),
    speaker: v.picklist(getValidSpeakers(type), 'choiceRequired'),
    occurredAt: v.pipe(
      v.object(
        {
          epochMs: v.pipe(v.number(), v.transform(truncateToMinute)),
          utcOffsetMinutes: v.number(),
        },
        'dateRequired',
      ),
      v.check(
        ({ epochMs }) => epochMs <= clock.getCurrentTime() + DAY_MS,
        'tooFarInFuture',
      ),
    ),
    amount: amountSchema,
    body:
      type === 'offer'
        ? rejectEmpty(bodySchema, 'offerBodyRequired')
        : bodySchema,
    contactChannel: v.nullable(v.picklist(CONTACT_CHANNELS, 'choiceRequired')),
    attendees: mapEmptyToNull(noteSchema),
    attachments: attachmentsSchema,
  };
}

function createReplacementSchema(target, type, clock) {
  const attachmentIds = target.attachments.map(attachment => attachment.id);
  return v.object({
    correctionReason: correctionReasonSchema,
    isVoid: v.literal(false),
    supersededAttachmentIds: v.array(
      v.picklist(attachmentIds, 'choiceRequired'),
    ),
    ...createContentSchemas(type, clock),
  });
}

// Voiding hides the content inputs, so it keeps the effective content and does
// not validate it again.
function createVoidSchema(target) {
  return v.pipe(
    v.object({
      correctionReason: correctionReasonSchema,
      isVoid: v.literal(true),
      attachments: attachmentsSchema,
    }),
    v.transform(fields => ({
      ...buildCorrectionFormValues(target),
      amount: target.effective.amountYen,
      attendees: target.effective.attendees,
      ...fields,
    })),
  );
}

function hasChanges({ event, attachments }, target) {
  return (
    attachments.length > 0 ||
    listChangedFields(target.effective, event).length > 0
  );
}

function buildOriginalOutput(fields) {
  const event = {
    type: fields.type,
    speaker: fields.speaker,
    occurredAt: fields.occurredAt.epochMs,
    utcOffsetMinutes: fields.occurredAt.utcOffsetMinutes,
    amountYen: fields.amount,
    body: fields.body,
    contactChannel: fields.contactChannel,
    attendees: fields.attendees,
    correctsEventId: null,
    correctedType: null,
    correctionReason: null,
    isVoid: false,
    supersededAttachmentIds: [],
  };
  return { event, attachments: fields.attachments };
}

function buildCorrectionOutput(fields, target) {
  const event = {
    ...buildOriginalOutput(fields).event,
    type: 'correction',
    correctsEventId: target.original.id,
    correctedType: fields.type,
    correctionReason: fields.correctionReason,
    isVoid: fields.isVoid,
    supersededAttachmentIds: fields.supersededAttachmentIds,
  };
  return { event, attachments: fields.attachments };
}
