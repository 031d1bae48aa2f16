import {
  renderBadge,
  renderEmptyMessage,
  renderRow,
  renderTable,
} from './elements';
import { markup } from './markup';

// A longer body, such as a pasted e-mail, gets the width of the page.
const MAX_COLUMN_BODY_LENGTH = 300;

export function renderTimeline({ rows, internal }, context) {
  const { t, formatter, renderAmount } = context;
  if (rows.length === 0) {
    return renderEmptyMessage(t('report.empty.timeline'));
  }
  const renderDetails = internal ? renderInternalDetails : renderPartnerDetails;
  const columns = [
    {
      heading: t('report.label.number'),
      className: 'compact',
      renderCell: row => row.number,
    },
    {
      heading: t('report.label.dateTime'),
      className: 'time',
      renderCell: row =>
        renderTrendValue(
          row,
          'occurredAt',
          formatter.formatOccurredAt(row),
          () => formatter.formatOccurredAt(row.effectiveTime),
        ),
    },
    {
      heading: t('report.label.typeAndSpeaker'),
      className: internal ? 'speaker' : 'company',
      renderCell: row => renderTypeAndSpeaker(row, context),
    },
    {
      heading: t('record.field.body'),
      renderCell: row => renderDetails(row, context),
    },
    {
      heading: t('record.field.amountYen'),
      className: 'compact amount',
      renderCell: row =>
        renderTrendValue(row, 'amountYen', renderAmount(row.amountYen), () =>
          renderAmount(row.effectiveAmountYen),
        ),
    },
  ];
  return [
    context.renderPriceBasis(),
    renderTable(columns, rows, {
      getRowClass: row => row.correction && 'chained',
      renderExtraRow: renderLongBodyRow,
    }),
  ];
}

/** Strikes `content` through unless it is the effective value of `field`. */
function renderValue(row, field, content) {
  const isSuperseded = row.isVoid || row.supersededFields?.includes(field);
  return isSuperseded ? markup`<s>${content}</s>` : content;
}

// A correction stores every value, but repeats only the text that it changed.
function isTextPrinted(row, field) {
  return row.correction
    ? row.correction.changedFields.includes(field)
    : Boolean(row[field]);
}

function hasLongBody(row) {
  return row.body.length > MAX_COLUMN_BODY_LENGTH;
}

function renderLongBodyRow(row) {
  if (!isTextPrinted(row, 'body') || !hasLongBody(row)) {
    return null;
  }
  const body = renderValue(row, 'body', row.body);
  return renderRow(
    markup`<td></td><td colspan="4">${body}</td>`,
    'continuation',
  );
}

function renderTypeAndSpeaker(row, { t, translateTerm, getSpeakerName }) {
  const type = renderValue(row, 'type', translateTerm(`type.${row.type}`));
  const speaker = renderValue(row, 'speaker', getSpeakerName(row.speaker));
  const heading = row.correction ? t('record.type.correction') : type;
  return [
    markup`<b>${heading}</b>`,
    row.correction && isTextPrinted(row, 'type') && markup`<p>${type}</p>`,
    isTextPrinted(row, 'speaker') &&
      markup`<p class="speaker-name">${speaker}</p>`,
  ];
}

/**
 * An original's value, and under it the one that replaced it: the trend lists
 * the effective time and amount under the number of the original.
 */
function renderTrendValue(row, field, content, renderEffectiveContent) {
  const isCorrected =
    !row.correction && !row.isVoid && row.supersededFields?.includes(field);
  return [
    renderValue(row, field, content),
    isCorrected && markup`<p>${renderEffectiveContent()}</p>`,
  ];
}

function renderPartnerDetails(row, context) {
  return [
    renderContent(row, context),
    row.isCorrected &&
      markup`<p>${renderBadge(context.t('record.corrected'))}</p>`,
  ];
}

function renderInternalDetails(row, context) {
  const { t, formatter, formatLabeledText } = context;
  const recordedTime = formatLabeledText(
    t('record.field.recordedAt'),
    formatter.formatCreatedAt(row),
  );
  return [
    row.correction
      ? renderCorrectionHeading(row, t)
      : renderCorrectedHeading(row, t),
    renderContent(row, context),
    row.correction &&
      markup`<p>${formatLabeledText(t('report.label.reason'), row.correction.reason)}</p>`,
    markup`<p class="note">${recordedTime}</p>`,
  ];
}

function renderCorrectedHeading(row, t) {
  if (row.number === row.effectiveNumber) {
    return null;
  }
  return renderHeading(
    t('report.correctedBy', { number: row.effectiveNumber }),
    [row.isVoid && renderBadge(t('record.void'))],
  );
}

function renderCorrectionHeading({ number, effectiveNumber, correction }, t) {
  const { originalNumber, isVoid } = correction;
  const isLatest = number === effectiveNumber;
  return renderHeading(t('report.corrects', { number: originalNumber }), [
    isVoid && renderBadge(t('record.void')),
    !isLatest && renderBadge(t('report.correctedAgain')),
    isLatest && !isVoid && renderBadge(t('record.effective'), 'effective'),
  ]);
}

function renderHeading(text, badges) {
  return markup`<p><b class="correction">${text}</b> ${badges}</p>`;
}

function renderContent(row, { t, formatter, formatLabeledText }) {
  const body =
    isTextPrinted(row, 'body') &&
    !hasLongBody(row) &&
    renderValue(row, 'body', formatter.formatEventField(row, 'body'));
  const notes = ['contactChannel', 'attendees']
    .filter(field => isTextPrinted(row, field))
    .map(field => {
      const text = formatLabeledText(
        t(`record.field.${field}`),
        formatter.formatEventField(row, field),
      );
      return renderValue(row, field, text);
    });
  if (row.attachments.length > 0) {
    notes.push([
      formatLabeledText(t('record.field.attachments'), ''),
      row.attachments.map(renderAttachmentReference),
    ]);
  }
  return [
    body && markup`<p>${body}</p>`,
    notes.map(note => markup`<p class="note">${note}</p>`),
  ];
}

function renderAttachmentReference({ reference, isSuperseded }) {
  return isSuperseded ? markup`<s>[${reference}]</s> ` : `[${reference}] `;
}
