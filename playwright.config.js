const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./dev/server/findChromium');

const port = Number(process.env.PREVIEW_PORT ?? 5183);
const baseURL = `http://localhost:${port}`;

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  // Playwright empties this directory, so concurrent runs each need their own.
  outputDir: `test-results/${port}`,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort --mode test`,
    url: baseURL,
  },
});
