import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { OperatorError } from '../../lib/operatorError.ts';
import { featureCollectionSchema, overpassResponseSchema, type OsmElement } from './osm.schemas.ts';
import { buildFeature, formatSourceId } from './osmGeometry.ts';
import type { OsmFeature, ReadOptions } from './osmReader.ts';

async function readJson(filePath: string): Promise<unknown> {
  const bytes = await readFile(filePath);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    const cause = (error as Error).message.replaceAll(/\s+/g, ' ');
    throw new OperatorError(`${filePath} is truncated or is not UTF-8 JSON: ${cause}`);
  }
}

function parseDocument<Schema extends z.ZodType>(filePath: string, schema: Schema, document: unknown) {
  const result = schema.safeParse(document);
  if (result.success) return result.data;
  const [cause] = result.error.issues.map((issue) => `${z.core.toDotPath(issue.path)}: ${issue.message}`);
  throw new OperatorError(`${filePath} is invalid at ${String(cause)}`);
}

function* readOverpassResponse(filePath: string, document: unknown, { selectObject }: ReadOptions) {
  const { elements, remark } = parseDocument(filePath, overpassResponseSchema, document);
  // After a timeout, Overpass still answers with well-formed JSON that holds part of the result.
  if (remark?.includes('error')) throw new OperatorError(`${filePath} is truncated: Overpass reported "${remark}"`);

  const elementsById = new Map<string, OsmElement>();
  for (const element of elements) elementsById.set(formatSourceId(element.type, element.id), element);
  for (const element of elements) {
    if (selectObject(element.tags ?? {})) yield buildFeature(element, elementsById);
  }
}

function* readFeatureCollection(filePath: string, document: unknown, { selectObject }: ReadOptions) {
  for (const { id, properties, geometry } of parseDocument(filePath, featureCollectionSchema, document).features) {
    // overpass-turbo adds properties that are not tags, such as the `@relations` array.
    const tags = Object.fromEntries(
      Object.entries(properties ?? {}).filter((entry): entry is [string, string] => typeof entry[1] === 'string'),
    );
    if (selectObject(tags)) yield { sourceId: id, tags, geometry: geometry ?? undefined };
  }
}

export async function* readJsonFeatures(filePath: string, options: ReadOptions): AsyncIterable<OsmFeature> {
  options.onProgress?.('Reading objects', 0, 1);
  const document = await readJson(filePath);
  if (document instanceof Object && 'elements' in document) {
    yield* readOverpassResponse(filePath, document, options);
  } else if (document instanceof Object && 'features' in document) {
    yield* readFeatureCollection(filePath, document, options);
  } else {
    throw new OperatorError(`${filePath} is unsupported JSON: expected Overpass "elements" or GeoJSON "features"`);
  }
  options.onProgress?.('Reading objects', 1, 1);
}
