import { foldSearchText } from './searchFolding';

// Folding removes whitespace, so no term can contain the separator.
const FIELD_SEPARATOR = '\n';

// The patterns below apply after NFKC, which turns ㈱ and （株） into (株).
const LEGAL_FORM_PATTERN = new RegExp(
  [
    /(株式|有限|合同|合資|合名|相互)[会會]社/,
    /(一般|公益)?(社団|財団)法人/,
    /医療法人(社団|財団)?/,
    /(学校|社会福祉|独立行政|特定非営利活動|農事組合|npo)法人/,
    /\(([株有同資名社財医学福独]|[一公][社財]|特非)\)/,
    /,? ?\b(co[., ]*ltd|corporation|corp|inc|ltd|llc|k\.k)\b\.?/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'gi',
);
const CASE_NUMBER_PATTERN = /^[#♯]\s*(\d{1,15})$/;
// NFKC turns the voicing mark of カ゛ into a space and U+3099, which is no word break.
const WORD_SEPARATOR_PATTERN = /\s(?!\u3099|\u309a)/;

function splitTerms(query) {
  const terms = query.split(WORD_SEPARATOR_PATTERN).map(foldSearchText);
  return Array.from(new Set(terms)).filter(term => term !== '');
}

/** Returns the string in which the terms of a query are looked up. */
export function buildSearchKey(texts) {
  return texts.map(foldSearchText).join(FIELD_SEPARATOR);
}

/**
 * Returns `{ terms, caseNumber }`. A case matches when its search key contains
 * every term, or when its number is `caseNumber`. #400 gives both a number and
 * a term, because part names and grades are written that way too.
 */
export function parseSearchQuery(text) {
  const query = text.normalize('NFKC').trim();
  const nameTerms = splitTerms(query.replace(LEGAL_FORM_PATTERN, ' '));
  const caseNumberMatch = CASE_NUMBER_PATTERN.exec(query);
  return {
    terms: nameTerms.length > 0 ? nameTerms : splitTerms(query),
    caseNumber: caseNumberMatch ? Number(caseNumberMatch[1]) : null,
  };
}
