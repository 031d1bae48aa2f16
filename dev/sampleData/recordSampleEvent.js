import { buildEventFormValues } from '../../src/domain/eventFormValues';
import { formatAmountInput } from '../../src/domain/numberText';
import { getWallClock } from '../../src/domain/time';
import { addEvent } from '../../src/services/addEvent';
import { importAttachment } from '../../src/services/attachments';
import { describePickedFile } from '../platform/filePicker';
import { createSampleFile } from './attachments/createSampleFile';
import { backdateDataStore } from './backdateDataStore';
import { COMPANY_NAME } from './people';

const RECORDING_DELAY_MINUTES = 24;

export async function recordSampleEvent(
  dataStore,
  event,
  { caseRecord, language },
) {
  const {
    daysAgo,
    time,
    amountYen = null,
    attachments = [],
    correction,
    ...fields
  } = event;
  const { clock } = backdateDataStore(dataStore, { daysAgo, time }).platform;
  const values = {
    ...buildEventFormValues(fields.type, clock),
    ...fields,
    amount: formatAmountInput(amountYen),
  };

  const isFromPartner = values.speaker === 'counterparty';
  const defaultContent = {
    language,
    date: getWallClock(values.occurredAt).date,
    sender: isFromPartner ? caseRecord.partnerName : COMPANY_NAME[language],
    recipient: isFromPartner ? COMPANY_NAME[language] : caseRecord.partnerName,
    rows: [{ label: caseRecord.name, amountYen }],
  };
  const importedAttachments = await Promise.all(
    attachments.map(async content => {
      const file = await createSampleFile({ ...defaultContent, ...content });
      return importAttachment(dataStore, describePickedFile(file));
    }),
  );

  const eventId = await addEvent(
    backdateDataStore(dataStore, {
      daysAgo,
      time,
      delayMinutes: RECORDING_DELAY_MINUTES,
    }),
    {
      caseId: caseRecord.id,
      values: { ...values, attachments: importedAttachments },
    },
  );
  if (correction) {
    await addEvent(
      backdateDataStore(dataStore, { daysAgo, time: correction.time }),
      {
        caseId: caseRecord.id,
        values: {
          ...values,
          amount: formatAmountInput(correction.amountYen ?? amountYen),
          isCorrection: true,
          correctsEventId: eventId,
          correctionReason: correction.reason,
          isVoid: correction.isVoid ?? false,
        },
      },
    );
  }
}
