const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'test/**', 'simulation/**'];

// Imports run one way: a layer may import only the layers after it.
const LAYERS = [['screens'], ['features'], ['sync'], ['api', 'domain']];
const USER_INTERFACE_DIRECTORIES = ['app', 'components', 'hooks', 'navigation'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports run one way: screens, features, sync, then api and domain.',
}));

const importZones = [
  ...layerZones,
  {
    target: toSourcePaths(['sync', 'api', 'domain']),
    from: toSourcePaths(USER_INTERFACE_DIRECTORIES),
    message: 'The data layer does not import the user interface.',
  },
  {
    target: './src/components',
    from: toSourcePaths(['screens', 'features']),
    message: 'The design system does not import screens or features.',
  },
  {
    target: './src/!(adapters)/**',
    from: './src/adapters',
    message: 'The entry point hands adapters in: use useAdapters() or the thunk argument.',
  },
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test', './e2e', './simulation'],
    message: 'The release does not import development or test code.',
  },
];

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '**/*.generated.js', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      // These three parse every imported package; Metro and Jest report the same mistakes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand development behaviour in from dev/index.js.' },
        { name: 'crypto', message: 'Hermes has no global crypto: use adapters.crypto.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'formatToParts', message: 'Hermes on iOS lacks NumberFormat.formatToParts.' },
        { property: 'throwIfAborted', message: 'React Native has only AbortSignal.aborted.' },
        { property: 'toSorted', message: 'Hermes lacks toSorted: use [...array].sort().' },
      ],
    },
  },
  {
    files: ['src/**', 'dev/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportExpression[source.type!="Literal"]',
          message: 'Metro leaves this import() in the bundle, and Hermes cannot parse it.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'axios'] }],
    },
  },
  {
    files: ['src/screens/**'],
    rules: { 'no-restricted-imports': ['error', { paths: ['axios'] }] },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', '{bench,config,e2e,scripts}/**', 'dev/previewServer/**'],
    languageOptions: { globals: globals.node },
    // Playwright fixtures call a function named `use`, which is not React's hook.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
