import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import type { Database } from '../../db/database.ts';
import { insertMissingCities, markDistricts } from './city.queries.ts';

/** Adds the cities that the table lacks from a file with the columns of data/cities.csv. Returns their count. */
export async function importCities(database: Database, filePath: string): Promise<number> {
  const records = parse(await readFile(filePath), { columns: true });
  return database.runInTransaction(async () => {
    await database.acquireAdvisoryLock('city-import');
    const createdCount = await insertMissingCities(database, records);
    if (createdCount > 0) await markDistricts(database);
    return createdCount;
  });
}
