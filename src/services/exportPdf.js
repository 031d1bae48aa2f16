import { formatFileTimestamp, getCurrentInstant } from '../domain/time';
import { buildReport } from '../reports/pdf/buildReport';
import { PAGE_MARGINS } from '../reports/pdf/pageStyle';
import { renderReportHtml } from '../reports/pdf/renderReportHtml';
import { stampPdf } from '../reports/pdf/stampPdf';
import { getCaseDetail } from '../storage/caseDetailRepository';
import { getSettings } from '../storage/settingsRepository';
import { writeExportFile } from './writeExportFile';

/**
 * Writes the record of case `caseId` for an `audience` of `internal` or
 * `partner`. Returns `{ path, pageCount, sizeBytes, internalEntryCount }`, the
 * last being the number of internal checks and notes that the file prints.
 */
export async function exportPdf(dataStore, { caseId, audience, language }) {
  const { database, platform } = dataStore;
  const { clock, fileStore, pdfRenderer } = platform;
  const instant = getCurrentInstant(clock);
  const { companyName } = await getSettings(database);
  const report = buildReport(
    await database.runRead(reader => getCaseDetail(reader, caseId)),
    { audience, companyName },
  );
  const { caseNumber } = report;

  const renderedPdf = await pdfRenderer.renderPdf({
    html: renderReportHtml(report, { language, clock }),
    margins: PAGE_MARGINS,
  });
  const { base64, pageCount } = await stampPdf(renderedPdf, {
    caseNumber,
    audience,
    instant,
  });

  const fileName = `oriai-case-${caseNumber}-${audience}-${formatFileTimestamp(instant)}.pdf`;
  return writeExportFile(platform, fileName, async path => {
    await fileStore.writeBase64(path, base64);
    return {
      path,
      pageCount,
      sizeBytes: await fileStore.getFileSize(path),
      internalEntryCount: report.internal?.entryCount ?? 0,
    };
  });
}
