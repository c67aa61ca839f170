const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const APP_FILES = ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'];

const UI_PACKAGES = [
  'react',
  'react-*',
  'expo',
  'expo-*',
  '@react-*/*',
  '@shopify/*',
  'three',
  'zustand',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'generated']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // jest.mock factories cannot use imports.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['src', 'App.tsx', 'index.ts'], from: ['dev', 'test', 'scripts', 'tools'] },
            { target: 'src/cube', from: 'src', except: ['cube'] },
            { target: 'src/solvers', from: 'src', except: ['cube', 'solvers'] },
            { target: 'src/recognition', from: 'src', except: ['cube', 'recognition'] },
          ],
        },
      ],
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              'title',
              'message',
              'caption',
              'placeholder',
              'accessibilityHint',
            ],
          },
        },
      ],
    },
  },
  {
    files: ['src/{cube,solvers,recognition}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: UI_PACKAGES }] },
  },
]);
