import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.{test,spec}.*', '**/{testing,__tests__,__mocks__}/**', 'e2e/**'];

/** The app's folders, outermost first. Each may import only from those after it. */
const layers = ['app', 'components', 'hooks', 'context', 'services', '{utils,constants}'];

const intoBackend = { regex: '(^|/)backend/', message: 'The app reaches the server over HTTP.' };
const intoFrontend = { regex: '(^|/)frontend/', message: 'Shared code belongs in domain/.' };
const intoNode = { regex: '^node:', message: 'domain/ does no I/O: the app runs it too.' };

const pastHooks = {
  regex: '/services/api/(?!refusal|server-address)',
  allowTypeImports: true,
  message: "Components reach the API through their area's hooks.",
};

/** The server's floors, from the top. The areas, such as orders/, stand between the two lists. */
const aboveAreas = ['cli', 'network', 'server', 'backups', 'sample', 'installation'];
const belowAreas = ['http', 'mail', 'db'];

function intoFloors(regex) {
  const floors = [...aboveAreas, 'the areas', ...belowAreas].join(' → ');
  return { regex, message: `Imports run one way: ${floors}.` };
}
const intoAnyOf = (folders) => intoFloors(`^(\\.\\./)+(${folders.join('|')})/`);
const intoAllBut = (folders) => intoFloors(`^(\\.\\./)+(?!(${folders.join('|')})/)\\w+/`);

function forbidImports(files, ...patterns) {
  return { files, ignores: tests, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const importDirection = [
  forbidImports(['domain/**'], intoBackend, intoFrontend, intoNode),
  forbidImports(['backend/**'], intoFrontend, intoAnyOf(aboveAreas)),
  ...aboveAreas.map((floor, index) =>
    forbidImports([`backend/${floor}/**`], intoFrontend, intoAnyOf(aboveAreas.slice(0, index))),
  ),
  ...belowAreas.map((floor, index) =>
    forbidImports([`backend/${floor}/**`], intoFrontend, intoAllBut(belowAreas.slice(index))),
  ),
  // The list of tables names each area's row types, and none of its code.
  forbidImports(['backend/db/tables.ts'], { ...intoAllBut([]), allowTypeImports: true }),
  forbidImports(['frontend/**'], intoBackend),
  forbidImports(['frontend/app/**'], intoBackend, pastHooks),
  ...layers.slice(1).map((layer, index) =>
    forbidImports(
      [`frontend/${layer}/**`],
      intoBackend,
      {
        regex: `^([@~]/|(\\.\\./)+)(${layers.slice(0, index + 1).join('|')})(/|$)`,
        message: `Imports run one way: ${layers.join(' → ')}.`,
      },
      ...(layer === 'components' ? [pastHooks] : []),
    ),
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
