import { buildReport } from '../src/reports/pdf/buildReport';
import { renderReportHtml } from '../src/reports/pdf/renderReportHtml';
import { createFixedClock } from './domainBuilders';
import { buildCaseDetail } from './reportBuilders';

export function renderHtml(
  caseFields,
  {
    audience = 'internal',
    companyName = '',
    language = 'en',
    clock = createFixedClock(),
  } = {},
) {
  const report = buildReport(buildCaseDetail(caseFields), {
    audience,
    companyName,
  });
  return renderReportHtml(report, { language, clock });
}

/** The text of the body, with struck-through text between tildes. */
export function renderText(caseFields, options) {
  return renderHtml(caseFields, options)
    .split('</head>')[1]
    .replace(/<\/?s>/g, '~')
    .replace(/(<[^>]+>|\s)+/g, ' ');
}
