import { expect } from '@playwright/test';
import { runScenario, SCENARIOS } from './scenarios';
import { test } from './support/fixtures';

const FAILING_IMPACTS = ['serious', 'critical'];

test.describe.configure({ mode: 'parallel' });

/** One line for each element that has a serious or critical violation. */
async function listViolations(page) {
  const violations = await page.evaluate(async () => {
    const results = await window.axe.run({ resultTypes: ['violations'] });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

for (const scenario of SCENARIOS) {
  test(`has no serious axe violation in either theme: ${scenario.title}`, async ({
    app,
    page,
  }) => {
    const violations = [];
    const colorSchemes = ['light', 'dark'];
    await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });

    await runScenario(app, scenario, async stateName => {
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await app.waitForStableLayout();
        for (const violation of await listViolations(page)) {
          violations.push(`${stateName}, ${colorScheme}, ${violation}`);
        }
      }
      // The next state starts in the current theme, which saves a render.
      colorSchemes.reverse();
    });

    expect(violations).toEqual([]);
  });
}
