import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|server)\/|node_modules\/react-native-web\//;
const USED_FONT_NAMES = ['Ionicons', 'Manrope_500Medium', 'Manrope_700Bold', 'Manrope_800ExtraBold'];

const [exportDirectory = 'dist'] = process.argv.slice(2);

function readExportedJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(exportDirectory, fileName), 'utf8')) as Content;
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkBundle(platform: string, bundlePath: string): void {
  const { size } = statSync(path.join(exportDirectory, bundlePath));
  console.log(`${platform} bundle: ${(size / 1_000_000).toFixed(2)} MB`);
  if (size > MAX_BUNDLE_BYTES) reportFailure(`${platform} bundle (${size} bytes) exceeds ${MAX_BUNDLE_BYTES} bytes`);

  for (const source of readExportedJson<{ sources: string[] }>(`${bundlePath}.map`).sources) {
    if (FORBIDDEN_SOURCE_PATTERN.test(source)) reportFailure(`${platform} bundle contains ${source}`);
  }
}

function checkFonts(): void {
  const assetByHash = readExportedJson<Record<string, { name: string; type: string }>>('assetmap.json');
  for (const { name, type } of Object.values(assetByHash)) {
    const isFont = type === 'ttf' || type === 'otf';
    if (isFont && !USED_FONT_NAMES.includes(name)) reportFailure(`export contains the unused font ${name}`);
  }
}

const { fileMetadata } = readExportedJson<{ fileMetadata: Record<string, { bundle: string }> }>('metadata.json');
for (const [platform, { bundle }] of Object.entries(fileMetadata)) checkBundle(platform, bundle);
checkFonts();
