import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { resolveServerPath } from '../src/lib/paths.ts';

function readEnvironmentFile(fileName: string): object {
  const filePath = resolveServerPath(fileName);
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
}

/** The process environment, over an optional `.env`, over the defaults in `.env.example`. */
export function loadDevEnvironment(): NodeJS.ProcessEnv {
  return { ...readEnvironmentFile('.env.example'), ...readEnvironmentFile('.env'), ...process.env };
}
