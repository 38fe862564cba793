const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Imports run one way. Each folder lists the others that it may use. */
const MAY_IMPORT = {
  domain: [],
  constants: ['domain'],
  components: ['constants', 'domain'],
  lib: ['constants', 'domain', 'modules'],
  hooks: ['lib', 'constants', 'domain'],
  app: ['hooks', 'lib', 'components', 'constants', 'domain'],
  modules: [],
  server: ['domain'],
  demo: ['domain'],
  cli: ['server', 'demo', 'domain'],
};
const folders = Object.keys(MAY_IMPORT);

const zones = folders.map((folder) => ({
  target: folder,
  from: folders.filter((other) => other !== folder && !MAY_IMPORT[folder].includes(other)),
  message: 'Imports run one way; see docs/architecture.md.',
}));

function onlyTypesFrom(...schemas) {
  const message = 'The app takes only types from schemas: zod would add 0.7 MB to it.';
  const patterns = [{ group: ['zod', ...schemas], allowTypeImports: true, message }];
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  expo,
  { ignores: ['dist', 'android', 'ios', '.data'] },
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // A schema and its type share a name, and tsc catches real redeclarations.
    rules: { '@typescript-eslint/no-redeclare': 'off' },
  },
  {
    files: ['{app,components,constants,hooks,lib}/**/*.{ts,tsx}'],
    rules: onlyTypesFrom('@/domain/api/*', '@/domain/provider'),
  },
  { files: ['domain/*.ts'], rules: onlyTypesFrom('./api/*', './provider') },
  { files: ['scripts/**', 'plugins/**', 'tests/**', '*.js'], languageOptions: { globals: globals.node } },
  { files: ['tests/native/**'], languageOptions: { globals: globals.jest } },
]);
