const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const APP_IMPORT_PATHS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB to the bundle.',
  },
  { name: 'react-native', importNames: ['Alert'], message: 'Use the Dialog primitive.' },
];
const DEV_IMPORT_PATTERN = { regex: '(^|/)dev/', message: 'mobile/ must not import dev/.' };
const NATIVE_ADAPTER_PATTERN = {
  regex: '/adapters/native/',
  message: 'Only entry points import native adapters.',
};
const REACT_PATTERN = {
  regex: '^(react|expo|zustand(?!/vanilla)|@react|@expo)',
  message: 'domain/ and services/ import neither React nor native modules.',
};

const ROOT_LAYERS = ['navigation', 'providers'];
const VIEW_LAYERS = [...ROOT_LAYERS, 'screens', 'components', 'hooks'];

/** Forbids imports from higherLayers, and from extraPatterns, in the given source directories. */
function restrictLayer(directories, higherLayers, extraPatterns = []) {
  const layerPattern = {
    regex: `^(\\.\\./)+(${higherLayers.join('|')})(/|$)`,
    message:
      'Imports go navigation → screens → components and hooks → store → services → adapters and domain.',
  };
  const patterns = [DEV_IMPORT_PATTERN, NATIVE_ADAPTER_PATTERN, layerPattern, ...extraPatterns];
  return {
    files: directories.map(directory => `mobile/src/${directory}/**`),
    rules: { 'no-restricted-imports': ['error', { paths: APP_IMPORT_PATHS, patterns }] },
  };
}

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto' },
  ...['DisplayNames', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
].map(restriction => ({ ...restriction, message: 'Hermes does not implement it.' }));

const HERMES_PROPERTIES = [
  ...MISSING_ON_HERMES,
  { property: 'localeCompare', message: 'Hermes builds a collator for each call.' },
];

const VARIANT_STATE_MESSAGE =
  'This is the state of one size or release. Use selectOwnership, useGroupState or useListedPaints.';
const VARIANT_STATE_PROPERTIES = ['paintStates', 'stashPaintIds', 'toBuyPaintIds'].map(
  property => ({ property, message: VARIANT_STATE_MESSAGE }),
);
const VARIANT_STATE_PATTERN = {
  regex: '/inventory/paintState$',
  importNames: ['getPaintState'],
  message: VARIANT_STATE_MESSAGE,
};

const ITERATOR_HELPER_SYNTAX = {
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
  message: 'Hermes has no iterator helpers; call Array.from first.',
};
const RAW_CONTROL_SYNTAX = {
  selector:
    'ImportDeclaration[source.value="react-native"][importKind="value"] > ImportSpecifier[importKind="value"][imported.name=/^(Text|TextInput|Pressable|Touchable.+|Button|Switch|ActivityIndicator|RefreshControl)$/]',
  message: 'Use the themed control from components/primitives.',
};
const COLOR_LITERAL_SYNTAX = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?[(].*|white|black)$/i]',
  message: 'Use a theme color from design-tokens/tokens.json.',
};

module.exports = defineConfig([
  globalIgnores(['**/*.generated.ts', '**/.expo', '.cache', 'server', 'test-results']),
  expoConfig,
  {
    // tsc reports the same errors without parsing every dependency a second time.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'mobile/test/**', 'tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: APP_IMPORT_PATHS, patterns: [DEV_IMPORT_PATTERN] },
      ],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_SYNTAX],
    },
  },
  {
    files: ['mobile/src/{screens,components,navigation}/**'],
    ignores: ['mobile/src/components/primitives/**', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ITERATOR_HELPER_SYNTAX,
        RAW_CONTROL_SYNTAX,
        COLOR_LITERAL_SYNTAX,
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: [
      'mobile/src/domain/{inventory,ownership}/**',
      'mobile/src/domain/lists/paintListSource.ts',
      '**/*.test.*',
    ],
    rules: {
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES, ...VARIANT_STATE_PROPERTIES],
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [VARIANT_STATE_PATTERN] }],
    },
  },
  restrictLayer(['screens'], ROOT_LAYERS),
  restrictLayer(['components', 'hooks'], [...ROOT_LAYERS, 'screens']),
  restrictLayer(['routes', 'store', 'theme', 'i18n'], VIEW_LAYERS),
  restrictLayer(['services'], [...VIEW_LAYERS, 'routes', 'store'], [REACT_PATTERN]),
  restrictLayer(
    ['domain'],
    [...VIEW_LAYERS, 'routes', 'store', 'services', 'adapters'],
    [REACT_PATTERN],
  ),
]);
