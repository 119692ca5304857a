const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const DEVELOPMENT_CODE = {
  regex: '^(@dev|@test)/|/(dev|test)/',
  message: 'src/ must not import dev/ or test/.',
};
const DEVICE_ADAPTERS = {
  regex: '/services/device(/|$)',
  message: 'Only index.ts imports services/device/.',
};
const PARENT_DIRECTORY = { regex: '^\\.\\./', message: 'Import other directories through @/.' };
const PLATFORM_MODULES = {
  regex: '^(react|expo)($|[-/])|^@(react-|expo)',
  message: 'This layer must not import React, React Native or Expo.',
};
const WHOLE_LIBRARIES = [
  { name: 'lodash', message: 'Import lodash/<function>: Metro bundles the whole index.' },
  { name: 'date-fns', message: 'Import date-fns/<function>: Metro bundles the whole index.' },
  { name: 'zod', message: 'Import zod/mini: the full API adds 0.2 MB to the bundle.' },
];
const RAW_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Alert'],
  message: 'Use the component from @/components/ui.',
};

function forbidLayers(...layerNames) {
  return { regex: `^@/(${layerNames.join('|')})/`, message: 'Imports must point to lower layers.' };
}

function restrictImports(files, { patterns = [], paths = [] }) {
  const options = {
    patterns: [DEVELOPMENT_CODE, DEVICE_ADAPTERS, PARENT_DIRECTORY, ...patterns],
    paths: [...WHOLE_LIBRARIES, ...paths],
  };
  return { files, rules: { 'no-restricted-imports': ['error', options] } };
}

const IMPORT_ORDER = {
  groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
  pathGroups: [{ pattern: '{@,@dev,@test}/**', group: 'internal' }],
  pathGroupsExcludedImportTypes: ['builtin'],
  alphabetize: { order: 'asc', caseInsensitive: true },
  'newlines-between': 'always',
};

const UI_LAYERS = ['screens', 'components', 'hooks', 'theme', 'navigation'];
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { property: 'formatToParts' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it on every platform.' }));

module.exports = defineConfig([
  globalIgnores(['build/', 'android/', 'ios/', 'coverage/', '**/.expo/']),
  expoConfig,
  { rules: { 'import/order': ['error', IMPORT_ORDER] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'app.config.ts', '{src,dev,plugins}/**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['src/**'], rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] } },
  restrictImports(['src/**'], { paths: [RAW_PRIMITIVES] }),
  restrictImports(['src/{components,hooks}/**'], {
    patterns: [forbidLayers('screens')],
    paths: [RAW_PRIMITIVES],
  }),
  restrictImports(['src/components/ui/**'], { patterns: [forbidLayers('screens')] }),
  restrictImports(['src/store/**'], { patterns: [forbidLayers(...UI_LAYERS), PLATFORM_MODULES] }),
  restrictImports(['src/{storage,services}/**'], {
    patterns: [forbidLayers(...UI_LAYERS, 'store')],
  }),
  restrictImports(['src/formats/**'], {
    patterns: [forbidLayers(...UI_LAYERS, 'store', 'storage', 'services'), PLATFORM_MODULES],
  }),
  restrictImports(['src/domain/**'], {
    patterns: [
      forbidLayers(...UI_LAYERS, 'store', 'storage', 'services', 'formats'),
      PLATFORM_MODULES,
    ],
  }),
]);
