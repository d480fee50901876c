import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.{test,spec}.*', '**/{testing,__tests__,__mocks__}/**', 'e2e/**'];

/** The app's folders, outermost first. Each may import only from those after it. */
const layers = ['app', 'components', 'hooks', 'context', 'services', '{utils,constants}'];

const intoBackend = { regex: '(^|/)backend/', message: 'The app reaches the server over HTTP.' };
const intoFrontend = { regex: '(^|/)frontend/', message: 'Shared code belongs in domain/.' };
const intoNode = { regex: '^node:', message: 'domain/ does no I/O: the app runs it too.' };

function forbidImports(files, ...patterns) {
  return { files, ignores: tests, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const importDirection = [
  forbidImports(['domain/**'], intoBackend, intoFrontend, intoNode),
  forbidImports(['backend/**'], intoFrontend),
  forbidImports(['frontend/**'], intoBackend),
  ...layers.slice(1).map((layer, index) =>
    forbidImports([`frontend/${layer}/**`], intoBackend, {
      regex: `^([@~]/|(\\.\\./)+)(${layers.slice(0, index + 1).join('|')})(/|$)`,
      message: `Imports run one way: ${layers.join(' → ')}.`,
    }),
  ),
];

export default defineConfig(
  globalIgnores([
    '**/{dist,.cache,.expo,coverage,test-results,playwright-report}/',
    'frontend/{android,ios,public}/',
  ]),
  {
    files: ['frontend/**/*.{js,ts,tsx}'],
    extends: [expo],
    // The type checker finds these faults, and in a fraction of the time.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'export',
        'no-unresolved',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', 300],
    },
  },
  {
    // Metro, Babel and Jest load these through require.
    files: ['frontend/**/*.js', ...tests],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  importDirection,
);
