import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview/dist');

const HASH_PATH = path.join(EXPORT_DIRECTORY, 'source.sha256');
const SOURCE_DIRECTORIES = ['src', 'assets', 'dev/fakes', 'dev/preview'];
const IGNORED_PATH_PATTERN = /[\\/](dist|\.expo|node_modules)[\\/]|\.test\.tsx?$|\.tsbuildinfo$/;

function hashSources(): string {
  const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(ROOT_DIRECTORY, path.join(entry.parentPath, entry.name)))
    .filter((filePath) => !IGNORED_PATH_PATTERN.test(filePath));

  const hash = createHash('sha256');
  for (const filePath of ['package-lock.json', ...filePaths.sort()]) {
    hash.update(filePath).update(readFileSync(path.join(ROOT_DIRECTORY, filePath)));
  }
  return hash.digest('hex');
}

/** Exports the browser preview, unless its sources are unchanged or `PREVIEW_URL` names a running one. */
export default function exportPreview(): void {
  if (process.env.PREVIEW_URL) return;
  const sourceHash = hashSources();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash) return;

  // Metro's default is one worker on two cores.
  const workerCount = String(availableParallelism());
  execFileSync('npx', ['expo', 'export', '--no-minify', '--platform', 'web', '--max-workers', workerCount], {
    cwd: path.dirname(EXPORT_DIRECTORY),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(HASH_PATH, sourceHash);
}
