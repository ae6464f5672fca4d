import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import archiver from 'archiver';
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

/** Streams one JSON file per section, and every upload, as a zip archive. */
export async function writeExportArchive(
  { storage }: Context,
  { sections, photoKeys }: ExportContent,
  output: Writable,
): Promise<void> {
  const archive = archiver('zip');
  for (const [name, rows] of Object.entries(sections)) {
    archive.append(JSON.stringify(rows, null, 2), { name: `${name}.json` });
  }
  for (const key of photoKeys) {
    archive.file(storage.getFilePath(getImageFileName(key, 'full')), { name: `photos/${key}.jpg` });
  }
  await Promise.all([pipeline(archive, output), archive.finalize()]);
}
