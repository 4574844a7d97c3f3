import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const NODE = { regex: '^node:', message: 'This code also runs on phones.' };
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
  forbid('backend/src/services/**', folders('routes', 'middlewares', 'jobs', 'cli')),
  forbid('backend/src/readModel/**', folders('routes', 'middlewares', 'jobs', 'cli', 'services')),
  forbid(
    'backend/src/{models,database,config}/**',
    folders('routes', 'middlewares', 'jobs', 'cli', 'services', 'readModel'),
  ),
  forbid('mobile/src/**', NODE, ICON_BARREL),
  forbid('mobile/src/{components,hooks}/**', NODE, ICON_BARREL, folders('screens')),
  forbid('mobile/src/{services,store}/**', NODE, ICON_BARREL, folders('screens', 'components', 'hooks', 'navigation')),
);
