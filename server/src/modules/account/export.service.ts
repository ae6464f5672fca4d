import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import archiver, { type Archiver } from 'archiver';
import type { Context } from '../../context.ts';
import { getImageFileName, listMediaKeys } from '../media/media.service.ts';
import { selectExportSections } from './export.queries.ts';

interface ExportContent {
  sections: Record<string, object[]>;
  photoKeys: string[];
}

export async function loadExport(
  context: Context,
  accountId: string,
  profileId: string | null,
): Promise<ExportContent> {
  return {
    sections: await selectExportSections(context, accountId, profileId),
    photoKeys: await listMediaKeys(accountId),
  };
}

/** Waits for each entry, so that one photo is in memory at a time and an aborted download leaves no file open. */
async function appendEntries({ storage }: Context, archive: Archiver, { sections, photoKeys }: ExportContent) {
  const appendEntry = (name: string, content: string | Buffer) => once(archive.append(content, { name }), 'entry');
  for (const [name, rows] of Object.entries(sections)) await appendEntry(`${name}.json`, JSON.stringify(rows, null, 2));
  for (const key of photoKeys) {
    const photo = await storage.readFile(getImageFileName(key, 'full'));
    if (photo) await appendEntry(`photos/${key}.jpg`, photo);
  }
  await archive.finalize();
}

/** Streams one JSON file per section, and every upload, as a zip archive. */
export async function writeExportArchive(context: Context, content: ExportContent, output: Writable): Promise<void> {
  const archive = archiver('zip');
  await Promise.all([pipeline(archive, output), appendEntries(context, archive, content)]);
}
