import { test as baseTest } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { exposeConnection } from './platformStubs';

export const test = baseTest.extend({
  urlParameters: [{}, { option: true }],
  app: async ({ page, locale, urlParameters }, provideFixture) => {
    page.setDefaultTimeout(60_000);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await exposeConnection(page);
    const [language] = locale.split('-');
    await provideFixture(new AppDriver(page, { language, urlParameters }));
  },
});
