import { getDisplayStatus } from '../../domain/caseStatus';
import { getContentType } from '../../domain/eventTypes';
import { formatInOffset, formatUtcOffset } from '../../domain/time';
import { getTranslator } from '../../i18n';

// Excel parses these in every locale.
const DATE_PATTERN = 'YYYY-MM-DD';
const DATE_TIME_PATTERN = 'YYYY-MM-DD HH:mm';

const COLUMN_BUILDER_BY_TABLE = {
  cases: buildCaseColumns,
  events: buildEventColumns,
  terms: buildTermColumns,
};

/**
 * The `[heading, getCell(item)]` pairs of `table`. Every item has a `caseRow`;
 * those of `events` add `event` and `entry`, and those of `terms` add `term`.
 */
export function buildCsvColumns(table, language) {
  const t = getTranslator(language);
  // Translating once keeps i18next out of the work for each row.
  const labels = {
    ...t('record', { returnObjects: true }),
    ...t('report.csv', { returnObjects: true }),
    lastEvent: t('report.label.lastEvent'),
  };
  return [
    // A column marks the file without the title row that breaks sorting.
    [labels.classification, () => labels.internalRecord],
    [labels.caseNumber, ({ caseRow }) => caseRow.caseNumber],
    buildCaseTextColumn('name', labels),
    buildCaseTextColumn('partnerName', labels),
    ...COLUMN_BUILDER_BY_TABLE[table](labels),
  ];
}

function buildCaseColumns(labels) {
  const { field } = labels;
  return [
    buildCaseTextColumn('personInCharge', labels),
    [field.status, ({ caseRow }) => labels.status[getDisplayStatus(caseRow)]],
    buildCaseDateColumn('startDate', labels),
    [labels.lastEvent, ({ caseRow }) => buildLastEventCell(caseRow)],
    [labels.lastSpeaker, ({ caseRow }) => labels.speaker[caseRow.lastSpeaker]],
    [field.lastOffered, ({ caseRow }) => caseRow.latestAmountYen],
    buildCaseTextColumn('priceBasis', labels),
    ...buildAgreementColumns(labels),
    buildCaseTextColumn('terminalReason', labels),
    [labels.sourceCaseNumber, ({ caseRow }) => caseRow.sourceCaseNumber],
    buildCaseTextColumn('memo', labels),
  ];
}

function buildEventColumns(labels) {
  const { field } = labels;
  return [
    [labels.eventNumber, ({ event }) => event.seq],
    [labels.validity, item => labels[getValidity(item)]],
    [field.type, ({ event }) => labels.type[getContentType(event)]],
    [field.speaker, ({ event }) => labels.speaker[event.speaker]],
    [
      field.occurredAt,
      ({ event }) => buildTimeCell(event.occurredAt, event.utcOffsetMinutes),
    ],
    [
      labels.occurredOffset,
      ({ event }) => formatUtcOffset(event.utcOffsetMinutes),
    ],
    [field.amountYen, ({ event }) => event.amountYen],
    buildCaseTextColumn('priceBasis', labels),
    [field.body, ({ event }) => event.body],
    [
      field.contactChannel,
      ({ event }) => labels.contactChannel[event.contactChannel],
    ],
    [field.attendees, ({ event }) => event.attendees],
    [
      field.attachments,
      item => joinAttachmentNames(item, { isSuperseded: false }),
    ],
    [
      labels.supersededAttachments,
      item => joinAttachmentNames(item, { isSuperseded: true }),
    ],
    [
      labels.correctedNumber,
      ({ event, entry }) => (event.correctsEventId ? entry.original.seq : null),
    ],
    [field.correctionReason, ({ event }) => event.correctionReason],
    [
      field.recordedAt,
      ({ event }) =>
        buildTimeCell(event.createdAt, event.createdUtcOffsetMinutes),
    ],
    [
      labels.recordedOffset,
      ({ event }) => formatUtcOffset(event.createdUtcOffsetMinutes),
    ],
  ];
}

function buildTermColumns(labels) {
  const { field } = labels;
  return [
    [labels.termNumber, ({ term }) => term.order],
    [field.itemName, ({ term }) => term.itemName],
    [field.before, ({ term }) => term.before],
    [field.after, ({ term }) => term.after],
    [field.termAmount, ({ term }) => term.amountYen],
    buildCaseTextColumn('priceBasis', labels),
    ...buildAgreementColumns(labels),
  ];
}

function buildAgreementColumns(labels) {
  return [
    buildCaseDateColumn('agreedOn', labels),
    buildCaseDateColumn('effectiveOn', labels),
    buildCaseTextColumn('ourConfirmer', labels),
    buildCaseTextColumn('theirConfirmer', labels),
  ];
}

function buildCaseTextColumn(field, labels) {
  return [labels.field[field], ({ caseRow }) => caseRow[field]];
}

function buildCaseDateColumn(field, labels) {
  return [
    labels.field[field],
    ({ caseRow }) => caseRow[field] && { date: caseRow[field] },
  ];
}

function buildLastEventCell({ lastEventAt, lastEventUtcOffsetMinutes }) {
  return lastEventAt === null
    ? null
    : buildTimeCell(lastEventAt, lastEventUtcOffsetMinutes, DATE_PATTERN);
}

function buildTimeCell(epochMs, utcOffsetMinutes, pattern = DATE_TIME_PATTERN) {
  return { date: formatInOffset(epochMs, utcOffsetMinutes, pattern) };
}

function getValidity({ event, entry }) {
  if (entry.isVoid) {
    return 'void';
  }
  return event === entry.effective ? 'effective' : 'supersededEvent';
}

// The effective row lists all of the entry's files, so that it stands alone.
function joinAttachmentNames({ event, entry }, { isSuperseded }) {
  return entry.attachments
    .filter(
      attachment =>
        (event === entry.effective || attachment.eventId === event.id) &&
        attachment.isSuperseded === isSuperseded,
    )
    .map(attachment => attachment.originalName)
    .join('\n');
}
