import { groupDigits } from '../../src/domain/numberText';
import { getWallClock } from '../../src/domain/time';
import { resolveCorrections } from '../../src/domain/timeline';
import { insertAgreement } from '../../src/storage/agreementRepository';
import {
  getCase,
  insertCase,
  updateCase,
} from '../../src/storage/caseRepository';
import { insertEvent } from '../../src/storage/eventRepository';
import { refreshEventSearchRow } from '../../src/storage/eventSearchRepository';
import { ATTACHMENT_DIRECTORY } from '../../src/storage/paths';
import { refreshCaseSummary } from '../../src/storage/summaryRepository';
import { generateEvents, UTC_OFFSET_MINUTES } from './generateEvents';
import {
  generateCaseName,
  generateFileName,
  generatePartnerName,
  generatePersonName,
  PRICE_BASES,
  TERMINAL_REASONS,
} from './japaneseText';

const ATTACHMENT_PROBABILITY = 0.02;

/** Writes the case of `plan`. `context` is `{ dataStore, transaction, random }`. */
export async function insertGeneratedCase(context, plan) {
  await insertProposal(context, plan);
  await insertEvents(context, plan);
  for (const status of plan.statusPath) {
    if (status === 'agreed') {
      await insertFinalTerms(context, plan);
    }
    await changeStatus(context, plan, status);
  }
  await refreshCaseSummary(context.transaction, plan.caseId);
}

function buildInstant(epochMs) {
  return { epochMs, utcOffsetMinutes: UTC_OFFSET_MINUTES };
}

function insertProposal({ transaction, random }, plan) {
  const { caseId, itemName, startedAt } = plan;
  const startDate = getWallClock(buildInstant(startedAt)).date;
  return insertCase(transaction, {
    id: caseId,
    name: generateCaseName(random, { itemName, year: startDate.slice(0, 4) }),
    partnerName: generatePartnerName(random),
    personInCharge: generatePersonName(random),
    startDate,
    priceBasis: random.drawItem(PRICE_BASES),
    status: 'proposal',
    createdAt: startedAt,
    updatedAt: startedAt,
  });
}

async function insertEvents(context, plan) {
  const { transaction, random } = context;
  const events = generateEvents(random, plan);
  const caseAttachments = [];
  for (const event of events) {
    const attachments = random.drawBoolean(ATTACHMENT_PROBABILITY)
      ? [await writeAttachment(context, event)]
      : [];
    await insertEvent(transaction, event, attachments);
    caseAttachments.push(...attachments);
  }
  for (const entry of resolveCorrections(events, caseAttachments)) {
    await refreshEventSearchRow(transaction, entry);
  }
}

async function writeAttachment({ dataStore, random }, event) {
  const id = random.drawUuid();
  const localPath = `${ATTACHMENT_DIRECTORY}/${id}.txt`;
  await dataStore.platform.fileStore.writeText(
    `${dataStore.directory}/${localPath}`,
    event.body,
  );
  return {
    id,
    eventId: event.id,
    originalName: generateFileName(random),
    mimeType: 'text/plain',
    sizeBytes: new TextEncoder().encode(event.body).length,
    localPath,
  };
}

function insertFinalTerms({ transaction, random }, plan) {
  const { caseId, itemName, finalAmountYen, endedAt } = plan;
  const term = {
    id: random.drawUuid(),
    itemName,
    before: `${groupDigits(Math.round(finalAmountYen * 0.9))}円`,
    after: `${groupDigits(finalAmountYen)}円`,
    amountYen: finalAmountYen,
  };
  return insertAgreement(transaction, {
    id: random.drawUuid(),
    caseId,
    agreedOn: getWallClock(buildInstant(endedAt)).date,
    ourConfirmer: generatePersonName(random),
    theirConfirmer: generatePersonName(random),
    confirmedAt: endedAt,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    terms: [term],
  });
}

async function changeStatus({ transaction, random }, plan, status) {
  const isAbandoned = status === 'cancelled' || status === 'withdrawn';
  const terminalReason = isAbandoned ? random.drawItem(TERMINAL_REASONS) : null;
  await updateCase(
    transaction,
    await getCase(transaction, plan.caseId),
    { status, terminalReason },
    buildInstant(status === 'negotiating' ? plan.startedAt : plan.endedAt),
  );
}
