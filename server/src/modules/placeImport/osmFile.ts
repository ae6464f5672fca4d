import { open } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../lib/operatorError.ts';
import { readJsonFeatures } from './jsonReader.ts';
import type { OsmFeature, OsmReader, ReadOptions } from './osmReader.ts';
import { readPbfFeatures } from './pbfReader.ts';

interface FileFormat {
  readFeatures: OsmReader;
  maxMegabytes: number;
}

const BYTES_PER_MEGABYTE = 1_000_000;

/** JSON is parsed in one piece, so its limit bounds the memory. */
const JSON_FORMAT: FileFormat = { readFeatures: readJsonFeatures, maxMegabytes: 50 };
const FORMATS_BY_EXTENSION: Record<string, FileFormat> = {
  '.pbf': { readFeatures: readPbfFeatures, maxMegabytes: 1000 },
  '.json': JSON_FORMAT,
  '.geojson': JSON_FORMAT,
};

async function getFileSize(filePath: string): Promise<number> {
  const file = await open(filePath).catch((error: unknown) => {
    throw new OperatorError(`${filePath} cannot be read: ${(error as Error).message}`);
  });
  const stats = await file.stat().finally(() => file.close());
  if (!stats.isFile()) throw new OperatorError(`${filePath} is not a regular file`);
  return stats.size;
}

export async function* readOsmFeatures(filePath: string, options: ReadOptions): AsyncIterable<OsmFeature> {
  const megabytes = Math.ceil((await getFileSize(filePath)) / BYTES_PER_MEGABYTE);
  const extension = path.extname(filePath).toLowerCase();
  const format = FORMATS_BY_EXTENSION[extension];
  if (!format)
    throw new OperatorError(`${filePath} has an unsupported extension: expected .osm.pbf, .json or .geojson`);
  if (megabytes === 0) throw new OperatorError(`${filePath} is empty`);
  if (megabytes > format.maxMegabytes) {
    throw new OperatorError(
      `${filePath} is too large: ${megabytes} MB exceeds the ${extension} limit of ${format.maxMegabytes} MB; export a smaller area`,
    );
  }
  yield* format.readFeatures(filePath, options);
}
