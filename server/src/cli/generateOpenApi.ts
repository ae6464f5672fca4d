import { writeFile } from 'node:fs/promises';
import { resolveServerPath } from '../lib/paths.ts';
import { buildOpenApiDocument } from '../openApi.ts';

await writeFile(resolveServerPath('openapi.json'), `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`);
