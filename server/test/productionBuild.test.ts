import { execFile } from 'node:child_process';
import { copyFile, mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import packageJson from '../package.json' with { type: 'json' };
import { resolveServerPath } from '../src/lib/paths.ts';
import { startTcpProxy } from './faults/tcpProxy.ts';
import { startServerProcess } from './serverProcess.ts';
import { setUpTestServer } from './setUpTestServer.ts';

const server = setUpTestServer();
let releaseDirectory: string;

async function linkServerPath(relativePath: string) {
  const linkPath = path.join(releaseDirectory, relativePath);
  await mkdir(path.dirname(linkPath), { recursive: true });
  await symlink(resolveServerPath(relativePath), linkPath);
}

function startBuild(environment: NodeJS.ProcessEnv = {}) {
  const { DATABASE_URL, MEDIA_DIRECTORY } = server.context.config;
  const entryPath = path.join(releaseDirectory, 'dist/src/main.js');
  return startServerProcess({ DATABASE_URL, MEDIA_DIRECTORY, ...environment }, [entryPath]);
}

// The release directory has no sources and no development dependencies.
beforeAll(async () => {
  releaseDirectory = await mkdtemp(path.join(tmpdir(), 'samespot-release-'));
  await promisify(execFile)(process.execPath, [
    resolveServerPath('node_modules/typescript/bin/tsc'),
    ...['--project', resolveServerPath('tsconfig.build.json'), '--noCheck'],
    ...['--outDir', path.join(releaseDirectory, 'dist')],
  ]);
  await copyFile(resolveServerPath('package.json'), path.join(releaseDirectory, 'package.json'));
  await linkServerPath('web');
  for (const name of Object.keys(packageJson.dependencies)) await linkServerPath(`node_modules/${name}`);
});
afterAll(() => rm(releaseDirectory, { recursive: true }));

it('contains only the source and the migrations, without tests', async () => {
  const outputDirectory = path.join(releaseDirectory, 'dist');
  const filePaths = await readdir(outputDirectory, { recursive: true });

  expect(await readdir(outputDirectory)).toEqual(['migrations', 'src']);
  expect(filePaths.filter((filePath) => filePath.includes('.test.'))).toEqual([]);
});

it('starts, becomes ready and stops', async () => {
  const { request, stop } = await startBuild();
  onTestFinished(async () => void (await stop('SIGKILL')));

  await request().get('/ready').expect(200);

  expect(await stop('SIGTERM')).toBe(0);
});

it('exits with one line that names the host, the cause and the variable when the database is unreachable', async () => {
  const proxy = await startTcpProxy(server.context.config.DATABASE_URL);
  onTestFinished(proxy.close);
  proxy.cutConnections();

  const error = await startBuild({ DATABASE_URL: proxy.url }).catch((startError) => startError);

  expect(error.exitCode).toBe(1);
  expect(error.message).toMatch(/^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+: .+\. Check DATABASE_URL\.\n$/);
});
