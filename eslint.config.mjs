import { readdirSync } from 'node:fs';
import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Each layer imports only from the layers after it. */
const LAYERS = ['app', 'features', 'shared', 'stores', 'api', 'database', 'platform', 'domain'];

const FEATURES = readdirSync(`${import.meta.dirname}/src`, { recursive: true })
  .map((path) => path.match(/^features[\\/]([^\\/.]+)$/)?.[1])
  .filter(Boolean);

const SOURCE_IMPORT_PATTERNS = [
  { regex: '^(@/.*)?\\.\\./(?!.*\\.(json|png|svg)$)', message: 'Import from another directory of src/ with "@/".' },
  {
    regex: '^react-native-gifted-charts$',
    message: 'The root module throws without a gradient package. Import "react-native-gifted-charts/dist/LineChart".',
    allowTypeImports: true,
  },
  { regex: '^(react-dom|react-native-web|node:)', message: 'This module is not available on a phone.' },
];

const NATIVE_SERVICE_PATTERN = {
  regex: '^@/platform/native/',
  message: 'Only an entry point imports a native service. Use the `Services` that <App> receives.',
};

const HERMES_MESSAGE = 'Hermes or React Native does not implement this API.';
const MISSING_PROPERTIES = [
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'DurationFormat', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { property: 'throwIfAborted' },
];
const MISSING_GLOBALS = ['window', 'document', 'localStorage', 'crypto', 'structuredClone', 'Buffer'];

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [...SOURCE_IMPORT_PATTERNS, ...patterns] }] },
  };
}

function getLayerPatterns(layer) {
  const higherLayers = ['main', ...LAYERS.slice(0, LAYERS.indexOf(layer))];
  return [
    { regex: `^@/(${higherLayers.join('|')})(/|$)`, message: `Imports follow the order ${LAYERS.join(' → ')}.` },
    ...(layer === 'platform' ? [] : [NATIVE_SERVICE_PATTERN]),
    ...(layer === 'domain' ? [{ regex: '^react(-native)?$', message: 'src/domain is pure TypeScript.' }] : []),
  ];
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'server', '**/*.generated.ts']),
  eslint.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**', 'dev/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES.map((api) => ({ ...api, message: HERMES_MESSAGE }))],
      'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE }))],
    },
  },
  restrictImports('src', []),
  LAYERS.map((layer) => restrictImports(`src/${layer}`, getLayerPatterns(layer))),
  FEATURES.map((feature) =>
    restrictImports(`src/features/${feature}`, [
      ...getLayerPatterns('features'),
      {
        regex: `^@/features/(?!${feature}/)`,
        message: 'A feature never imports another. Move shared code to src/shared.',
      },
    ]),
  ),
);
