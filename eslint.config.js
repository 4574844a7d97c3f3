import { builtinModules } from 'node:module';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const NODE = { regex: `^(node:.*|${builtinModules.join('|')})$`, message: 'This code also runs on phones.' };
const REACT = { regex: '^(react|expo)', message: 'Shared code knows neither React nor Expo.' };
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME.',
};
const OTHER_WORKSPACE = {
  regex: '^@delta/(backend|mobile)|/(backend|mobile|shared)/src/',
  message: 'Import @delta/shared only.',
};

const folders = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})/`,
  allowTypeImports: true,
  message: 'Imports run one way: see docs/architecture.md.',
});

const forbid = (files, ...patterns) => ({
  files: [files],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [OTHER_WORKSPACE, ...patterns] }] },
});

const forbidInApp = (files, ...patterns) => forbid(files, NODE, ICON_BARREL, ...patterns);

const ABOVE_SERVICES = ['routes', 'middlewares', 'jobs', 'cli', 'backup', 'importer', 'demo'];
const ABOVE_HOOKS = ['navigation', 'screens', 'components'];

export default defineConfig(
  globalIgnores(['**/dist', 'data', 'test-results', 'mobile/{android,ios,.expo}']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: 'error', '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['mobile/*.js', 'mobile/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  { files: ['mobile/public/**'], languageOptions: { globals: globals.browser } },

  forbid('shared/src/**', NODE, REACT),
  forbid('backend/src/**'),
  forbid('backend/src/routes/**', folders('jobs', 'cli', 'models')),
  forbid('backend/src/services/**', folders(...ABOVE_SERVICES)),
  forbid('backend/src/readModel/**', folders(...ABOVE_SERVICES, 'services')),
  forbid('backend/src/{models,database,config}/**', folders(...ABOVE_SERVICES, 'services', 'readModel')),
  forbidInApp('mobile/src/**'),
  forbidInApp('mobile/src/components/**', folders('screens', 'navigation')),
  forbidInApp('mobile/src/hooks/**', folders(...ABOVE_HOOKS)),
  forbidInApp('mobile/src/{services,i18n,theme}/**', folders(...ABOVE_HOOKS, 'hooks')),
  forbidInApp('mobile/src/store/**', folders(...ABOVE_HOOKS, 'hooks', 'services')),
);
