import * as v from 'valibot';
import {
  amountSchema,
  calendarDateSchema,
  nameSchema,
  noteSchema,
  rejectEmpty,
} from './fieldSchemas';
import { MAX_TERM_COUNT } from './limits';
import { isBlank } from './text';
import { getCurrentDate } from './time';

export const BLANK_TERM = { itemName: '', before: '', after: '', amount: '' };

const termSchema = v.pipe(
  v.object({
    itemName: rejectEmpty(nameSchema, 'itemNameRequired'),
    before: noteSchema,
    after: noteSchema,
    amount: amountSchema,
  }),
  v.transform(({ amount, ...term }) => ({ ...term, amountYen: amount })),
);

const blankTermSchema = v.pipe(
  v.unknown(),
  v.transform(() => null),
);

// Blank terms are dropped after validation, so that the index in an issue's
// path is still the term's index in the form.
const termsSchema = v.pipe(
  v.array(v.lazy(term => (isBlankTerm(term) ? blankTermSchema : termSchema))),
  v.filterItems(term => term !== null),
  v.nonEmpty('termRequired'),
  v.maxLength(MAX_TERM_COUNT, 'tooManyTerms'),
);

export function isBlankTerm(term) {
  return Object.keys(BLANK_TERM).every(field => isBlank(term[field]));
}

export function createAgreementSchema(clock) {
  return v.object({
    terms: termsSchema,
    agreedOn: v.pipe(
      calendarDateSchema,
      v.check(date => date <= getCurrentDate(clock), 'agreementInFuture'),
    ),
    ourConfirmer: rejectEmpty(nameSchema, 'ourConfirmerRequired'),
    theirConfirmer: rejectEmpty(nameSchema, 'theirConfirmerRequired'),
    effectiveOn: v.nullable(calendarDateSchema),
  });
}

/** Why `values` can't be confirmed: `[{ path, errorCode, termNumber }]`. */
export function listAgreementIssues(values, clock) {
  const { issues = [] } = v.safeParse(createAgreementSchema(clock), values);
  return issues.map(issue => ({
    path: v.getDotPath(issue),
    errorCode: issue.message,
    termNumber: issue.path.length > 1 ? issue.path[1].key + 1 : null,
  }));
}

export function buildAgreementFormValues(clock) {
  return {
    terms: [BLANK_TERM],
    agreedOn: getCurrentDate(clock),
    ourConfirmer: '',
    theirConfirmer: '',
    effectiveOn: null,
  };
}

/** Form terms for a renegotiation: the old "after" is the new "before". */
export function buildRenegotiatedTerms(sourceTerms) {
  return sourceTerms.map(term => ({
    ...BLANK_TERM,
    itemName: term.itemName,
    before: term.after,
  }));
}
