import { renderPropertyTable, renderTable } from './elements';
import { markup } from './markup';

export function renderSummary(report, context) {
  const { t, formatter, renderAmount } = context;
  const { agreement, internal, trend } = report;
  const latestAmountField = agreement ? 'lastOffered' : 'latestAmount';
  const formatOptionalDate = date => date && formatter.formatCalendarDate(date);
  const renderPointAmount = point => renderAmount(point?.amountYen ?? null);
  const renderEventDate = event =>
    event
      ? formatter.formatInstantDate(event.occurredAt, event.utcOffsetMinutes)
      : markup`<span class="muted">${t('record.noRecord')}</span>`;

  return renderPropertyTable([
    [
      [t('report.label.caseNumber'), `#${report.caseNumber}`],
      [t('record.field.status'), t(`record.status.${report.status}`)],
    ],
    [
      internal
        ? [t('record.field.startDate'), formatOptionalDate(internal.startDate)]
        : [t('report.label.firstEvent'), renderEventDate(report.firstEvent)],
      [t('report.label.lastEvent'), renderEventDate(report.lastEvent)],
    ],
    [
      [t('report.label.firstAmount'), renderPointAmount(trend.at(0))],
      [t(`record.field.${latestAmountField}`), renderPointAmount(trend.at(-1))],
    ],
    [[t('record.field.priceBasis'), report.priceBasis]],
    ['agreedOn', 'effectiveOn'].map(field => [
      t(`record.field.${field}`),
      formatOptionalDate(agreement?.[field]),
    ]),
    [[t('report.label.contents'), t(`report.${report.audience}.contents`)]],
    ...(internal ? listInternalProperties(internal, t) : []),
  ]);
}

function listInternalProperties(internal, t) {
  const relatedCases = internal.renegotiationNumbers.map(caseNumber =>
    t('record.renegotiatedIn', { caseNumber }),
  );
  if (internal.sourceCaseNumber !== null) {
    relatedCases.unshift(
      t('record.renegotiationOf', { caseNumber: internal.sourceCaseNumber }),
    );
  }
  return [
    [[t('report.label.relatedCases'), relatedCases.join('\n')]],
    [[t('record.field.terminalReason'), internal.terminalReason]],
    [[t('record.field.memo'), internal.memo]],
  ];
}

export function renderParties(report, { translateTerm }) {
  const buildPair = (source, field) => [
    translateTerm(`field.${field}`),
    source?.[field],
  ];
  return renderPropertyTable([
    [
      buildPair(report, 'partnerName'),
      buildPair(report.agreement, 'theirConfirmer'),
    ],
    [buildPair(report, 'companyName')],
    [
      buildPair(report, 'personInCharge'),
      buildPair(report.agreement, 'ourConfirmer'),
    ],
  ]);
}

export function renderCaseChanges({ internal }, { t, formatter }) {
  if (!internal || internal.changes.length === 0) {
    return null;
  }
  const columns = [
    {
      heading: t('report.label.dateTime'),
      className: 'time',
      renderCell: change =>
        formatter.formatDateTime(change.changedAt, change.utcOffsetMinutes),
    },
    {
      heading: t('report.label.changedField'),
      className: 'compact',
      renderCell: change => t(`record.field.${change.field}`),
    },
    ...['oldValue', 'newValue'].map(valueKey => ({
      heading: t(`report.label.${valueKey}`),
      className: 'comparison',
      renderCell: change =>
        formatter.formatCaseField(change.field, change[valueKey]),
    })),
  ];
  return markup`<h3>${t('report.section.changes')}</h3>
    ${renderTable(columns, internal.changes)}`;
}
