import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/api/generated',
  logs: { file: false },
  // The socket components belong to no operation, so they count as orphans.
  parser: { filters: { tags: { exclude: ['admin'] }, orphans: true } },
  plugins: [
    '@hey-api/typescript',
    '@hey-api/sdk',
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
  ],
});
