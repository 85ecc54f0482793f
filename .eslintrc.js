const SOURCE_FILES = ['App.tsx', 'src/**'];

const ROOT_IMPORT_PATHS = [
  {
    name: 'lucide-react-native',
    message: 'Import each icon from lucide-react-native/icons/<name>.',
    allowTypeImports: true,
  },
  {
    name: 'date-fns',
    message: 'Import each function from date-fns/<name>.',
    allowTypeImports: true,
  },
];

const RAW_COMPONENT_PATHS = [
  'react-native',
  'react-native-gesture-handler',
].map(name => ({
  name,
  importNames: [
    'Button',
    'Modal',
    'Pressable',
    'Text',
    'TouchableHighlight',
    'TouchableNativeFeedback',
    'TouchableOpacity',
    'TouchableWithoutFeedback',
  ],
  message: 'Use Touchable, AppText or OverlayHost from src/components.',
  allowTypeImports: true,
}));

const NATIVE_LIBRARY_PATHS = [
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-sound',
  'react-native-permissions',
  'react-native-share',
  'react-native-zip-archive',
].map(name => ({ name, message: 'Use it through src/adapters/native.' }));

const UI_DIRECTORIES = [
  'screens',
  'navigation',
  'components',
  'hooks',
  'store',
];

/** Each directory of src/, with the directories that it must not import. */
const FORBIDDEN_DEPENDENCIES = {
  screens: ['database'],
  components: ['screens', 'navigation', 'database'],
  hooks: ['screens', 'navigation', 'database'],
  store: ['screens', 'navigation', 'database'],
  services: UI_DIRECTORIES,
  database: [...UI_DIRECTORIES, 'services'],
  adapters: [...UI_DIRECTORIES, 'services', 'database'],
  domain: [...UI_DIRECTORIES, 'services', 'database', 'adapters'],
};

const IMPORT_ZONES = [
  ...Object.entries(FORBIDDEN_DEPENDENCIES).map(([target, directories]) => ({
    target: `src/${target}`,
    from: directories.map(directory => `src/${directory}`),
    message: 'Imports point from the screens towards the domain.',
  })),
  {
    target: ['App.tsx', 'index.js', 'src'],
    from: ['dev', 'e2e', 'scripts', 'test'],
    message: 'The app must not import development code.',
  },
  {
    target: ['App.tsx', 'dev', 'src/!(adapters)/**', 'src/adapters/*.ts'],
    from: 'src/adapters/native',
    message: 'Only index.js imports the native adapters.',
  },
];

const RESTRICTED_GLOBALS = Object.entries({
  'The app never uses the network.': [
    'EventSource',
    'fetch',
    'WebSocket',
    'XMLHttpRequest',
  ],
  'A phone has no DOM.': [
    'document',
    'indexedDB',
    'localStorage',
    'location',
    'navigator',
    'sessionStorage',
    'window',
  ],
  'Hermes lacks it.': ['Buffer', 'crypto', 'structuredClone', 'TextDecoder'],
  'Debug and release builds behave alike.': ['__DEV__'],
}).flatMap(([message, names]) => names.map(name => ({ name, message })));

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
].map(restriction => ({ ...restriction, message: 'Hermes lacks it.' }));

const COLOR_LITERAL_SYNTAX = [
  'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(black|white)$)/i]',
  'TemplateElement[value.raw=/^(rgb|hsl)a?\\(/i]',
].map(selector => ({ selector, message: 'Colours belong in src/theme.' }));

function restrictImports(...pathLists) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [ROOT_IMPORT_PATHS, ...pathLists].flat() },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/output', '/src/assets/generated'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    'import/ignore': ['node_modules', 'src/assets/generated'],
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: IMPORT_ZONES },
    ],
    'no-empty': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {
            argsIgnorePattern: '^_',
            destructuredArrayIgnorePattern: '^_',
            ignoreRestSiblings: true,
          },
        ],
        ...restrictImports(),
      },
    },
    {
      files: [...SOURCE_FILES, 'dev/**', 'scripts/**'],
      excludedFiles: '*.js',
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-default-export': 'error',
        'max-lines': ['error', 300],
      },
    },
    {
      files: SOURCE_FILES,
      rules: {
        'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
        'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
        ...restrictImports(RAW_COMPONENT_PATHS, NATIVE_LIBRARY_PATHS),
      },
    },
    {
      files: SOURCE_FILES,
      excludedFiles: 'src/theme/**',
      rules: { 'no-restricted-syntax': ['error', ...COLOR_LITERAL_SYNTAX] },
    },
    {
      files: 'src/components/{AppText,OverlayHost,Touchable}/**',
      rules: restrictImports(NATIVE_LIBRARY_PATHS),
    },
    {
      files: 'src/adapters/native/**',
      rules: restrictImports(RAW_COMPONENT_PATHS),
    },
    { files: '*.d.ts', rules: { 'import/no-default-export': 'off' } },
    { files: 'test/**', env: { jest: true } },
  ],
};
