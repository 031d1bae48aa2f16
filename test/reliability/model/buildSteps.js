import { applyRequest, createModel, HOUR_MS } from './model';

const START_TIME = Date.parse('2027-01-08T09:00+09:00');
const BASE_AMOUNT_YEN = 7_000_000;

// Each text and amount is unique to its step, so that a report shows exactly
// which inputs it printed.
export const TEXT_MARKER_PATTERN = /@[a-z]+-\d+(?:-\d+)?/g;
export const AMOUNT_MARKER_PATTERN = /7,000,\d{3}/g;

/**
 * Runs `actions` on the model. Each step has the `request` for the app, its
 * `expectedOutcome` and the `expectedCases` after it.
 */
export function buildSteps(actions) {
  const model = createModel();
  return actions.map((action, stepIndex) => {
    const request = {
      ...buildRequest(action, model.cases, stepIndex),
      now: START_TIME + stepIndex * 1000,
    };
    const expectedOutcome = applyRequest(model, request);
    const expectedCases = model.cases.map(modelCase => ({
      ...modelCase,
      events: [...modelCase.events],
    }));
    return { request, expectedOutcome, expectedCases };
  });
}

function buildRequest(action, cases, stepIndex) {
  const fields = {
    name: `@name-${stepIndex}`,
    partnerName: `@partner-${stepIndex}`,
    memo: `@memo-${stepIndex}`,
  };
  if (action.kind === 'create' || cases.length === 0) {
    return { kind: 'create', fields };
  }
  const { kind } = action;
  const { caseNumber, events } = cases.at(
    -1 - (action.caseIndexFromEnd % cases.length),
  );
  switch (kind) {
    case 'edit':
      return { kind, caseNumber, fields };
    case 'addEvent':
    case 'correct':
      return { caseNumber, ...buildEventRequest(action, events, stepIndex) };
    case 'agree':
      return {
        kind,
        caseNumber,
        itemNames: Array.from(
          { length: action.termCount },
          (_item, index) => `@term-${stepIndex}-${index}`,
        ),
      };
    case 'end':
      return {
        kind,
        caseNumber,
        status: action.status,
        reason: `@reason-${stepIndex}`,
      };
    default:
      return { kind, caseNumber };
  }
}

function buildEventRequest(action, events, stepIndex) {
  const fileNames = action.hasFile ? [`@file-${stepIndex}.pdf`] : [];
  const content = {
    ...action.role,
    occurredAt: START_TIME + action.hourOffset * HOUR_MS,
    amountYen: action.hasAmount ? BASE_AMOUNT_YEN + stepIndex : null,
    body: action.hasBody ? `@body-${stepIndex}` : '',
    attendees: `@attendees-${stepIndex}`,
    isVoid: false,
    supersededFileNames: [],
  };
  if (action.kind === 'addEvent' || events.length === 0) {
    return { kind: 'addEvent', content, fileNames };
  }
  const target = events[action.targetIndex % events.length];
  const changes = {
    ...Object.fromEntries(
      action.changedFields.map(field => [field, content[field]]),
    ),
    ...(action.changesRole && action.role),
    isVoid: action.isVoid,
  };
  if (action.supersedesFiles) {
    changes.supersededFileNames = events
      .filter(event => event.originalSeq === target.originalSeq)
      .flatMap(event => event.fileNames);
  }
  return {
    kind: 'correct',
    targetSeq: target.seq,
    changes,
    fileNames,
    reason: `@reason-${stepIndex}`,
  };
}
