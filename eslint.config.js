const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const linguiPlugin = require('eslint-plugin-lingui');

const { MESSAGE_RULES, MESSAGE_SYNTAX_RESTRICTIONS } = require('./eslint.messages');

/** A layer imports only from the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['i18n'],
  ['store'],
  ['domain'],
  ['ports', 'theme', 'utils', 'routes.ts'],
].map((names) => names.map((name) => `./src/${name}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way: see docs/architecture.md.',
}));

const toolZones = readdirSync(`${__dirname}/src/screens`).map((toolName) => ({
  target: `./src/screens/${toolName}`,
  from: './src/screens',
  except: [`./${toolName}`],
  message: 'A tool imports no other tool. Move shared logic to src/domain.',
}));

const boundaryZones = [
  { target: [...LAYERS.flat(), './src/App.tsx'], from: ['./src/adapters', './modules'] },
  { target: './src/adapters', from: LAYERS.slice(0, -1).flat() },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './bench'] },
  {
    target: ['./src/store', './src/domain', './src/utils', './src/ports', './src/adapters'],
    from: './node_modules/@lingui',
    message: 'Return a code. The scan command and the benchmarks run without Babel macros.',
  },
];

const DEVICE_LIBRARIES = [
  'expo',
  'expo-*',
  '!expo-linear-gradient',
  '!expo-navigation-bar',
  '!expo-status-bar',
  '@react-native-async-storage/*',
  'react-native-compressor',
  'react-native-device-info',
  'react-native-view-shot',
];

const UNGUARDED_PRESSABLES = [
  'react-native',
  'react-native-gesture-handler',
  'react-native-paper',
].map((name) => ({
  name,
  importNames: [
    'Button',
    'Chip',
    'FAB',
    'IconButton',
    'Pressable',
    'RectButton',
    'TouchableHighlight',
    'TouchableNativeFeedback',
    'TouchableOpacity',
    'TouchableRipple',
    'TouchableWithoutFeedback',
  ],
  message: 'Use Touchable, which ignores the second tap of a double tap.',
}));

/** Node, Chromium or the TypeScript library has these, so no test or type check would catch one. */
const UNSUPPORTED_BUILT_IN_SELECTORS = [
  'MemberExpression[property.name=/^(toSorted|throwIfAborted|isWellFormed|toWellFormed)$/]',
  'MemberExpression[object.name=/^(Array|Map|Object)$/][property.name=/^(fromAsync|groupBy)$/]',
  'MemberExpression[object.name=/^(Buffer|Iterator|crypto)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'MemberExpression[object.name="signal"][property.name="reason"]',
  // Set methods, other than zod's functions of the same names.
  'CallExpression[callee.object.name!="z"][callee.property.name=/^(union|intersection|difference|isSubsetOf)$/]',
  // Iterator helpers, such as `map.values().filter()`.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
];

/** `catch {`, `.catch(() => …)` and `.then(onValue, () => …)`. */
const DISCARDED_ERROR_SELECTORS = [
  'CatchClause:not([param])',
  'CallExpression[callee.property.name="catch"][arguments.0.params.length=0]',
  'CallExpression[callee.property.name="then"][arguments.1.params.length=0]',
];

const SYNTAX_RESTRICTIONS = [
  ...UNSUPPORTED_BUILT_IN_SELECTORS.map((selector) => ({
    selector,
    message: 'Hermes and React Native may lack this built-in.',
  })),
  ...DISCARDED_ERROR_SELECTORS.map((selector) => ({
    selector,
    message: 'Turn the error into a result, or report it: see src/utils/errors.ts.',
  })),
];

/** The functions of `FileSystemPort` that change shared storage. */
const WRITING_FUNCTIONS = [
  'createDirectory',
  'createEmptyFile',
  'copyFileRange',
  'deleteEntry',
  'moveEntry',
  'setModifiedTime',
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['android', '**/dist', '**/.expo', 'test-results'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['modules/sparebyte/declarations.test.ts'],
    // The import rules would parse all 9 MB of the compiler, which has no ES export to check.
    settings: { 'import/ignore': ['typescript\\.js$'] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...SYNTAX_RESTRICTIONS],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.po$'] }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...toolZones, ...boundaryZones] },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [
      'src/adapters/**',
      'src/domain/operations/**',
      'src/store/applyStorageChanges.ts',
      ...TEST_FILES,
    ],
    rules: {
      'no-restricted-properties': [
        'error',
        ...WRITING_FUNCTIONS.map((property) => ({
          property,
          message: 'Only src/domain/operations changes shared storage.',
        })),
        { property: 'applyChanges', message: 'Dispatch applyStorageChanges.' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/adapters/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['Alert', 'Platform'] },
            ...UNGUARDED_PRESSABLES,
          ],
          patterns: [{ group: DEVICE_LIBRARIES, message: 'Call the device through a port.' }],
        },
      ],
    },
  },
  {
    files: [
      'src/App.tsx',
      'src/{navigation,screens,components,hooks,context,i18n,store}/**/*.{ts,tsx}',
    ],
    ignores: TEST_FILES,
    plugins: { lingui: linguiPlugin },
    rules: {
      ...MESSAGE_RULES,
      // These options replace those of the earlier block, so they include them.
      'no-restricted-syntax': ['error', ...SYNTAX_RESTRICTIONS, ...MESSAGE_SYNTAX_RESTRICTIONS],
    },
  },
]);
