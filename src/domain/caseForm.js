import * as v from 'valibot';
import {
  calendarDateSchema,
  createLineSchema,
  mapEmptyToNull,
  nameSchema,
  noteSchema,
  rejectEmpty,
} from './fieldSchemas';
import { MAX_CASE_NAME_LENGTH } from './limits';

export const caseSchema = v.object({
  name: rejectEmpty(createLineSchema(MAX_CASE_NAME_LENGTH), 'caseNameRequired'),
  partnerName: rejectEmpty(nameSchema, 'partnerNameRequired'),
  personInCharge: rejectEmpty(nameSchema, 'personInChargeRequired'),
  startDate: calendarDateSchema,
  priceBasis: mapEmptyToNull(nameSchema),
  memo: mapEmptyToNull(noteSchema),
});

const EDITABLE_CASE_FIELDS = Object.keys(caseSchema.entries);

export const endCaseSchema = v.object({ reason: mapEmptyToNull(noteSchema) });

/** Form values for a stored case, or for the known fields of a new one. */
export function buildCaseFormValues(fields) {
  return Object.fromEntries(
    EDITABLE_CASE_FIELDS.map(field => [field, fields[field] ?? '']),
  );
}
