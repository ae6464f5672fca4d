import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { OperatorError } from '../../lib/operatorError.ts';
import type { OsmElement } from './osm.schemas.ts';
import { buildFeature, formatSourceId } from './osmGeometry.ts';
import type { OsmFeature, ReadOptions } from './osmReader.ts';

/** The parser emits the file header, which has no `type`, then elements. It calls a way's node ids `refs`. */
type PbfItem = { type?: undefined } | (OsmElement & { refs?: number[] });

const SIGNATURE = 'OSMHeader';
const SIGNATURE_END_OFFSET = 15;

/** The parser would take the first bytes of another format as a block length, and buffer that much. */
async function assertPbfSignature(filePath: string): Promise<void> {
  const leadingBytes = await buffer(createReadStream(filePath, { end: SIGNATURE_END_OFFSET }));
  if (!leadingBytes.includes(SIGNATURE)) {
    throw new OperatorError(`${filePath} is not an OpenStreetMap PBF file: it has no ${SIGNATURE} block`);
  }
}

/** Writes to the parser directly: it throws synchronously, which inside `pipeline` is an uncaught exception. */
async function* readBlocks(filePath: string, stage: string, { onProgress }: ReadOptions): AsyncIterable<OsmElement[]> {
  const { size } = await stat(filePath);
  const file = createReadStream(filePath);
  const parser = new OSMTransform();
  try {
    for await (const chunk of file) {
      parser.write(chunk);
      while (parser.readableLength > 0) {
        const elements = (parser.read() as PbfItem[]).filter((item) => item.type !== undefined);
        yield elements.map((element) => (element.refs ? { ...element, nodes: element.refs } : element));
      }
      onProgress?.(stage, file.bytesRead, size);
    }
    await finished(parser.end().resume());
  } catch (error) {
    throw new OperatorError(`${filePath} is truncated or corrupt: ${(error as Error).message}`);
  }
}

function listReferencedIds({ nodes = [], members = [] }: OsmElement): string[] {
  return [
    ...nodes.map((id) => formatSourceId('node', id)),
    ...members.map(({ type, ref }) => formatSourceId(type, ref)),
  ];
}

/** Reads the file once per level of references (relation, way, node), and keeps only the referenced elements. */
async function readReferencedElements(filePath: string, roots: OsmElement[], options: ReadOptions) {
  const elementsById = new Map<string, OsmElement>();
  let pendingIds = new Set(roots.flatMap(listReferencedIds));
  for (let passNumber = 1; pendingIds.size > 0; passNumber += 1) {
    const foundElements: OsmElement[] = [];
    for await (const block of readBlocks(filePath, `Reading outlines, pass ${passNumber}`, options)) {
      for (const element of block) {
        const sourceId = formatSourceId(element.type, element.id);
        if (!pendingIds.has(sourceId)) continue;
        elementsById.set(sourceId, element);
        foundElements.push(element);
      }
    }
    pendingIds = new Set(foundElements.flatMap(listReferencedIds).filter((id) => !elementsById.has(id)));
  }
  return elementsById;
}

export async function* readPbfFeatures(filePath: string, options: ReadOptions): AsyncIterable<OsmFeature> {
  await assertPbfSignature(filePath);
  const selectedElements: OsmElement[] = [];
  for await (const block of readBlocks(filePath, 'Reading objects', options)) {
    for (const element of block) {
      if (options.selectObject(element.tags ?? {})) selectedElements.push(element);
    }
  }
  const elementsById = await readReferencedElements(filePath, selectedElements, options);
  for (const element of selectedElements) yield buildFeature(element, elementsById);
}
