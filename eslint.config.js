const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { importX } = require('eslint-plugin-import-x');
const typescript = require('typescript-eslint');

/** Each layer may import only from the layers after it. */
const LAYERS = [['navigation'], ['features'], ['components', 'api', 'platform'], ['design', 'lib']];
const getSourcePaths = (names) => names.map((name) => `./src/${name}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getSourcePaths(layer),
  from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'ios', 'android', 'src/api/generated', 'test-results']),
  expoConfig,
  {
    plugins: { 'import-x': importX },
    rules: {
      // The same rule in eslint-plugin-import takes minutes.
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
      // TypeScript checks these, and the rules would parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // Text in React Native is not HTML.
      'react/no-unescaped-entities': 'off',
    },
    settings: {
      'import/internal-regex': '^@(test)?/',
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver': { typescript: true },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...typescript.configs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './server'] }] },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Use date-fns/<function>. The index loads all.' },
      ],
    },
  },
]);
