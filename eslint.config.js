const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A directory of src/ may import only from the rows below its own. */
const LAYERS = [
  ['platform'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services', 'theme'],
  ['i18n'],
  ['scheduling', 'phrases'],
  ['models'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'Imports point downward: see docs/architecture.md.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const propertiesMissingInHermes = [
  { property: 'toSorted', message: HERMES_MESSAGE },
  { object: 'crypto', property: 'randomUUID', message: HERMES_MESSAGE },
  ...['ListFormat', 'DurationFormat', 'RelativeTimeFormat', 'Locale', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message: HERMES_MESSAGE,
  })),
];

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'output/', 'coverage/'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } }, rules: { curly: ['error', 'multi-line'] } },
  {
    files: ['index.ts', '{src,dev,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src/App.tsx', './src/navigation'], from: './src/platform' },
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
          ],
        },
      ],
      'no-restricted-properties': ['error', ...propertiesMissingInHermes],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', '@expo/vector-icons', '@expo-google-fonts/nunito', 'zod'].map(
          (name) => ({
            name,
            allowTypeImports: true,
            message: 'Import by subpath: the barrel module adds its whole package to the bundle.',
          }),
        ),
      ],
    },
  },
  {
    // A synchronous, lazy load needs require.
    files: ['src/i18n/localeData.ts'],
    rules: {
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^date-fns/locale/', '\\.json$'] }],
    },
  },
  {
    files: ['src/services/**/*.ts', 'src/platform/android/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval', 'requestAnimationFrame'].map((name) => ({
          name,
          message: 'JavaScript timers stop on Android without an activity. Use Clock.startTimeout.',
        })),
      ],
    },
  },
]);
