const { resolve } = require('node:path');
const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const ROOT_DIRECTORY = resolve(__dirname, '../..');
const [buildServer] = baseConfig.webServer;

const LOCALES = { en: 'en-US', ja: 'ja-JP' };
const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
const PHONE = {
  viewport: { width: 390, height: 844 },
  urlParameters: { insets: 'phone' },
};
const TABLET = {
  viewport: { width: 820, height: 1180 },
  urlParameters: { frame: 'off' },
};

function buildProject(language, colorScheme, device) {
  return {
    name: `${language}-${colorScheme}-${device.viewport.width}`,
    use: { ...device, colorScheme, locale: LOCALES[language] },
  };
}

const phoneProjects = ['en', 'ja'].flatMap(language =>
  ['light', 'dark'].flatMap(colorScheme =>
    [SMALL_PHONE, PHONE].map(device =>
      buildProject(language, colorScheme, device),
    ),
  ),
);

module.exports = defineConfig({
  ...baseConfig,
  testDir: __dirname,
  outputDir: resolve(ROOT_DIRECTORY, baseConfig.outputDir),
  fullyParallel: true,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  webServer: buildServer,
  projects: [...phoneProjects, buildProject('en', 'light', TABLET)],
});
