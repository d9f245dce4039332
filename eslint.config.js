import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

// A layer imports only from itself and from the layers after it.
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'contexts'],
  ['store'],
  ['services'],
  ['utils', 'constants', 'i18n'],
];
const APP_DIRECTORIES = APP_LAYERS.flat();
const ENTRY_FILES = ['index.ts', 'AppRoot.tsx'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const toGlobs = (directories) => directories.map((directory) => `${directory}/**/*.{ts,tsx}`);

const DEV_IMPORTS = {
  regex: '^(@/|\\./|(\\.\\./)+)(dev|test|benchmarks|scripts)/',
  message: 'Product code must not import development or test code.',
};
const SERVER_IMPORTS = {
  regex: '^(node:|@harupum/server|(@/|(\\.\\./)+)server/)',
  message: 'Code that runs on the phone must not import Node or server modules.',
};
const AXIOS_IMPORTS = { regex: '^axios', message: 'Use services/apiClient.ts.' };
const ICON_INDEX_IMPORTS = {
  regex: '^@expo/vector-icons$',
  message: 'Import @expo/vector-icons/Ionicons; the index bundles every icon font.',
};
const PHONE_RESTRICTIONS = [DEV_IMPORTS, SERVER_IMPORTS, ICON_INDEX_IMPORTS];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function getLayerRestrictions(directory) {
  const layerIndex = APP_LAYERS.findIndex((layer) => layer.includes(directory));
  return APP_LAYERS.slice(0, layerIndex)
    .flat()
    .map((upperDirectory) => ({
      regex: `^(@/|(\\.\\./)+)${upperDirectory}/`,
      message: `${directory}/ must not import from ${upperDirectory}/.`,
    }));
}

const APP_IMPORTS = {
  regex: `^(@/|react|expo|(\\.\\./){2,}(${APP_DIRECTORIES.join('|')})/)`,
  message: 'domain/ and server/ must not import app code.',
};

const importDirectionConfig = [
  restrictImports(ENTRY_FILES, [...PHONE_RESTRICTIONS, AXIOS_IMPORTS]),
  ...APP_DIRECTORIES.map((directory) =>
    restrictImports(toGlobs([directory]), [
      ...PHONE_RESTRICTIONS,
      ...getLayerRestrictions(directory),
      { ...AXIOS_IMPORTS, allowTypeImports: true },
    ]),
  ),
  restrictImports(
    ['services/apiClient.ts'],
    [...PHONE_RESTRICTIONS, ...getLayerRestrictions('services')],
  ),
  restrictImports(toGlobs(['domain']), [DEV_IMPORTS, SERVER_IMPORTS, APP_IMPORTS, AXIOS_IMPORTS]),
  restrictImports(toGlobs(['server']), [DEV_IMPORTS, APP_IMPORTS, AXIOS_IMPORTS]),
];

const HERMES_MESSAGE = 'Hermes does not implement it.';

// These APIs pass in Jest and in the browser preview, and fail only on a phone.
const phoneRuntimeConfig = {
  files: [...ENTRY_FILES, ...toGlobs([...APP_DIRECTORIES, 'domain'])],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-globals': [
      'error',
      ...[
        'alert',
        'Buffer',
        'crypto',
        'document',
        'localStorage',
        'MessageEvent',
        'Temporal',
        'window',
      ].map((name) => ({ name, message: HERMES_MESSAGE })),
    ],
    'no-restricted-properties': [
      'error',
      {
        object: 'Intl',
        allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
        message: HERMES_MESSAGE,
      },
      { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
      { object: 'Map', property: 'groupBy', message: 'Use groupBy from es-toolkit.' },
      { object: 'Object', property: 'groupBy', message: 'Use groupBy from es-toolkit.' },
      { property: 'toSorted', message: 'Use sortBy or orderBy from es-toolkit.' },
      { object: 'Alert', message: 'Confirm with a bottom sheet, or report with a toast.' },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: 'Property[key.name="notation"][value.value="compact"]',
        message: 'Hermes has no compact number notation on iOS.',
      },
      {
        selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
        message: 'Browser behavior belongs in dev/preview/.',
      },
    ],
  },
};

export default defineConfig(
  globalIgnores([
    '**/.cache',
    '**/.expo',
    '**/dist',
    '**/expo-env.d.ts',
    'android',
    'data',
    'ios',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      // tsc reports the same errors without parsing every dependency a second time.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    name: 'type-aware',
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: { project: './tsconfig.eslint.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          allowForKnownSafeCalls: [
            { from: 'package', package: 'node:test', name: ['describe', 'it', 'suite', 'test'] },
          ],
        },
      ],
    },
  },
  {
    // Components (.tsx files) need no return type, and the Scene type annotates a scene's steps.
    files: ['**/*.ts'],
    ignores: [...TEST_FILES, 'scripts/screenshots/scenes/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // These rules protect Metro's inlining of variables, which does not apply to Node.
    files: toGlobs(['benchmarks', 'dev', 'scripts', 'server', 'test']),
    ignores: ['dev/preview/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  importDirectionConfig,
  phoneRuntimeConfig,
);
