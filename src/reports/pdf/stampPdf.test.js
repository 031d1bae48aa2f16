import { PageSizes, PDFDocument } from 'pdf-lib';
import { listDrawnTexts } from '../../../test/app/listDrawnTexts';
import { buildTokyoInstant } from '../../../test/builders';
import { stampPdf } from './stampPdf';

async function stampTwoPages(audience) {
  const source = await PDFDocument.create();
  source.setCreator('Mozilla/5.0 (Linux; Android 16; Pixel 9)');
  source.addPage(PageSizes.A4);
  source.addPage(PageSizes.A4);
  const { base64 } = await stampPdf(await source.saveAsBase64(), {
    caseNumber: 14,
    audience,
    instant: buildTokyoInstant('2027-04-01T08:30:59'),
  });
  return PDFDocument.load(base64, { updateMetadata: false });
}

it('draws the header and the page number on every page', async () => {
  const pdfDocument = await stampTwoPages('internal');

  const header = [
    'Case #14 | INTERNAL',
    'Exported 2027-04-01 08:30 (UTC+09:00)',
  ];
  expect(pdfDocument.getPages().map(listDrawnTexts)).toEqual([
    [...header, 'page 1 / 2'],
    [...header, 'page 2 / 2'],
  ]);
});

it('omits the internal marking for the partner', async () => {
  const pdfDocument = await stampTwoPages('partner');

  expect(listDrawnTexts(pdfDocument.getPage(0))[0]).toBe('Case #14');
});

it('replaces the user agent in the metadata', async () => {
  const pdfDocument = await stampTwoPages('partner');

  expect(pdfDocument.getCreator()).toBe('Oriai');
});
