import type { Database } from '../../db/database.ts';
import { resolveServerPath } from '../../lib/paths.ts';
import { importCities } from '../cities/cityImport.service.ts';
import { importPlaces } from './placeImport.service.ts';

/** Adds the bundled cities and places that are missing. Existing places stay: an operator's import is newer. */
export function seedBundledData(database: Database): Promise<{ cityCount: number; placeCount: number }> {
  return database.runInTransaction(async () => {
    const cityCount = await importCities(database, resolveServerPath('data/cities.csv'));
    const { createdCount } = await importPlaces(database, resolveServerPath('data/helsinki.osm.pbf'), {
      updatesExisting: false,
    });
    return { cityCount, placeCount: createdCount };
  });
}
