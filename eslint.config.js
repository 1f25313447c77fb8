const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LAYERS = ['app', 'components', 'hooks', 'services', 'utils'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/testing/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const releaseZone = {
  target: ['./src', './index.ts'],
  from: './dev',
  message: 'The release must build with dev/ deleted.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', 'test-results/**', 'playwright-report/**'] },
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc checks these without parsing every dependency a second time.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/services/**', 'src/utils/**'],
    ignores: ['src/services/device/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo($|[-/])|@expo|@react-native|zustand)',
              message: 'Only services/device may import React or Expo.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/services/solver/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'The solver imports nothing outside itself.' }] },
      ],
    },
  },
  {
    files: ['src/app/**', 'src/components/**'],
    ignores: ['src/components/ui/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Button', 'Pressable', 'Text', 'TextInput', 'TouchableOpacity'],
          message: 'Use the primitives in components/ui.',
        },
      ],
    },
  },
]);
