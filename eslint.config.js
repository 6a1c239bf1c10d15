import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { noFeatureCycle } from './dev/lint/noFeatureCycle.js';

// A layer may import only the layers after it.
const APP_LAYERS = ['app', 'components', 'hooks', 'store', 'lib'];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `mobile/${layer}`,
    from: APP_LAYERS.slice(0, index + 1).map((name) => `mobile/${name}`),
    message: `Imports run ${APP_LAYERS.join(' → ')}. Pass the value as an argument, or move the shared code to mobile/${layer}.`,
  })),
  {
    target: ['mobile', 'functions', 'scripts'],
    from: ['dev', 'test'],
    message: 'Take the service as an argument, and pass the stand-in from the entry in dev/.',
  },
  {
    target: 'mobile',
    from: 'functions',
    except: ['domain'],
    message: 'Call the server through mobile/lib, or move the rule to @fyeka/domain.',
  },
  { target: 'functions', from: 'mobile', message: 'Move the shared rule to @fyeka/domain.' },
  {
    target: ['functions/core', 'functions/services'],
    from: 'functions/features',
    message: 'Imports run features → core → domain. Move the shared code to functions/core.',
  },
];

const APP_IMPORT_BANS = {
  paths: [
    {
      name: 'react-native',
      importNames: ['Alert', 'Modal'],
      message: 'Use the Sheet, the dialog or the toast of mobile/components/ui.',
    },
    {
      name: '@expo/vector-icons',
      message: 'The package root bundles every icon font. Use mobile/components/ui/Icon.',
    },
  ],
  patterns: [
    {
      regex: '^(zod|libphonenumber-js)(/|$)',
      message: 'It is too large for the app. Use the checks in @fyeka/domain.',
    },
  ],
};

const FIREBASE_BAN = {
  regex: '^@?firebase(/|$)',
  message: 'Only mobile/lib imports Firebase. Use a data module from there.',
};

const PHONE_MESSAGE = 'Node and browsers have this API, but React Native does not guarantee it.';

const PHONE_PROPERTY_BANS = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'crypto' },
  { object: 'localStorage' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((ban) => ({ ...ban, message: PHONE_MESSAGE }));

const TEXT_OUTSIDE_TEXT_BANS = [
  'JSXElement[openingElement.name.name!="Text"] > JSXText[value=/\\S/]',
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > [operator="&&"][left.property.name="length"]',
].map((selector) => ({ selector, message: 'A phone cannot render a string or a 0 outside Text.' }));

const CLOCK_MESSAGE = 'Domain code does not read the clock. Take `now` as a parameter.';

// Expo's config declares every browser global, which hides an undefined `name` or `status`.
const NO_BROWSER_GLOBALS = Object.fromEntries(
  Object.keys(globals.browser).map((name) => [name, 'off']),
);

const REACT_NATIVE_GLOBALS = {
  cancelAnimationFrame: 'readonly',
  cancelIdleCallback: 'readonly',
  FileReader: 'readonly',
  requestAnimationFrame: 'readonly',
  requestIdleCallback: 'readonly',
  window: 'readonly',
  XMLHttpRequest: 'readonly',
};

// These are the slowest rules, and only code with components needs them.
const NO_REACT_RULES = Object.fromEntries(
  expoConfig
    .flatMap(({ rules = {} }) => Object.keys(rules))
    .filter((name) => /^react(-hooks)?\//.test(name))
    .map((name) => [name, 'off']),
);

export default defineConfig([
  globalIgnores(['**/.expo', '**/dist', '**/build', '.dev-data', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{js,jsx,cjs,mjs}'],
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaVersion: 'latest' },
      globals: { ...NO_BROWSER_GLOBALS, ...globals['shared-node-browser'] },
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-const-assign': 'error',
      'no-empty': 'error',
      'no-undef': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      'import/no-unresolved': ['error', { commonjs: true }],
    },
  },
  {
    files: [
      '*.js',
      '{dev,functions,scripts,test}/**/*.{js,jsx,cjs,mjs}',
      'mobile/{*.config,createMetroConfig}.js',
    ],
    ignores: ['functions/domain/**'],
    languageOptions: { globals: globals.node },
    // These rules guard Expo's inlining of variables, which does not apply to Node.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.web.{js,jsx}', 'test/{browser,bench}/**/*.js', 'dev/{browser/*,screenshot}.js'],
    languageOptions: { globals: { document: 'readonly', window: 'readonly' } },
  },
  {
    files: ['{dev,functions,scripts,test}/**/*.{js,cjs,mjs}'],
    ignores: ['{dev,test}/app/**'],
    rules: NO_REACT_RULES,
  },
  {
    files: ['test/browser/**/*.js'],
    // A Playwright fixture must destructure its first parameter.
    rules: { 'no-empty-pattern': 'off' },
  },
  { files: ['test/app/**/*.{js,jsx,cjs}'], languageOptions: { globals: globals.jest } },
  {
    files: ['{mobile,dev/app}/**/*.{js,jsx}'],
    languageOptions: { globals: REACT_NATIVE_GLOBALS },
    rules: {
      'no-restricted-properties': ['error', ...PHONE_PROPERTY_BANS],
      'no-restricted-syntax': ['error', ...TEXT_OUTSIDE_TEXT_BANS],
      'no-restricted-imports': [
        'error',
        { ...APP_IMPORT_BANS, patterns: [...APP_IMPORT_BANS.patterns, FIREBASE_BAN] },
      ],
    },
  },
  {
    files: ['mobile/lib/**/*.{js,jsx}'],
    rules: { 'no-restricted-imports': ['error', APP_IMPORT_BANS] },
  },
  {
    files: ['functions/features/*/**/*.js'],
    plugins: { fyeka: { rules: { 'no-feature-cycle': noFeatureCycle } } },
    rules: {
      'fyeka/no-feature-cycle': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '/handlers\\.js$',
              message: 'Imports run handlers → feature code. Import the module that does the work.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['functions/domain/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\./)',
              message: 'Domain code imports only other domain modules. Do I/O in the caller.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['console', 'fetch', 'performance', 'process', 'setInterval', 'setTimeout'].map(
          (name) => ({ name, message: 'Domain code is pure. Do I/O in the caller.' }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: CLOCK_MESSAGE },
        ...PHONE_PROPERTY_BANS,
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: CLOCK_MESSAGE,
        },
      ],
    },
  },
]);
