import Papa from 'papaparse';
import { escapeCellText } from './escapeCellText';

// Without it, Japanese Excel decodes the file as Shift_JIS.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';

export const BATCH_ROW_COUNT = 500;

/**
 * Starts the CSV file at `path` with its `headings`. `addRows` appends full
 * batches, and `close` appends the rest and returns the row count. A cell is
 * text, a number, null for an empty cell, or `{ date }` for a date that the
 * spreadsheet should parse.
 */
export async function openCsvWriter(fileStore, path, headings) {
  await fileStore.writeText(path, BYTE_ORDER_MARK + serializeRows([headings]));
  let pendingRows = [];
  let rowCount = 0;

  async function flushRows() {
    await fileStore.appendText(path, serializeRows(pendingRows));
    rowCount += pendingRows.length;
    pendingRows = [];
  }

  async function addRows(rows) {
    for (const row of rows) {
      pendingRows.push(row);
      if (pendingRows.length === BATCH_ROW_COUNT) {
        await flushRows();
      }
    }
  }

  async function close() {
    if (pendingRows.length > 0) {
      await flushRows();
    }
    return rowCount;
  }

  return { addRows, close };
}

// Papa's `escapeFormulae` is unused. Its default pattern misses text with a
// line break, and a custom one can't tell a date cell from a part number such
// as 2301-05-06.
function serializeRows(rows) {
  const values = rows.map(row => row.map(getCellValue));
  const options = {
    newline: LINE_ENDING,
    quotes: value => typeof value === 'string',
  };
  return Papa.unparse(values, options) + LINE_ENDING;
}

function getCellValue(cell) {
  return typeof cell === 'string' ? escapeCellText(cell) : (cell?.date ?? cell);
}
