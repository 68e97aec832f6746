import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import imports from 'eslint-plugin-import';
import globals from 'globals';

// Imports only point down each list; folders on one line are peers.
const APP_LAYERS = [
  ['App.jsx'],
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
  ['index.js', 'app.js'],
  ['routes'],
  ['realtime', 'jobs'],
  ['middleware'],
  ['controllers'],
  ['models'],
  ['database', 'gateways'],
  ['config', 'i18n', 'utils'],
];

const inside = (root, names) => names.map((name) => `${root}/${name}`);

const layerZones = (root, layers) =>
  layers.slice(1).map((names, index) => ({
    target: inside(root, names),
    from: inside(root, layers.slice(0, index + 1).flat()),
    message: 'Imports only point down the layers.',
  }));

const TOOLING = ['scripts', 'e2e', 'bench', 'soak', 'server/test', 'rules/test', 'mobile/test'];
const ZONES = [
  ...layerZones('mobile/src', APP_LAYERS),
  ...layerZones('server', SERVER_LAYERS),
  { target: 'rules', from: ['server', 'mobile/src', ...TOOLING] },
  { target: 'server', from: ['mobile/src', ...TOOLING] },
  { target: 'mobile/src', from: ['server', ...TOOLING] },
];
// The demo fills its database through the tests' own fixtures.
const NOT_SHIPPED = ['**/*.test.*', '*/test/**', 'server/scripts/demo/**'];

const READING_THE_CLOCK = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map((selector) => ({ selector, message: 'In the rules, `now` is an argument.' }));

const WORDS = '/[A-Za-z\\u0600-\\u06ff]/';
const SHOWN_PROPS =
  '/^(label|title|subtitle|message|hint|detail|placeholder|aria-label|\\w+Label)$/';
const UNTRANSLATED_TEXT = [
  `JSXText[value=${WORDS}]`,
  `JSXElement > JSXExpressionContainer > Literal[raw=/^'/][value=${WORDS}]`,
  `JSXAttribute[name.name=${SHOWN_PROPS}] > Literal[value=${WORDS}]`,
].map((selector) => ({ selector, message: 'Text comes from the catalogues: use t().' }));

// Prettier writes this for a space left between two tags. A browser ignores it.
const STRAY_SPACE = {
  selector:
    "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']",
  message: 'On a phone, text outside a Text is an error.',
};

// Jest and browsers have these, so only a phone would notice.
const NOT_IN_HERMES = ['toSorted', 'groupBy', 'fromAsync'].map((property) => ({
  property,
  message: 'Hermes lacks it.',
}));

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
    rules: { 'no-restricted-syntax': ['error', ...UNTRANSLATED_TEXT, STRAY_SPACE] },
  },
  {
    files: ['{server,rules,mobile/src}/**/*.{js,jsx}'],
    ignores: NOT_SHIPPED,
    // The same object as Expo's configuration registers, or ESLint refuses the second.
    plugins: imports.flatConfigs.recommended.plugins,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: ZONES }],
    },
  },
  {
    files: ['server/{controllers,models}/**/*.js'],
    rules: {
      'no-restricted-imports': ['error', 'express', 'socket.io'],
      'no-restricted-properties': [
        'error',
        { property: 'distinct', message: 'Use valuesOf, which works on sharded rows too.' },
      ],
    },
  },
  {
    files: ['{rules,mobile/src}/**/*.{js,jsx}'],
    ignores: NOT_SHIPPED,
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['rules/**/*.js'],
    ignores: NOT_SHIPPED,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-syntax': ['error', ...READING_THE_CLOCK],
    },
  },
]);
