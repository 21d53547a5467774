import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { hermesLint } from './dev/hermesLint.js';

const PRODUCT = ['core', 'client', 'server', 'mobile', 'web'];
const TESTS = ['**/*.test.js', '**/__tests__/**'];
const NODE_CODE = ['{server,dev,test,bench}/**', '**/*.config.{js,cjs}', 'mobile/scripts/**'];

const inMobile = (...folders) => folders.map((folder) => `mobile/${folder}`);
const PHONE_VIEWS = inMobile('app', 'screens', 'components', 'hooks', 'contexts');
const PHONE_LOGIC = inMobile('state', 'scanning', 'sync');

/** Each zone reads: files in `target` may not import from `from`. */
const importZones = [
  { target: PRODUCT, from: ['dev', 'test', 'bench'] },
  { target: 'core', from: ['client', 'server', 'mobile', 'web'] },
  { target: 'client', from: ['server', 'mobile', 'web'] },
  { target: 'server', from: ['client', 'mobile', 'web'] },
  { target: 'mobile', from: ['server', 'web'] },
  { target: 'web', from: ['server', 'mobile'] },
  { target: inMobile('screens'), from: inMobile('app', 'device', 'storage') },
  {
    target: inMobile('components', 'hooks', 'contexts'),
    from: inMobile('app', 'screens', 'device'),
  },
  { target: 'mobile/hooks', from: 'mobile/components' },
  { target: 'mobile/state', from: 'mobile/sync' },
  { target: PHONE_LOGIC, from: [...PHONE_VIEWS, 'mobile/device'] },
  { target: 'mobile/storage', from: [...PHONE_VIEWS, ...PHONE_LOGIC, 'mobile/device'] },
  { target: 'server/*/*.js', from: 'server/*/*{routes,Routes}.js' },
];

const forbidImports = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});
const REACT_AND_NATIVE = ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*', 'node:*'];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: PRODUCT.map((folder) => `${folder}/**/*.{js,jsx}`),
    ignores: TESTS,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['core/**/*.js'],
    ignores: TESTS,
    rules: {
      ...forbidImports('core holds pure rules only.', ...REACT_AND_NATIVE, 'axios'),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take the chance as an argument.' },
      ],
    },
  },
  {
    files: ['mobile/{state,scanning,sync,storage}/**/*.js'],
    rules: forbidImports('The background task runs this code with no views.', ...REACT_AND_NATIVE),
  },
  hermesLint,
  { files: NODE_CODE, languageOptions: { globals: globals.node } },
  {
    files: ['mobile/__tests__/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
