import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

// Imports only point down each list; folders on one line are peers.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['api'],
  ['stores'],
  ['theme', 'i18n', 'config', 'utils'],
];
const SERVER_LAYERS = [
  ['scripts'],
  ['routes'],
  ['realtime', 'jobs'],
  ['middleware'],
  ['controllers'],
  ['models'],
  ['database', 'gateways'],
  ['config', 'i18n', 'utils'],
];

const enforceLayers = (root, layers) =>
  layers.slice(1).map((folders, index) => {
    const above = layers.slice(0, index + 1).flat();
    const regex = `^(\\.\\./)+(${above.join('|')})/`;
    return {
      files: folders.map((folder) => `${root}/${folder}/**/*.{js,jsx}`),
      ignores: ['**/*.test.*'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [{ regex, message: 'Imports only point down the layers.' }] },
        ],
      },
    };
  });

const WORDS = '/[A-Za-z\\u0600-\\u06ff]/';
const SHOWN_PROPS =
  '/^(label|title|subtitle|message|hint|detail|placeholder|aria-label|\\w+Label)$/';
const UNTRANSLATED_TEXT = [
  `JSXText[value=${WORDS}]`,
  `JSXElement > JSXExpressionContainer > Literal[raw=/^'/][value=${WORDS}]`,
  `JSXAttribute[name.name=${SHOWN_PROPS}] > Literal[value=${WORDS}]`,
].map((selector) => ({ selector, message: 'Text comes from the catalogues: use t().' }));

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.data*/'] },
  {
    files: ['**/*.{js,cjs}'],
    ignores: ['mobile/**', 'rules/**'],
    extends: [js.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  { files: ['rules/**/*.js'], extends: [js.configs.recommended] },
  { files: ['e2e/**/*.js', 'bench/app/**/*.js'], languageOptions: { globals: globals.browser } },
  { files: ['mobile/**/*.{js,jsx}'], extends: [js.configs.recommended, expo] },
  { files: ['mobile/*.config.js'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/**/*.test.{js,jsx}', 'mobile/test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: ['error', 'smart'],
    },
  },
  {
    files: ['mobile/src/**/*.jsx'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-syntax': ['error', ...UNTRANSLATED_TEXT] },
  },
  ...enforceLayers('mobile/src', APP_LAYERS),
  ...enforceLayers('server', SERVER_LAYERS),
]);
