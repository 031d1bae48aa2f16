import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import { formatUtcOffset, getWallClock } from '../../domain/time';
import { PAGE_MARGINS } from './pageStyle';

const APP_NAME = 'Oriai';
const TEXT_COLOR = rgb(0.32, 0.35, 0.41);

// In points. A baseline is measured from the nearest edge of the page.
const FONT_SIZE = 8;
const HEADER_BASELINE = 37;
const FOOTER_BASELINE = 26;

/**
 * Draws the header and the page number on every page of `pdfBase64`, because
 * WebKit can't repeat them from CSS. Returns `{ base64, pageCount }`.
 *
 * The stamps are ASCII in every language: the standard PDF fonts have no
 * Japanese glyphs.
 */
export async function stampPdf(pdfBase64, { caseNumber, audience, instant }) {
  const pdfDocument = await PDFDocument.load(pdfBase64);
  const font = await pdfDocument.embedFont(StandardFonts.Helvetica);
  const measureText = text => font.widthOfTextAtSize(text, FONT_SIZE);

  const marking = audience === 'internal' ? ' | INTERNAL' : '';
  const caseText = `Case #${caseNumber}${marking}`;
  const { date, time } = getWallClock(instant);
  const timeText = `Exported ${date} ${time} (${formatUtcOffset(instant.utcOffsetMinutes)})`;

  const pages = pdfDocument.getPages();
  for (const [index, page] of pages.entries()) {
    const { width, height } = page.getSize();
    const pageText = `page ${index + 1} / ${pages.length}`;
    page.setFont(font);
    page.setFontSize(FONT_SIZE);
    page.setFontColor(TEXT_COLOR);
    page.drawText(caseText, {
      x: PAGE_MARGINS.left,
      y: height - HEADER_BASELINE,
    });
    page.drawText(timeText, {
      x: width - PAGE_MARGINS.right - measureText(timeText),
      y: height - HEADER_BASELINE,
    });
    page.drawText(pageText, {
      x: (width - measureText(pageText)) / 2,
      y: FOOTER_BASELINE,
    });
  }

  // The web view's own values can name the device and its system version.
  pdfDocument.setCreator(APP_NAME);
  pdfDocument.setProducer(APP_NAME);
  pdfDocument.setTitle(caseText);
  return { base64: await pdfDocument.saveAsBase64(), pageCount: pages.length };
}
