const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-plugin-prettier/recommended');

/** Each layer may import only the layers after it. */
const LAYERS = ['components', 'hooks', 'modules', 'models', 'constants'];
const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**', 'e2e/**'];
const PURE = ['src/{constants,models}/**', 'src/modules/{flight,game,instruments,route,sky}/**'];

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'test-results']),
  expo,
  prettier,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@(assets|bench|test)?/',
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.slice(1).map((layer, index) => ({
            target: `./src/${layer}`,
            from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
          })),
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // A worklet captures its callees when it is defined, so nothing is hoisted.
      '@typescript-eslint/no-use-before-define': ['error', { variables: false, typedefs: false }],
    },
  },
  {
    files: PURE,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo', 'expo-*', '@shopify/*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take a seeded source as an argument.' },
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
]);
