import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import typescript from 'typescript-eslint';

const INFRASTRUCTURE_DIRECTORIES = ['db', 'http', 'jobs', 'lib', 'mail', 'realtime', 'storage'];

export default defineConfig(
  globalIgnores(['dist', 'media', 'admin/dist', 'admin/src/api/generated']),
  javascript.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: ['./src', './admin'], from: ['./dev', './test', './bench'] },
            { target: './admin', from: './src' },
            { target: './admin/src/{api,components,design,lib}/**', from: './admin/src/{features,navigation}/**' },
            { target: INFRASTRUCTURE_DIRECTORIES.map((name) => `./src/${name}`), from: './src/modules' },
            { target: './src/modules/**/*.{service,queries,serializer}.ts', from: './src/modules/**/*.routes.ts' },
            { target: './src/modules/**/*.model.ts', from: './src/modules/**/*.{routes,service,serializer}.ts' },
            { target: './src/modules/**/*.routes.ts', from: './src/modules/**/*.model.ts' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/modules/**/*.ts'],
    ignores: ['**/*.model.ts', '**/*.test.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(\\.\\./)+\\w+/.*\\.model\\.ts$', allowTypeImports: true, message: "Use the module's service." },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.test.ts', '**/*.config.{js,ts}'],
    extends: [typescript.configs.disableTypeChecked],
    rules: { 'import-x/no-restricted-paths': 'off' },
  },
);
