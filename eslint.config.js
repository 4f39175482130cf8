import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', 'test/**'];

// Imports run one way: navigation → features → components, sync, services → domain.
const IMPORT_BOUNDARIES = [
  { target: ['./src', './functions', './index.js'], from: ['./dev', './test', './scripts'] },
  { target: './src', from: './functions', except: ['./domain'] },
  { target: './functions', from: './src' },
  { target: './functions/domain', from: './functions', except: ['./domain'] },
  { target: './src/features', from: './src/navigation' },
  {
    target: [
      './src/components',
      './src/hooks',
      './src/i18n',
      './src/services',
      './src/sync',
      './src/theme',
    ],
    from: ['./src/features', './src/navigation'],
  },
  { target: ['./src/services', './src/sync'], from: './src/components' },
  { target: ['./src/services', './src/components'], from: './src/sync' },
];

// A barrel import would put the whole library in the bundle.
const BARREL_IMPORTS = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<name>.' },
  { name: 'firebase/firestore', message: 'Import firebase/firestore/lite.' },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.local/', 'android/', 'ios/']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
        },
      ],
      // These rules do not follow the "exports" conditions of packages; the build checks imports.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/namespace': 'off',
    },
  },
  {
    files: ['index.js', 'src/**', 'functions/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-console': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [{ group: ['firebase/*'], message: 'Use an adapter in src/services.' }],
        },
      ],
    },
  },
  {
    files: ['functions/**', 'dev/**', 'scripts/**', 'test/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
