import { renderBadge, renderEmptyMessage, renderTable } from './elements';
import { markup } from './markup';

const NOT_APPLICABLE = markup`<span class="muted">–</span>`;
const SYMBOL_BY_SIGN = { '-1': '−', 0: '±', 1: '+' };

export function renderTrend({ trend }, context) {
  const { t, formatter } = context;
  if (trend.length === 0) {
    return renderEmptyMessage(t('report.empty.trend'));
  }
  const columns = [
    {
      heading: t('report.label.number'),
      className: 'compact',
      renderCell: point => point.number,
    },
    {
      heading: t('report.label.date'),
      className: 'time',
      renderCell: point =>
        formatter.formatInstantDate(point.occurredAt, point.utcOffsetMinutes),
    },
    {
      heading: t('record.field.speaker'),
      renderCell: point => context.getSpeakerName(point.speaker),
    },
    {
      heading: t('record.field.amountYen'),
      className: 'compact amount spaced',
      renderCell: point => formatter.formatYen(point.amountYen),
    },
    {
      heading: t('report.label.amountChange'),
      className: 'compact amount',
      renderCell: ({ changeYen }) =>
        changeYen === null
          ? NOT_APPLICABLE
          : SYMBOL_BY_SIGN[Math.sign(changeYen)] +
            formatter.formatYen(Math.abs(changeYen)),
    },
  ];
  return [context.renderPriceBasis(), renderTable(columns, trend)];
}

export function renderTerms({ agreement }, { t, renderAmount }) {
  if (!agreement) {
    return renderEmptyMessage(t('report.empty.terms'));
  }
  const columns = [
    {
      heading: t('record.field.itemName'),
      renderCell: term => markup`<b>${term.itemName}</b>`,
    },
    ...['before', 'after'].map(field => ({
      heading: t(`record.field.${field}`),
      className: 'comparison',
      renderCell: term => term[field] || NOT_APPLICABLE,
    })),
    {
      heading: t('record.field.termAmount'),
      className: 'compact amount',
      renderCell: term => renderAmount(term.amountYen),
    },
  ];
  return renderTable(columns, agreement.terms);
}

export function renderAttachmentIndex({ rows }, { t, formatter }) {
  const attachments = rows.flatMap(row =>
    row.attachments.map(attachment => ({ ...attachment, row })),
  );
  if (attachments.length === 0) {
    return renderEmptyMessage(t('report.empty.attachments'));
  }
  const columns = [
    {
      heading: t('report.label.reference'),
      className: 'compact',
      renderCell: attachment => attachment.reference,
    },
    {
      heading: t('report.label.fileName'),
      renderCell: attachment => renderAttachmentName(attachment, t),
    },
    {
      heading: t('report.label.fileType'),
      className: 'compact spaced',
      renderCell: formatter.formatFileType,
    },
    {
      heading: t('report.label.event'),
      className: 'compact spaced',
      renderCell: ({ row }) => t('record.eventNumber', { seq: row.number }),
    },
    {
      heading: t('record.field.recordedAt'),
      className: 'time',
      renderCell: ({ recordedAt, utcOffsetMinutes }) =>
        formatter.formatDateTime(recordedAt, utcOffsetMinutes),
    },
  ];
  return renderTable(columns, attachments);
}

function renderAttachmentName({ originalName, isSuperseded, row }, t) {
  if (!isSuperseded && !row.isVoid) {
    return originalName;
  }
  const label = t(isSuperseded ? 'record.superseded' : 'record.void');
  return markup`<s>${originalName}</s> ${renderBadge(label)}`;
}
