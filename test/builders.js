import {
  buildAgreementFormValues,
  BLANK_TERM,
} from '../src/domain/agreementForm';
import { buildCaseFormValues } from '../src/domain/caseForm';
import {
  buildCorrectionFormValues,
  buildEventFormValues,
} from '../src/domain/eventFormValues';
import { findEntry } from '../src/domain/timeline';
import { addEvent } from '../src/services/addEvent';
import { createCase } from '../src/services/cases';
import { confirmAgreement } from '../src/services/confirmAgreement';
import { getCaseDetail } from '../src/storage/caseDetailRepository';
import { parseTokyoTime } from './domainBuilders';

// These write through the real services. `overrides` are form values.

export function readCaseDetail(dataStore, caseId) {
  return dataStore.database.runRead(reader => getCaseDetail(reader, caseId));
}

/** The form value for a wall-clock time in Tokyo, such as 2026-10-07T10:00. */
export function buildTokyoInstant(wallClock) {
  return { epochMs: parseTokyoTime(wallClock), utcOffsetMinutes: 540 };
}

export function buildTerm(overrides) {
  return { ...BLANK_TERM, itemName: 'Bracket lot price', ...overrides };
}

export function createTestCase(dataStore, overrides) {
  return createCase(
    dataStore,
    buildCaseFormValues({
      name: 'Bracket lot price, FY2027',
      partnerName: 'Kitahama Motors',
      personInCharge: 'Rin Asakura',
      startDate: '2026-10-01',
      ...overrides,
    }),
  );
}

/** Adds our offer unless `overrides` has another `type`. Returns its id. */
export function addTestEvent(dataStore, caseId, overrides = {}) {
  const { type = 'offer' } = overrides;
  const values = {
    ...buildEventFormValues(type, dataStore.platform.clock),
    body: 'Asked for a new lot price.',
    ...overrides,
  };
  return addEvent(dataStore, { caseId, values });
}

export async function addTestCorrection(dataStore, caseId, eventId, overrides) {
  const { entries } = await readCaseDetail(dataStore, caseId);
  const values = {
    ...buildCorrectionFormValues(findEntry(entries, eventId)),
    correctsEventId: eventId,
    correctionReason: 'Mistyped',
    ...overrides,
  };
  return addEvent(dataStore, { caseId, values });
}

export function confirmTestAgreement(dataStore, caseId, overrides) {
  const values = {
    ...buildAgreementFormValues(dataStore.platform.clock),
    terms: [buildTerm()],
    ourConfirmer: 'Rin Asakura',
    theirConfirmer: 'Sho Kirishima',
    ...overrides,
  };
  return confirmAgreement(dataStore, { caseId, values });
}
