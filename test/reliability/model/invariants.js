import { exportPdf } from '../../../src/services/exportPdf';
import { AMOUNT_MARKER_PATTERN, TEXT_MARKER_PATTERN } from './buildSteps';
import {
  buildExpectedSummary,
  listExchangedAmounts,
  listPartnerTexts,
} from './expectedValues';
import { readCaseRow } from './runRequest';

const INSERT_ONLY_TABLES = [
  'events',
  'attachments',
  'agreements',
  'agreed_terms',
];

export async function readInsertOnlyRows({ database }) {
  const tables = await Promise.all(
    INSERT_ONLY_TABLES.map(table => database.execute(`SELECT * FROM ${table}`)),
  );
  return tables.flat().map(row => JSON.stringify(row));
}

export async function expectRowsUnchanged(dataStore, oldRows) {
  const currentRows = new Set(await readInsertOnlyRows(dataStore));
  expect(oldRows.filter(row => !currentRows.has(row))).toEqual([]);
}

export async function expectStatusesToMatch({ database }, expectedCases) {
  const rows = await database.execute(
    'SELECT caseNumber, status FROM cases ORDER BY caseNumber',
  );
  expect(rows).toEqual(
    expectedCases.map(({ caseNumber, status }) => ({ caseNumber, status })),
  );
}

export async function expectSummariesToMatch({ database }, expectedCases) {
  const rows = await database.execute(
    'SELECT * FROM case_summaries ORDER BY caseNumber',
  );
  expect(rows).toMatchObject(expectedCases.map(buildExpectedSummary));
}

/** The report must print every exchanged text and amount, and no other. */
export async function expectPartnerReportToMatch(dataStore, expectedCase) {
  const { id: caseId } = await readCaseRow(dataStore, expectedCase.caseNumber);
  await exportPdf(dataStore, { caseId, audience: 'partner', language: 'en' });
  const [{ html }] = dataStore.platform.pdfRenderer.renderPdf.mock.lastCall;

  const expectedText = [
    ...listPartnerTexts(expectedCase),
    ...listExchangedAmounts(expectedCase).map(amountYen =>
      amountYen.toLocaleString('en-US'),
    ),
  ].join(' ');
  expect(findMarkers(html)).toEqual(findMarkers(expectedText));
}

function findMarkers(text) {
  const markers = [TEXT_MARKER_PATTERN, AMOUNT_MARKER_PATTERN].flatMap(
    pattern => text.match(pattern) ?? [],
  );
  return [...new Set(markers)].sort();
}
