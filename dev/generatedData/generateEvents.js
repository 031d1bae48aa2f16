import {
  CONTACT_CHANNELS,
  getDefaultSpeaker,
  isExchangeType,
} from '../../src/domain/eventTypes';
import { DAY_MS, truncateToMinute } from '../../src/domain/time';
import {
  CORRECTION_REASONS,
  generateBody,
  generatePersonName,
  VOID_REASON,
} from './japaneseText';

export const UTC_OFFSET_MINUTES = 540;

const CORRECTION_PROBABILITY = 0.08;
const VOID_PROBABILITY = 0.2;
const BACKDATING_PROBABILITY = 0.1;

// A repeated type is drawn more often.
const FOLLOW_UP_TYPES = [
  'reply',
  'reply',
  'reOffer',
  'reOffer',
  'internalCheck',
  'note',
];

/** The event rows of a `plan`, recorded at even intervals over its period. */
export function generateEvents(random, plan) {
  const { caseId, eventCount, startedAt, endedAt } = plan;
  const intervalMs = Math.floor((endedAt - startedAt) / (eventCount + 1));
  const events = [];
  // The opening offer isn't correctable, so every case keeps an effective one.
  const correctableEvents = [];
  for (let seq = 1; seq <= eventCount; seq += 1) {
    const identity = {
      id: random.drawUuid(),
      caseId,
      seq,
      createdAt: startedAt + seq * intervalMs,
      createdUtcOffsetMinutes: UTC_OFFSET_MINUTES,
    };
    const isCorrection =
      correctableEvents.length > 0 &&
      random.drawBoolean(CORRECTION_PROBABILITY);
    const content = isCorrection
      ? generateCorrection(random, random.drawItem(correctableEvents), plan)
      : generateOriginal(random, identity, plan);
    const event = { ...content, ...identity };
    events.push(event);
    if (seq > 1 && !isCorrection) {
      correctableEvents.push(event);
    }
  }
  return events;
}

function generateOriginal(random, { seq, createdAt }, plan) {
  const type = seq === 1 ? 'offer' : random.drawItem(FOLLOW_UP_TYPES);
  const isExchange = isExchangeType(type);
  const delayMs = random.drawBoolean(BACKDATING_PROBABILITY)
    ? random.drawInteger(1, 14) * DAY_MS
    : 0;
  const event = {
    seq,
    type,
    speaker: getDefaultSpeaker(type),
    occurredAt: truncateToMinute(Math.max(createdAt - delayMs, plan.startedAt)),
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    body: generateBody(random, { type, itemName: plan.itemName }),
    contactChannel: isExchange ? random.drawItem(CONTACT_CHANNELS) : null,
    attendees: random.drawBoolean(0.2) ? generatePersonName(random) : null,
    correctsEventId: null,
    correctedType: null,
    correctionReason: null,
    isVoid: false,
    supersededAttachmentIds: [],
  };
  return { ...event, amountYen: generateAmount(random, event, plan) };
}

function generateCorrection(random, original, plan) {
  const correction = {
    ...original,
    type: 'correction',
    correctsEventId: original.id,
    correctedType: original.type,
  };
  if (random.drawBoolean(VOID_PROBABILITY)) {
    return { ...correction, isVoid: true, correctionReason: VOID_REASON };
  }
  return {
    ...correction,
    correctionReason: random.drawItem(CORRECTION_REASONS),
    occurredAt: original.occurredAt - random.drawInteger(1, 3) * DAY_MS,
    amountYen: generateAmount(random, original, plan),
  };
}

/** The two sides start about 10% from the final amount and converge on it. */
function generateAmount(random, { type, speaker, seq }, plan) {
  if (!isExchangeType(type) || random.drawBoolean(0.1)) {
    return null;
  }
  const gapPercent = random.drawInteger(9, 11) * (1 - seq / plan.eventCount);
  const percent = speaker === 'us' ? 100 + gapPercent : 100 - gapPercent;
  return Math.round((plan.finalAmountYen * percent) / 1000) * 10;
}
