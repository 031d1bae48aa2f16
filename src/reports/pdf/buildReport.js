import { buildAmountTrend } from '../../domain/amountTrend';
import { getDisplayStatus } from '../../domain/caseStatus';
import { groupByKey } from '../../domain/collections';
import { listChangedFields } from '../../domain/corrections';
import { getContentType, isExchangeType } from '../../domain/eventTypes';
import { isEffectiveExchange, listEntryEvents } from '../../domain/timeline';

const SELECTOR_BY_AUDIENCE = {
  internal: selectInternalContent,
  partner: selectPartnerContent,
};

/**
 * Everything that the PDF for `audience` prints. This is the only filter: the
 * template and the stamps receive nothing else. Stored fields are copied by
 * name, so that a new column stays out of the partner's copy by default.
 */
export function buildReport(caseDetail, { audience, companyName }) {
  const selectContent = SELECTOR_BY_AUDIENCE[audience];
  if (!selectContent) {
    throw new Error(
      `audience must be internal or partner, received ${audience}`,
    );
  }
  const { caseRecord, agreement } = caseDetail;
  const { entries, rows, entryNumbers, internal } = selectContent(caseDetail);
  const countedEntries = entries.filter(entry => !entry.isVoid);
  return {
    audience,
    companyName,
    caseNumber: caseRecord.caseNumber,
    name: caseRecord.name,
    partnerName: caseRecord.partnerName,
    personInCharge: caseRecord.personInCharge,
    priceBasis: caseRecord.priceBasis,
    status: getDisplayStatus(caseRecord),
    firstEvent: copyEntryTime(countedEntries.at(0)),
    lastEvent: copyEntryTime(countedEntries.at(-1)),
    rows: assignAttachmentReferences(rows),
    trend: buildTrendRows(entries, entryNumbers),
    agreement: agreement && copyAgreement(agreement),
    internal,
  };
}

function selectPartnerContent(caseDetail) {
  const entries = caseDetail.entries.filter(isEffectiveExchange);
  // A gap in `seq` would reveal an omitted entry.
  const entryNumbers = new Map(
    entries.map((entry, index) => [entry.original.id, index + 1]),
  );
  const rows = entries.map(entry => ({
    ...copyEventValues(entry.effective),
    number: entryNumbers.get(entry.original.id),
    attachments: listPartnerAttachments(entry).map(copyAttachment),
    isCorrected: entry.corrections.length > 0,
  }));
  return { entries, rows, entryNumbers, internal: null };
}

// A file that was attached to an internal check stays internal, even after a
// correction has turned the entry into an offer.
function listPartnerAttachments(entry) {
  const internalEventIds = new Set(
    listEntryEvents(entry)
      .filter(isInternalEvent)
      .map(event => event.id),
  );
  return entry.attachments.filter(
    ({ isSuperseded, eventId }) =>
      !isSuperseded && !internalEventIds.has(eventId),
  );
}

function selectInternalContent(caseDetail) {
  const { caseRecord, entries, changes, sourceCase, renegotiations } =
    caseDetail;
  return {
    entries,
    rows: entries.flatMap(buildInternalRows),
    entryNumbers: new Map(
      entries.map(({ original }) => [original.id, original.seq]),
    ),
    internal: {
      // `startDate` reveals the time spent before the first exchange.
      startDate: caseRecord.startDate,
      memo: caseRecord.memo,
      terminalReason: caseRecord.terminalReason,
      sourceCaseNumber: sourceCase?.caseNumber ?? null,
      renegotiationNumbers: renegotiations.map(item => item.caseNumber),
      changes,
      // Void and superseded values are printed too, so they count.
      entryCount: entries.filter(hasInternalEvent).length,
    },
  };
}

function buildInternalRows(entry) {
  const events = listEntryEvents(entry);
  const attachments = groupByKey(entry.attachments, item => item.eventId);
  return events.map((event, index) => ({
    ...copyEventValues(event),
    number: event.seq,
    attachments: (attachments.get(event.id) ?? []).map(copyAttachment),
    createdAt: event.createdAt,
    createdUtcOffsetMinutes: event.createdUtcOffsetMinutes,
    isVoid: entry.isVoid,
    effectiveNumber: entry.effective.seq,
    effectiveAmountYen: entry.effective.amountYen,
    effectiveTime: copyEntryTime(entry),
    supersededFields: listChangedFields(event, entry.effective),
    correction:
      index === 0
        ? null
        : {
            originalNumber: entry.original.seq,
            reason: event.correctionReason,
            isVoid: event.isVoid,
            changedFields: listChangedFields(events[index - 1], event),
          },
  }));
}

function isInternalEvent(event) {
  return !isExchangeType(getContentType(event));
}

function hasInternalEvent(entry) {
  return listEntryEvents(entry).some(isInternalEvent);
}

function assignAttachmentReferences(rows) {
  let attachmentCount = 0;
  return rows.map(row => ({
    ...row,
    attachments: row.attachments.map(attachment => {
      attachmentCount += 1;
      return { ...attachment, reference: `A${attachmentCount}` };
    }),
  }));
}

function buildTrendRows(entries, entryNumbers) {
  const previousAmounts = new Map();
  return buildAmountTrend(entries).map(point => {
    const { speaker, amountYen } = point;
    const changeYen = previousAmounts.has(speaker)
      ? amountYen - previousAmounts.get(speaker)
      : null;
    previousAmounts.set(speaker, amountYen);
    return {
      number: entryNumbers.get(point.eventId),
      occurredAt: point.occurredAt,
      utcOffsetMinutes: point.utcOffsetMinutes,
      speaker,
      amountYen,
      changeYen,
    };
  });
}

function copyEntryTime(entry) {
  if (!entry) {
    return null;
  }
  const { occurredAt, utcOffsetMinutes } = entry.effective;
  return { occurredAt, utcOffsetMinutes };
}

function copyEventValues(event) {
  return {
    type: getContentType(event),
    speaker: event.speaker,
    occurredAt: event.occurredAt,
    utcOffsetMinutes: event.utcOffsetMinutes,
    amountYen: event.amountYen,
    body: event.body,
    contactChannel: event.contactChannel,
    attendees: event.attendees,
  };
}

function copyAttachment(attachment) {
  return {
    originalName: attachment.originalName,
    mimeType: attachment.mimeType,
    recordedAt: attachment.recordedAt,
    utcOffsetMinutes: attachment.utcOffsetMinutes,
    isSuperseded: attachment.isSuperseded,
  };
}

function copyAgreement(agreement) {
  return {
    agreedOn: agreement.agreedOn,
    effectiveOn: agreement.effectiveOn,
    ourConfirmer: agreement.ourConfirmer,
    theirConfirmer: agreement.theirConfirmer,
    terms: agreement.terms.map(({ itemName, before, after, amountYen }) => ({
      itemName,
      before,
      after,
      amountYen,
    })),
  };
}
