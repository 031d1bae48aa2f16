import fc from 'fast-check';
import { openDataStore } from '../../../src/services/openDataStore';
import { createTestPlatform } from '../../platform/createTestPlatform';
import { actionArbitrary } from './actionArbitrary';
import { buildSteps } from './buildSteps';
import {
  expectPartnerReportToMatch,
  expectRowsUnchanged,
  expectStatusesToMatch,
  expectSummariesToMatch,
  readInsertOnlyRows,
} from './invariants';
import { runRequest } from './runRequest';

const RUN_PARAMETERS = { seed: 20270108, numRuns: 30 };
const actionsArbitrary = fc.noBias(
  fc.array(actionArbitrary, { maxLength: 80, size: 'max' }),
);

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

function listTransitions(steps) {
  return steps
    .slice(1)
    .flatMap(({ expectedCases }, previousIndex) =>
      steps[previousIndex].expectedCases.flatMap(oldCase =>
        expectedCases
          .filter(
            ({ caseNumber, status }) =>
              caseNumber === oldCase.caseNumber && status !== oldCase.status,
          )
          .map(newCase => `${oldCase.status} to ${newCase.status}`),
      ),
    );
}

describe('random action sequences', () => {
  it('cover every legal transition', () => {
    const transitions = fc
      .sample(actionsArbitrary, RUN_PARAMETERS)
      .map(buildSteps)
      .flatMap(listTransitions);

    expect([...new Set(transitions)].sort()).toEqual([
      'agreed to closed',
      'negotiating to agreed',
      'negotiating to cancelled',
      'negotiating to closed',
      'negotiating to withdrawn',
      'proposal to cancelled',
      'proposal to closed',
      'proposal to negotiating',
      'proposal to withdrawn',
    ]);
  });

  it('give the same results in the services as in the model', () =>
    fc.assert(
      fc.asyncProperty(actionsArbitrary, compareWithModel),
      RUN_PARAMETERS,
    ));
});
