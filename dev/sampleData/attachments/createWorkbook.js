import { BlobWriter, TextReader, ZipWriter } from '@zip.js/zip.js';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const SPREADSHEET_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPE_PREFIX = 'application/vnd.openxmlformats';

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="${TYPE_PREFIX}-package.relationships+xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${TYPE_PREFIX}-officedocument.spreadsheetml.sheet.main+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${TYPE_PREFIX}-officedocument.spreadsheetml.worksheet+xml"/>
  </Types>`,
  '_rels/.rels': buildRelationshipXml('officeDocument', 'xl/workbook.xml'),
  'xl/_rels/workbook.xml.rels': buildRelationshipXml(
    'worksheet',
    'worksheets/sheet1.xml',
  ),
  'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets>
  </workbook>`,
};

function buildRelationshipXml(type, target) {
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>
  </Relationships>`;
}

function buildTextCellXml(text) {
  const escapedText = new XMLSerializer().serializeToString(new Text(text));
  return `<c t="inlineStr"><is><t>${escapedText}</t></is></c>`;
}

function buildSheetXml({ title, rows }) {
  const rowsXml = rows
    .map(
      row =>
        `<row>${buildTextCellXml(row.label)}<c><v>${row.amountYen}</v></c></row>`,
    )
    .join('');
  return `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <cols><col min="1" max="2" width="24" customWidth="1"/></cols>
    <sheetData><row>${buildTextCellXml(title)}</row>${rowsXml}</sheetData>
  </worksheet>`;
}

/** Returns an .xlsx Blob with one sheet: the title, then the rows. */
export async function createWorkbook(content) {
  const parts = {
    ...FIXED_PARTS,
    'xl/worksheets/sheet1.xml': buildSheetXml(content),
  };
  const writer = new ZipWriter(new BlobWriter(), { useWebWorkers: false });
  for (const [path, xml] of Object.entries(parts)) {
    await writer.add(path, new TextReader(xml));
  }
  return writer.close();
}
