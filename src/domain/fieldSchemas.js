import * as v from 'valibot';
import { parseAmountYen } from './amount';
import { AppError } from './AppError';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';
import { sanitizeLine, sanitizeText } from './text';
import { isCalendarDate } from './time';

// The message of every issue is an error code: a key under `errors` in the
// catalogue.

export function createLineSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.transform(sanitizeLine),
    v.maxCodePoints(maxLength, 'tooLong'),
  );
}

export function createTextSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.transform(sanitizeText),
    v.maxCodePoints(maxLength, 'tooLong'),
  );
}

export function rejectEmpty(schema, errorCode) {
  return v.pipe(schema, v.nonEmpty(errorCode));
}

export function mapEmptyToNull(schema) {
  return v.pipe(
    schema,
    v.transform(text => text || null),
  );
}

export const nameSchema = createLineSchema(MAX_NAME_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const calendarDateSchema = v.pipe(
  v.string('dateRequired'),
  v.check(isCalendarDate, 'dateRequired'),
);

/** Takes the text of an amount input and outputs whole yen or null. */
export const amountSchema = v.pipe(
  v.string(),
  v.transform(parseAmountYen),
  v.check(
    result => !result.errorCode,
    issue => issue.input.errorCode,
  ),
  v.transform(result => result.amountYen),
);

/** Returns the output of `schema`, or throws `invalidInput`. */
export function parseFormValues(schema, values) {
  const result = v.safeParse(schema, values);
  if (!result.success) {
    const descriptions = result.issues.map(
      issue => `${v.getDotPath(issue)}: ${issue.message}`,
    );
    throw new AppError(
      'invalidInput',
      `values failed validation (${descriptions.join(', ')})`,
    );
  }
  return result.output;
}
