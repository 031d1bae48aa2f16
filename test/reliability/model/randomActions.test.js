import fc from 'fast-check';
import { openDataStore } from '../../../src/services/openDataStore';
import { createTestPlatform } from '../../platform/createTestPlatform';
import { buildActionsArbitrary } from './actionArbitrary';
import { buildSteps } from './buildSteps';
import {
  expectPartnerReportToMatch,
  expectRowsUnchanged,
  expectStatusesToMatch,
  expectSummariesToMatch,
  readInsertOnlyRows,
} from './invariants';
import { runRequest } from './runRequest';

const EVENT_RUN_PARAMETERS = { seed: 9, numRuns: 14 };
const STATUS_RUN_PARAMETERS = { seed: 9, numRuns: 20 };

const mostlyEventActions = buildActionsArbitrary({
  create: 1,
  edit: 2,
  addEvent: 20,
  correct: 16,
  agree: 1,
  end: 1,
  renegotiate: 4,
  delete: 1,
});
const mostlyStatusActions = buildActionsArbitrary({
  create: 2,
  edit: 2,
  addEvent: 10,
  correct: 1,
  agree: 6,
  end: 4,
  renegotiate: 2,
  delete: 2,
});

async function compareWithModel(actions) {
  const dataStore = await openDataStore(createTestPlatform());
  const steps = buildSteps(actions);
  for (const { request, expectedOutcome, expectedCases } of steps) {
    const oldRows = await readInsertOnlyRows(dataStore);

    expect(await runRequest(dataStore, request)).toBe(expectedOutcome);

    await expectStatusesToMatch(dataStore, expectedCases);
    await expectRowsUnchanged(dataStore, oldRows);
    await expectSummariesToMatch(dataStore, expectedCases);
  }
  // An export costs more than a write, so only the final state is exported.
  for (const expectedCase of steps.at(-1)?.expectedCases ?? []) {
    await expectPartnerReportToMatch(dataStore, expectedCase);
  }
}

/** Each request of `steps`, with the status that its case had before it. */
function listAttempts(steps) {
  return steps
    .slice(1)
    .flatMap(({ request }, previousIndex) =>
      steps[previousIndex].expectedCases
        .filter(({ caseNumber }) => caseNumber === request.caseNumber)
        .map(({ status }) => ({ status, request })),
    );
}

describe('the services and the model', () => {
  it('match on random sequences of mostly events and corrections', () =>
    fc.assert(
      fc.asyncProperty(mostlyEventActions, compareWithModel),
      EVENT_RUN_PARAMETERS,
    ));

  it('match on random sequences of mostly status changes', () =>
    fc.assert(
      fc.asyncProperty(mostlyStatusActions, compareWithModel),
      STATUS_RUN_PARAMETERS,
    ));
});

describe('the seeded sequences', () => {
  const attempts = fc
    .sample(mostlyStatusActions, STATUS_RUN_PARAMETERS)
    .map(buildSteps)
    .flatMap(listAttempts);

  it.each([
    'proposal',
    'negotiating',
    'agreed',
    'closed',
    'cancelled',
    'withdrawn',
  ])('attempt every action, legal or not, in status %s', status => {
    const actionNames = attempts
      .filter(attempt => attempt.status === status)
      .map(({ request }) => request.status ?? request.kind);

    expect(actionNames).toEqual(
      expect.arrayContaining([
        'edit',
        'addEvent',
        'agree',
        'closed',
        'cancelled',
        'withdrawn',
        'renegotiate',
        'delete',
      ]),
    );
  });
});
