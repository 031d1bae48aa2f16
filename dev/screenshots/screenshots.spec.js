import { resolve } from 'node:path';
import { runScenario, SCENARIOS } from '../../test/e2e/scenarios';
import { test } from '../../test/e2e/support/fixtures';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');

for (const scenario of SCENARIOS) {
  test(scenario.title, async ({ app, page }, { project }) => {
    const successToast = page
      .getByTestId('toastAnimatedContainer')
      .locator('[role="alert"]:not([tabindex])');

    await runScenario(app, scenario, async name => {
      // The toast of an earlier step would cover the screen's title.
      if (!name.endsWith('-toast')) {
        await successToast.waitFor({ state: 'detached' });
      }
      await page.screenshot({
        path: resolve(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
    });
  });
}
