import {
  renderCaseChanges,
  renderParties,
  renderSummary,
} from './caseSections';
import { markup } from './markup';
import { STYLESHEET } from './pageStyle';
import {
  renderAttachmentIndex,
  renderTerms,
  renderTrend,
} from './tableSections';
import { createTemplateContext } from './templateContext';
import { renderTimeline } from './timelineSection';

// Both phones print in a web view that has JavaScript enabled.
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

/** The HTML document for the result of `buildReport`. */
export function renderReportHtml(report, { language, clock }) {
  const context = createTemplateContext(report, { language, clock });
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${STYLESHEET}</style>
</head>
<body>${renderBody(report, context).html}</body>
</html>`;
}

function renderBody(report, context) {
  const { t } = context;
  const contentBySection = {
    summary: renderSummary(report, context),
    parties: renderParties(report, context),
    timeline: [
      renderTimeline(report, context),
      renderCaseChanges(report, context),
    ],
    trend: renderTrend(report, context),
    terms: renderTerms(report, context),
    attachments: renderAttachmentIndex(report, context),
  };
  const sections = Object.entries(contentBySection).map(
    ([section, content], index) => markup`
      <h2>${index + 1}. ${t(`report.section.${section}`)}</h2>
      ${content}`,
  );
  return markup`
    <p class="eyebrow">${t(`report.${report.audience}.title`)}</p>
    <h1>${report.name}</h1>
    ${sections}`;
}
