import { createRequire } from 'node:module';
import path from 'node:path';

const SERVER_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('#package.json'));

/** Resolves against the directory of the server's package.json, from the source and from the build alike. */
export function resolveServerPath(relativePath: string): string {
  return path.resolve(SERVER_DIRECTORY, relativePath);
}
