const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const APP_FILES = ['index.js', 'App.jsx', 'src/**/*.{js,jsx}'];
const JEST_FILES = ['**/*.test.{js,jsx}'];

// What each directory of src/ may import from the others.
const LAYER_DEPENDENCIES = {
  navigation: ['screens', 'components', 'hooks', 'theme', 'i18n', 'domain'],
  screens: ['navigation', 'components', 'hooks', 'theme', 'i18n', 'domain'],
  components: ['hooks', 'theme', 'i18n', 'domain'],
  hooks: ['services', 'storage', 'theme', 'i18n', 'domain'],
  services: ['storage', 'reports', 'i18n', 'domain'],
  reports: ['theme/themeColors', 'i18n', 'domain'],
  storage: ['domain'],
  native: ['domain'],
  theme: ['domain'],
  i18n: ['domain'],
  domain: [],
};

const NATIVE_ONLY_PACKAGES = [
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-file-viewer',
  'react-native-fs',
  'react-native-get-random-values',
  'react-native-html-to-pdf',
  'react-native-localize',
  'react-native-nitro-modules',
  'react-native-nitro-sqlite',
  'react-native-pdf',
  'react-native-share',
  'react-native-zip-archive',
];

const NETWORK_MESSAGE = 'All data stays on the device: use no network API.';
const HERMES_MESSAGE = 'Hermes lacks this built-in, although Node has it.';
const WEB_MESSAGE = 'The app has no web code. Adapt the preview in dev/.';

const RESTRICTED_GLOBALS = [
  ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map(name => ({
    name,
    message: NETWORK_MESSAGE,
  })),
  ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
    name,
    message: HERMES_MESSAGE,
  })),
  ...['document', 'navigator', 'window'].map(name => ({
    name,
    message: WEB_MESSAGE,
  })),
];

const PROPERTIES_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
];

// no-restricted-imports would miss import() and require().
const IMPORT_NODES = [
  'ImportDeclaration',
  'ImportExpression',
  'ExportAllDeclaration',
  'ExportNamedDeclaration',
  'CallExpression[callee.name="require"]',
];

/** A no-restricted-syntax entry for modules that match `pattern`, and their subpaths. */
function restrictImport(pattern, message) {
  // A selector's regular expression cannot contain a literal slash.
  const source = `^(${pattern})($|/)`.replaceAll('/', '\\x2F');
  return {
    selector: `:matches(${IMPORT_NODES.join()}) > Literal[value=/${source}/]`,
    message,
  };
}

function restrictDirectory(pattern, message) {
  return restrictImport(`(\\.\\.?/)+(src/)?${pattern}`, message);
}

function restrictOtherLayers(layer) {
  const dependencies = LAYER_DEPENDENCIES[layer];
  const allowedPattern = [layer, ...dependencies].join('|');
  const layerPattern = Object.keys(LAYER_DEPENDENCIES).join('|');
  return restrictImport(
    `(\\.\\./)+(src/)?(?!(${allowedPattern})($|/))(${layerPattern})`,
    `src/${layer}/ may import only these layers: ${dependencies.join(', ') || 'none'}.`,
  );
}

const DEV_IMPORT_RESTRICTION = restrictDirectory(
  'dev',
  'The app must work with dev/ deleted.',
);

const NATIVE_IMPORT_RESTRICTION = restrictDirectory(
  'native',
  'Only index.js and tests may import src/native/.',
);

const OWN_MODULE_MOCK_RESTRICTION = {
  selector:
    'CallExpression[callee.object.name="jest"][callee.property.name=/^(mock|doMock|setMock)$/][arguments.0.value=/^\\./]',
  message:
    'Pass a stand-in through the platform object instead of mocking a project module.',
};

const APP_RESTRICTIONS = [
  DEV_IMPORT_RESTRICTION,
  restrictDirectory('test', 'Only tests may import test/.'),
  restrictImport('react-dom|react-native-web', WEB_MESSAGE),
  {
    selector: [
      'BinaryExpression[left.property.name="OS"][right.value="web"]',
      'SwitchStatement[discriminant.property.name="OS"] > [test.value="web"]',
      'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
    ].join(),
    message: WEB_MESSAGE,
  },
];

const PORTABLE_CODE_RESTRICTIONS = [
  ...APP_RESTRICTIONS,
  NATIVE_IMPORT_RESTRICTION,
  restrictImport(
    NATIVE_ONLY_PACKAGES.join('|'),
    'Reach native-only packages through the platform object.',
  ),
];

function createLayerConfig(layer) {
  const restrictions =
    layer === 'native' ? APP_RESTRICTIONS : PORTABLE_CODE_RESTRICTIONS;
  return {
    files: [`src/${layer}/**/*.{js,jsx}`],
    ignores: JEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...restrictions,
        restrictOtherLayers(layer),
      ],
    },
  };
}

// A later no-restricted-syntax list replaces an earlier one, so each is complete.
module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      '**/build/',
      'coverage/',
      'playwright-report/',
      'test-results/',
      'vendor/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    rules: {
      ...js.configs.recommended.rules,
      // Japanese text uses U+3000.
      'no-irregular-whitespace': ['error', { skipTemplates: true }],
      'no-restricted-syntax': ['error', OWN_MODULE_MOCK_RESTRICTION],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },

  {
    files: ['*.config.js', '{bench,dev,test}/**', ...JEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright files run browser code inside page.evaluate().
    files: ['dev/**', 'bench/preview/**', 'test/e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['test/**', ...JEST_FILES],
    ignores: ['test/e2e/**'],
    languageOptions: { globals: globals.jest },
  },

  {
    files: APP_FILES,
    ignores: JEST_FILES,
    languageOptions: {
      // Hermes has these, but React Native's config does not list them.
      globals: { atob: 'readonly', btoa: 'readonly', TextEncoder: 'readonly' },
    },
    rules: {
      'no-restricted-globals': [
        'error',
        {
          globals: RESTRICTED_GLOBALS,
          checkGlobalObject: true,
          globalObjects: ['global'],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_FROM_HERMES.map(property => ({
          ...property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': ['error', ...PORTABLE_CODE_RESTRICTIONS],
    },
  },
  ...Object.keys(LAYER_DEPENDENCIES).map(createLayerConfig),
  {
    files: ['index.js'],
    rules: { 'no-restricted-syntax': ['error', ...APP_RESTRICTIONS] },
  },
  {
    files: ['src/**/*.web.{js,jsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: WEB_MESSAGE },
      ],
    },
  },
  {
    files: ['src/**/*.test.{js,jsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        OWN_MODULE_MOCK_RESTRICTION,
        DEV_IMPORT_RESTRICTION,
      ],
    },
  },
  {
    files: ['{bench,dev}/**'],
    ignores: JEST_FILES,
    rules: { 'no-restricted-syntax': ['error', NATIVE_IMPORT_RESTRICTION] },
  },
];
