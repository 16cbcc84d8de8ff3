const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Directories of src/, highest layer first. A module imports only from its own layer or below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  [
    'account',
    'auth',
    'availability',
    'calling',
    'campaigns',
    'contacts',
    'messaging',
    'notifications',
    'search',
    'voicemail',
  ],
  ['api', 'services'],
  ['lib', 'theme'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point from navigation to screens, components, domains, api and lib.',
}));

module.exports = defineConfig([
  globalIgnores(['server/target', '**/dist', '**/.expo', 'playwright-report', 'src/api/schema.ts']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      // tsc reports the same faults, and these rules parse every imported package.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Module augmentation needs an interface that only extends another type.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./index.ts', './src'],
              from: './dev',
              message: 'The production bundle contains nothing from dev/.',
            },
          ],
        },
      ],
      // Hermes has none of these browser globals.
      'no-restricted-globals': ['error', 'document', 'localStorage', 'location', 'window'],
    },
  },
  {
    files: ['bench/**', 'e2e/**'],
    // Playwright fixtures destructure their first argument and call a function named `use`.
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
