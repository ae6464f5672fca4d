import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './openapi.json',
  output: { path: 'admin/src/api/generated', tsConfigPath: `${import.meta.dirname}/admin/tsconfig.json` },
  logs: { file: false },
  parser: { filters: { tags: { include: ['admin'] }, orphans: false } },
  plugins: [
    '@hey-api/typescript',
    // The console's forms read their limits from these JSON schemas.
    { name: '@hey-api/schemas', type: 'form' },
    { name: '@hey-api/sdk', responseStyle: 'data' },
    { name: '@hey-api/client-fetch', throwOnError: true, baseUrl: false },
  ],
});
