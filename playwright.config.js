const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./dev/server/findChromium');

const buildPort = Number(process.env.PREVIEW_PORT ?? 5183);
const devServerPort = buildPort + 1;
// For a server start, a test or a hook on two busy cores with no cache.
const TIMEOUT_MS = 300_000;
const VITE_ARGUMENTS = `--config dev/vite.config.mjs --outDir ../test-results/build-${buildPort}`;

// A production build loads and renders faster than the dev server's modules.
const buildServer = {
  command: `npx vite build ${VITE_ARGUMENTS} --emptyOutDir --logLevel error && npx vite preview ${VITE_ARGUMENTS} --port ${buildPort} --strictPort`,
  cwd: __dirname,
  url: `http://localhost:${buildPort}`,
  timeout: TIMEOUT_MS,
};

const devServer = {
  command: `npm run dev -- --port ${devServerPort} --strictPort --mode test`,
  url: `http://localhost:${devServerPort}`,
  timeout: TIMEOUT_MS,
};

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  // Playwright empties this directory, so concurrent runs each need their own.
  outputDir: `test-results/${buildPort}`,
  timeout: TIMEOUT_MS,
  expect: { timeout: 30_000 },
  reporter: 'list',
  workers: 2,
  use: {
    baseURL: buildServer.url,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [buildServer, devServer],
  projects: [
    { name: 'app', testIgnore: 'preview.spec.js' },
    {
      name: 'dev-server',
      testMatch: 'preview.spec.js',
      use: { baseURL: devServer.url },
    },
  ],
});
