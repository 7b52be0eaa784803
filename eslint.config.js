const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const { dependencies } = require('./package.json');

const under = (folders) => folders.map((folder) => `./src/${folder}`);
const zone = (target, from, message) => ({ target: under(target), from: under(from), message });

const ZONES = [
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test', './bench', './tools'],
    message: 'The app ships without these.',
  },
  zone(
    ['App.js', 'navigation', 'screens', 'components', 'store', 'rules', 'theme', 'strings'],
    ['device'],
    'Entry points hand services in.',
  ),
  zone(
    ['components', 'device', 'theme', 'strings'],
    ['store', 'screens', 'navigation'],
    'Only screens reach the store.',
  ),
  zone(
    ['store'],
    ['screens', 'navigation', 'components', 'theme', 'strings'],
    'The store knows no screens.',
  ),
  { target: './src/rules', from: './src', except: ['./rules'], message: 'Rules stand alone.' },
];

const only = (packages, message) => [
  'error',
  { patterns: [{ regex: `^(?!\\.|(${packages.join('|')})$)`, message }] },
];

const message = 'Hermes or React Native lacks this.';
const MISSING_ON_PHONES = [
  ...[
    'toSorted',
    'toReversed',
    'toSpliced',
    'with',
    'isWellFormed',
    'toWellFormed',
    'union',
    'intersection',
    'difference',
    'isSubsetOf',
  ].map((property) => ({ property, message })),
  ...[
    'Object.groupBy',
    'Map.groupBy',
    'Array.fromAsync',
    'Promise.withResolvers',
    'RegExp.escape',
    'Intl.Segmenter',
    'Intl.PluralRules',
    'Intl.RelativeTimeFormat',
    'Intl.ListFormat',
  ].map((name) => {
    const [object, property] = name.split('.');
    return { object, property, message };
  }),
];

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['index.js', 'src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: ZONES }],
      'no-restricted-imports': only(
        Object.keys(dependencies),
        'The app uses only the public entry of its dependencies.',
      ),
      'no-restricted-properties': ['error', ...MISSING_ON_PHONES],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'structuredClone', 'document', 'window', 'localStorage'].map((name) => ({
          name,
          message,
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app has no network.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value="web"], Identifier[name=/^(web|__DEV__)$/]',
          message: 'Hand a stand-in in from dev/.',
        },
      ],
    },
  },
  {
    files: ['src/rules/**'],
    rules: { 'no-restricted-imports': only(['luxon'], 'Rules use only luxon.') },
  },
  {
    files: ['src/components/**'],
    rules: {
      'no-restricted-imports': only(
        Object.keys(dependencies).filter((name) => !name.includes('redux')),
        'Shared components do not reach the store.',
      ),
    },
  },
  {
    files: ['**/*.config.js', '{tools,plugins,bench,test}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ignores: ['test/browser/**'], languageOptions: { globals: globals.jest } },
]);
