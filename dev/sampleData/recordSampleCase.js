import moment from 'moment';
import { buildCaseFormValues } from '../../src/domain/caseForm';
import { formatAmountInput } from '../../src/domain/numberText';
import { getCurrentDate } from '../../src/domain/time';
import {
  createCase,
  editCase,
  endCase,
  renegotiateCase,
} from '../../src/services/cases';
import { confirmAgreement } from '../../src/services/confirmAgreement';
import { backdateDataStore } from './backdateDataStore';
import { recordSampleEvent } from './recordSampleEvent';

const CASE_CREATION_TIME = '09:00';
const STATUS_CHANGE_TIME = '16:30';

export async function recordSampleCase(
  dataStore,
  sampleCase,
  { sourceCaseId, language },
) {
  const { daysAgo, fields, events, agreement, ending } = sampleCase;
  const backdatedStore = backdateDataStore(dataStore, {
    daysAgo,
    time: CASE_CREATION_TIME,
  });
  const caseRecord = sourceCaseId
    ? await recordRenegotiation(backdatedStore, fields, {
        caseId: sourceCaseId,
        language,
      })
    : await recordNewCase(backdatedStore, fields);

  for (const event of events) {
    await recordSampleEvent(dataStore, event, { caseRecord, language });
  }
  if (agreement) {
    await recordAgreement(dataStore, caseRecord, agreement);
  }
  if (ending) {
    await recordEnding(dataStore, caseRecord, ending);
  }
  return caseRecord;
}

function recordNewCase(dataStore, fields) {
  const startDate = getCurrentDate(dataStore.platform.clock);
  return createCase(dataStore, buildCaseFormValues({ ...fields, startDate }));
}

async function recordRenegotiation(dataStore, changedFields, source) {
  const caseRecord = await renegotiateCase(dataStore, source);
  return editCase(dataStore, {
    caseId: caseRecord.id,
    values: buildCaseFormValues({ ...caseRecord, ...changedFields }),
  });
}

function recordAgreement(dataStore, caseRecord, agreement) {
  const { daysAgo, effectiveAfterDays, theirConfirmer, terms } = agreement;
  const backdatedStore = backdateDataStore(dataStore, {
    daysAgo,
    time: STATUS_CHANGE_TIME,
  });
  const agreedOn = getCurrentDate(backdatedStore.platform.clock);
  return confirmAgreement(backdatedStore, {
    caseId: caseRecord.id,
    values: {
      terms: terms.map(({ amountYen = null, ...term }) => ({
        ...term,
        amount: formatAmountInput(amountYen),
      })),
      agreedOn,
      effectiveOn: moment(agreedOn)
        .add(effectiveAfterDays, 'days')
        .format('YYYY-MM-DD'),
      ourConfirmer: caseRecord.personInCharge,
      theirConfirmer,
    },
  });
}

function recordEnding(dataStore, caseRecord, { daysAgo, action, reason }) {
  return endCase(
    backdateDataStore(dataStore, { daysAgo, time: STATUS_CHANGE_TIME }),
    { caseId: caseRecord.id, action, values: { reason } },
  );
}
