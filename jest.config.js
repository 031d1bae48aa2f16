// These packages publish JSX, Flow or ES modules only, so Babel compiles them.
const UNCOMPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-[^/]+',
  'internmap',
  'uuid',
];

const commonOptions = {
  transform: { '\\.(js|jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
};

const reactNativeOptions = {
  ...commonOptions,
  preset: '@react-native/jest-preset',
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/setup/mockModal.js',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/configureTestingLibrary.js',
    '<rootDir>/test/setup/failOnConsoleOutput.js',
  ],
};

const ADAPTER_TESTS = [
  '<rootDir>/src/native/**/*.test.{js,jsx}',
  '<rootDir>/test/contract/**/*.test.{js,jsx}',
];

module.exports = {
  // With a cold cache, a file's first render compiles much of React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/src/native/',
        '<rootDir>/test/contract/',
        '<rootDir>/test/e2e/',
      ],
    },
    {
      ...reactNativeOptions,
      displayName: 'ios',
      testMatch: ['<rootDir>/**/*.test.jsx', ...ADAPTER_TESTS],
    },
    {
      ...reactNativeOptions,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/test/phone/**/*.test.{js,jsx}', ...ADAPTER_TESTS],
    },
  ],
};
