import type { Database } from '../../db/database.ts';
import { loadTimeZoneFinder } from '../../lib/timeZone.ts';
import { listCitiesAt } from '../cities/city.queries.ts';
import type { PlaceCategory } from '../places/place.schemas.ts';
import type { ProgressListener } from './osmReader.ts';
import { extractPlaces, type ExtractedPlace, type SkipReason } from './placeExtraction.ts';
import { upsertPlaces, type ImportedPlaceRow } from './placeImport.queries.ts';
import { formatAddress } from './placeText.ts';

const BATCH_SIZE = 1000;

interface ImportOptions {
  /** Defaults to true. */
  updatesExisting?: boolean;
  onProgress?: ProgressListener;
}

export interface ImportSummary {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  categoryCounts: Partial<Record<PlaceCategory, number>>;
  skipCounts: Record<SkipReason, number>;
}

async function buildRows(database: Database, places: ExtractedPlace[]): Promise<ImportedPlaceRow[]> {
  const findTimeZone = await loadTimeZoneFinder();
  const cities = await listCitiesAt(database, places);
  return places.map(({ tags, ...place }, index) => ({
    ...place,
    address: formatAddress(tags, cities[index]?.countryCode),
    timeZone: findTimeZone(place),
    cityId: cities[index]?.id ?? null,
  }));
}

async function savePlaces(database: Database, places: ExtractedPlace[], options: ImportOptions) {
  const { updatesExisting = true, onProgress } = options;
  const counts = { createdCount: 0, updatedCount: 0, unchangedCount: 0 };
  // Two imports of overlapping areas would otherwise deadlock.
  await database.acquireAdvisoryLock('place-import');
  for (let offset = 0; offset < places.length; offset += BATCH_SIZE) {
    const rows = await buildRows(database, places.slice(offset, offset + BATCH_SIZE));
    const writtenRows = await upsertPlaces(database, rows, updatesExisting);
    for (const { isCreated } of writtenRows) counts[isCreated ? 'createdCount' : 'updatedCount'] += 1;
    counts.unchangedCount += rows.length - writtenRows.length;
    onProgress?.('Saving places', offset + rows.length, places.length);
  }
  // Running servers would keep the plans that they prepared for a smaller table until autovacuum analyzes it.
  await database.executeStatement('ANALYZE places, place_cells', {});
  return counts;
}

/** Reads the whole file, then writes in one transaction, so that a failure changes no row. */
export async function importPlaces(
  database: Database,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const { places, skipCounts } = await extractPlaces(filePath, options.onProgress);
  const writeCounts = await database.runInTransaction(() => savePlaces(database, places, options));

  const categoryCounts: ImportSummary['categoryCounts'] = {};
  for (const { category } of places) categoryCounts[category] = (categoryCounts[category] ?? 0) + 1;
  return { ...writeCounts, categoryCounts, skipCounts };
}
