import { CASE_TABS } from '../domain/caseStatus';
import { buildCaseSummary } from '../domain/caseSummary';
import { parseSearchQuery } from '../domain/search';
import { getCase } from './caseRepository';
import { listEntries } from './eventRepository';
import { buildTermsCondition, PAGE_SIZE, replaceRow } from './sql';

const PARTNER_SUGGESTION_COUNT = 3;

export const LIST_COLUMNS = `caseNumber, caseId, name, partnerName, priceBasis,
  status, hasAgreement, lastActivityAt, lastEventAt, lastEventUtcOffsetMinutes,
  lastSpeaker, latestAmountYen`;

/**
 * Recomputes the case's summary from its rows, and returns the case. A caller
 * that has already read the case's `currentEntries` can pass them.
 */
export async function refreshCaseSummary(transaction, caseId, currentEntries) {
  const caseRecord = await getCase(transaction, caseId);
  const entries = currentEntries ?? (await listEntries(transaction, caseId));
  const summary = buildCaseSummary(caseRecord, entries);
  await replaceRow(transaction, 'case_summaries', summary);
  return caseRecord;
}

/** One page of a tab, latest first. `cursor` is the previous page's last row. */
export function listCaseSummaries(
  executor,
  { tab, searchText = '', lastSpeaker = null, cursor = null },
) {
  const search = buildSearchCondition(searchText);
  const conditions = ['tab = ?', search.sql];
  const parameters = [tab, ...search.parameters];
  if (lastSpeaker) {
    conditions.push('lastSpeaker = ?');
    parameters.push(lastSpeaker);
  }
  if (cursor) {
    conditions.push('(lastActivityAt, caseNumber) < (?, ?)');
    parameters.push(cursor.lastActivityAt, cursor.caseNumber);
  }
  return executor.execute(
    `SELECT ${LIST_COLUMNS} FROM case_summaries
     WHERE ${conditions.join(' AND ')}
     ORDER BY lastActivityAt DESC, caseNumber DESC LIMIT ${PAGE_SIZE}`,
    parameters,
  );
}

/** The number of cases that match `searchText`, keyed by tab. */
export async function countCasesByTab(executor, searchText = '') {
  const search = buildSearchCondition(searchText);
  // The stored totals keep start-up from scanning every summary.
  const sql =
    search.parameters.length === 0
      ? 'SELECT tab, caseCount FROM tab_counts'
      : `SELECT tab, count(*) AS caseCount FROM case_summaries
         WHERE ${search.sql} GROUP BY tab`;
  const rows = await executor.execute(sql, search.parameters);
  return Object.fromEntries(
    CASE_TABS.map(tab => [
      tab,
      rows.find(row => row.tab === tab)?.caseCount ?? 0,
    ]),
  );
}

/** The most recently used partner names that match `text`. */
export async function listPartnerSuggestions(executor, text) {
  const { terms } = parseSearchQuery(text);
  const rows = await executor.execute(
    `SELECT DISTINCT partnerName FROM case_summaries
     WHERE ${buildTermsCondition('partnerSearchKey', terms) || 'TRUE'}
     ORDER BY caseNumber DESC LIMIT ${PARTNER_SUGGESTION_COUNT}`,
    terms,
  );
  return rows.map(row => row.partnerName);
}

function buildSearchCondition(searchText) {
  const { terms, caseNumber } = parseSearchQuery(searchText);
  const alternatives = [];
  const parameters = [...terms];
  if (terms.length > 0) {
    alternatives.push(buildTermsCondition('searchKey', terms));
  }
  if (caseNumber !== null) {
    alternatives.push('caseNumber = ?');
    parameters.push(caseNumber);
  }
  return { sql: `(${alternatives.join(' OR ') || 'TRUE'})`, parameters };
}
