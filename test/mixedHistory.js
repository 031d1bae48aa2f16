import { addTestCorrection, addTestEvent, buildTokyoInstant } from './builders';
import { importTestFile } from './importTestFile';

/** Internal checks, a reply corrected twice, and a back-dated reply. */
export async function addMixedHistory(dataStore, caseId) {
  const addEntry = (type, date, amount, overrides) =>
    addTestEvent(dataStore, caseId, {
      type,
      amount,
      occurredAt: buildTokyoInstant(`${date}T10:00`),
      ...overrides,
    });

  await addEntry('internalCheck', '2026-10-05', '124', {
    body: '下限124円',
    attachments: [await importTestFile(dataStore, { name: '原価計算.xlsx' })],
  });
  await addEntry('offer', '2026-10-07', '135');
  const replyId = await addEntry('reply', '2026-11-10', '1220');
  const correctionId = await addTestCorrection(dataStore, caseId, replyId, {
    amount: '121',
  });
  await addTestCorrection(dataStore, caseId, correctionId, {
    amount: '122',
    occurredAt: buildTokyoInstant('2026-11-09T10:00'),
  });
  await addEntry('reOffer', '2026-12-08', '130');
  await addEntry('internalCheck', '2026-12-15', '125');
  await addEntry('reply', '2026-10-21', '118');
}
