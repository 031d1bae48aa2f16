import { PageSizes, PDFDocument } from 'pdf-lib';
import { createWorkbook } from './createWorkbook';
import { drawDocument } from './drawDocument';

const FORMAT_BY_EXTENSION = {
  pdf: { type: 'application/pdf', createContent: createPdf },
  png: { type: 'image/png', createContent: createImage },
  xlsx: {
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    createContent: createWorkbook,
  },
};

async function createImage(content) {
  return (await fetch(drawDocument(content).toDataURL())).blob();
}

// The page is an image because pdf-lib's standard fonts have no Japanese.
async function createPdf(content) {
  const pdf = await PDFDocument.create();
  const image = await pdf.embedJpg(
    drawDocument(content).toDataURL('image/jpeg'),
  );
  const page = pdf.addPage(PageSizes.A4);
  page.drawImage(image, page.getSize());
  pdf.setTitle(content.title);
  return pdf.save();
}

/** Creates a File in the format that the extension of `content.name` names. */
export async function createSampleFile(content) {
  const { type, createContent } =
    FORMAT_BY_EXTENSION[content.name.split('.').at(-1)];
  return new File([await createContent(content)], content.name, { type });
}
