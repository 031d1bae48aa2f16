import { DAY_MS } from '../../src/domain/time';
import { generateItemName } from './japaneseText';

/** Each size has one long case, so that `large` is ten times `medium` throughout. */
export const DATA_SIZES = {
  medium: { caseCount: 500, eventCount: 10_000, longCaseEventCount: 500 },
  large: { caseCount: 5_000, eventCount: 100_000, longCaseEventCount: 5_000 },
};

const HISTORY_MS = 3650 * DAY_MS;
const CASE_DURATION_MS = 60 * DAY_MS;

// The statuses that a case takes after `proposal`. A repeated path is drawn
// more often.
const STATUS_PATHS = [
  [],
  ['negotiating'],
  ['negotiating'],
  ['negotiating', 'agreed'],
  ['negotiating', 'agreed'],
  ['negotiating', 'agreed', 'closed'],
  ['negotiating', 'agreed', 'closed'],
  ['negotiating', 'agreed', 'closed'],
  ['negotiating', 'closed'],
  ['negotiating', 'cancelled'],
  ['negotiating', 'withdrawn'],
];

/**
 * The outline of each case, spread over the ten years before `currentTime`.
 * Case 1 is the long one, and is in discussion for all of that time.
 */
export function planCases(random, size, currentTime) {
  if (!Object.hasOwn(DATA_SIZES, size)) {
    throw new Error(`size must be medium or large, received ${size}`);
  }
  const { caseCount, eventCount, longCaseEventCount } = DATA_SIZES[size];
  const intervalMs = Math.floor((HISTORY_MS - CASE_DURATION_MS) / caseCount);
  const [firstPlan, ...otherPlans] = Array.from(
    { length: caseCount },
    (_, index) =>
      planCase(random, currentTime - HISTORY_MS + index * intervalMs),
  );
  distributeEvents(random, otherPlans, eventCount - longCaseEventCount);
  const longPlan = {
    ...firstPlan,
    statusPath: ['negotiating'],
    eventCount: longCaseEventCount,
    endedAt: currentTime,
  };
  return [longPlan, ...otherPlans];
}

function planCase(random, startedAt) {
  return {
    caseId: random.drawUuid(),
    statusPath: random.drawItem(STATUS_PATHS),
    itemName: generateItemName(random),
    finalAmountYen: random.drawInteger(10, 5000) * 1000,
    eventCount: 0,
    startedAt,
    endedAt: startedAt + CASE_DURATION_MS,
  };
}

/** Gives every case but a proposal one event, and the rest at random. */
function distributeEvents(random, plans, eventCount) {
  const negotiatedPlans = plans.filter(plan => plan.statusPath.length > 0);
  for (let index = 0; index < eventCount; index += 1) {
    const plan = negotiatedPlans[index] ?? random.drawItem(negotiatedPlans);
    plan.eventCount += 1;
  }
}
