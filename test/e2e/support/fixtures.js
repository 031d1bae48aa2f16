import { test as baseTest } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { exposeConnection } from './platformStubs';

const ACTION_TIMEOUT_MS = 60_000;

async function createAppDriver(page, options) {
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await exposeConnection(page);
  return new AppDriver(page, options);
}

export const test = baseTest.extend({
  urlParameters: [{}, { option: true }],
  app: async ({ page, locale, urlParameters }, provideFixture) => {
    const [language] = locale.split('-');
    await provideFixture(
      await createAppDriver(page, { language, urlParameters }),
    );
  },
});

/** An English app for a `beforeAll` hook, which has no `page` fixture. */
export async function createSharedApp(browser) {
  return createAppDriver(await browser.newPage(), { language: 'en' });
}
