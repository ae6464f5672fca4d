import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

function checkExport({ bundleBytes = 6_000_000, source = '/src/App.tsx', fontName = 'Ionicons' }) {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'samespot-export-'));
  const contentByFileName = {
    'metadata.json': JSON.stringify({ fileMetadata: { ios: { bundle: 'index.hbc' } } }),
    'assetmap.json': JSON.stringify({ hash: { name: fontName, type: 'ttf' } }),
    'index.hbc': ' '.repeat(bundleBytes),
    'index.hbc.map': JSON.stringify({ sources: [source] }),
  };
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    writeFileSync(path.join(exportDirectory, fileName), content);
  }
  const scriptArguments = ['--import', 'tsx', 'dev/checkNativeExport.ts', exportDirectory];
  const { status, stderr } = spawnSync(process.execPath, scriptArguments, { encoding: 'utf8' });
  rmSync(exportDirectory, { recursive: true });
  return { status, stderr };
}

it('accepts an export at the size limit', () => {
  expect(checkExport({}).status).toBe(0);
});

it.each([
  [{ bundleBytes: 6_000_001 }, 'exceeds 6000000 bytes'],
  [{ source: '/dev/preview/index.tsx' }, 'contains /dev/preview/index.tsx'],
  [{ source: '/node_modules/react-native-web/dist/index.js' }, 'contains /node_modules/react-native-web'],
  [{ fontName: 'FontAwesome' }, 'unused font FontAwesome'],
])('rejects an export with %j', (contents, expectedMessage) => {
  expect(checkExport(contents)).toEqual({ status: 1, stderr: expect.stringContaining(expectedMessage) });
});
