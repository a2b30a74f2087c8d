import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const workspace = name => ({
  regex: `^(@ayah-grove/${name}|(\\.\\./)+${name})(/|$)`,
  message: `Imports run one way, and this folder may not reach into ${name}/.`,
});
const layers = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})(/|$)`,
  message: 'Imports run screens → store → services and api → core.',
});
const verseText = {
  regex: '^(@ayah-grove/core|\\.\\.)/(quran|lesson)(/index)?$',
  allowTypeImports: true,
  message: 'This loads the verse text. Import the structure module instead.',
};
const schemas = {
  regex: '^(@ayah-grove/core/contract|zod)$',
  allowTypeImports: true,
  message: 'This adds zod to the app. Import types only, or core/input and core/endpoints.',
};
const platform = { regex: '^(node:|react|expo)', message: 'core is pure TypeScript.' };

const forbid = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});
const inCore = [workspace('dev'), workspace('mobile'), workspace('server'), platform];
const inApp = [workspace('dev'), workspace('server'), schemas];
const views = ['screens', 'navigation', 'components', 'hooks'];

const COLOUR = '/^(#[0-9a-f]{3,8}|white|black|red|green|blue|gr[ae]y|gold)$|(rgb|hsl)a?\\(/i';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'core/data', 'test-results', 'playwright-report']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.strict.map(config => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      // TypeScript checks these, and knows package exports.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{core,server,mobile,dev}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },

  forbid('core/src/**', ...inCore),
  forbid('core/src/{progress,contract}/**', ...inCore, verseText),
  forbid('server/src/**', workspace('dev'), workspace('mobile'), verseText),
  forbid('mobile/**/*.{ts,tsx}', ...inApp),
  forbid('mobile/src/{screens,navigation}/**', ...inApp, {
    ...layers('api', 'services'),
    allowTypeImports: true,
  }),
  forbid('mobile/src/{components,theme,i18n}/**', ...inApp, layers('screens', 'api', 'services')),
  forbid('mobile/src/store/**', ...inApp, layers(...views)),
  forbid('mobile/src/{services,api}/**', ...inApp, layers(...views, 'store')),
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take a seed as an argument.' },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
          message: 'Colours come from theme/.',
        },
      ],
    },
  },
);
