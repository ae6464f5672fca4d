import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import type { OsmElement } from '../src/modules/placeImport/osm.schemas.ts';
import type { OsmTags } from '../src/modules/placeImport/osmReader.ts';

/** Writes a file that is removed when the test ends, and returns its path. */
export async function writeTemporaryFile(fileName: string, content: string | Buffer): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'samespot-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

export function writeOverpassFile(elements: OsmElement[]): Promise<string> {
  return writeTemporaryFile('export.json', JSON.stringify({ elements }));
}

export function buildCafeNode(tags: OsmTags = {}, id = 1): OsmElement {
  return { type: 'node', id, lat: 60.17, lon: 24.94, tags: { amenity: 'cafe', name: 'Kulma', ...tags } };
}
