import { formatFileTimestamp, getCurrentInstant } from '../domain/time';
import { listTimelineRows } from '../domain/timeline';
import { buildCsvColumns } from '../reports/csv/csvColumns';
import { openCsvWriter } from '../reports/csv/csvWriter';
import { listTerms } from '../storage/agreementRepository';
import { countCases, listExportCases } from '../storage/caseExportRepository';
import { listEntries } from '../storage/eventRepository';
import { writeExportFile } from './writeExportFile';

const ITEM_READER_BY_TABLE = {
  cases: (reader, caseRow) => [{ caseRow }],
  events: listEventItems,
  terms: listTermItems,
};

/**
 * Writes a `table` of `cases`, `events` or `terms`, and returns
 * `{ path, rowCount }`. `onProgress` receives values from 0 to 1.
 *
 * The unit of reading is one case, because only a whole case determines which
 * of its events are effective. Memory and mutex hold time are therefore those
 * of opening the largest case.
 */
export async function exportCsv(dataStore, { table, language, onProgress }) {
  const { database, platform } = dataStore;
  const listItems = ITEM_READER_BY_TABLE[table];
  if (!listItems) {
    throw new Error(`table must be cases, events or terms, received ${table}`);
  }
  const columns = buildCsvColumns(table, language);
  const headings = columns.map(([heading]) => heading);
  const buildRow = item => columns.map(([, getCell]) => getCell(item));
  const timestamp = formatFileTimestamp(getCurrentInstant(platform.clock));
  const fileName = `oriai-${table}-internal-${timestamp}.csv`;

  return writeExportFile(platform, fileName, async path => {
    const writer = await openCsvWriter(platform.fileStore, path, headings);
    await visitCases(database, onProgress, async caseRow => {
      const items = await database.runRead(reader =>
        listItems(reader, caseRow),
      );
      await writer.addRows(items.map(buildRow));
    });
    const rowCount = await writer.close();
    onProgress?.(1);
    return { path, rowCount };
  });
}

async function visitCases(database, onProgress, visitCase) {
  const caseCount = await countCases(database);
  let visitedCount = 0;
  let caseRows = await listExportCases(database);
  while (caseRows.length > 0) {
    // A case that is created during the export isn't in `caseCount`.
    onProgress?.(visitedCount / Math.max(caseCount, visitedCount + 1));
    for (const caseRow of caseRows) {
      await visitCase(caseRow);
    }
    visitedCount += caseRows.length;
    caseRows = await listExportCases(database, caseRows.at(-1));
  }
}

async function listEventItems(reader, caseRow) {
  const entries = await listEntries(reader, caseRow.id);
  return listTimelineRows(entries).map(row => ({ ...row, caseRow }));
}

async function listTermItems(reader, caseRow) {
  if (!caseRow.hasAgreement) {
    return [];
  }
  const terms = await listTerms(reader, caseRow.agreementId);
  return terms.map(term => ({ term, caseRow }));
}
