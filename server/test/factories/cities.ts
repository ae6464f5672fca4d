import { randomInt } from 'node:crypto';
import { City } from '../../src/modules/cities/city.model.ts';
import type { CityRow } from '../../src/modules/cities/city.queries.ts';
import type { FactoryTarget } from './factoryTarget.ts';

/** Above every GeoNames id, and within PostgreSQL's integer. */
const MIN_TEST_ID = 100_000_000;
const MAX_TEST_ID = 2_000_000_000;

/** Helsinki, unless `overrides` say otherwise. */
export async function createTestCity(
  { context }: FactoryTarget,
  { alternateNames = [], ...overrides }: Partial<CityRow> & { alternateNames?: string[] } = {},
) {
  const city = await City.create({
    id: randomInt(MIN_TEST_ID, MAX_TEST_ID),
    name: 'Helsinki',
    region: 'Uusimaa',
    countryCode: 'FI',
    lat: 60.16952,
    lng: 24.93545,
    population: 658_864,
    timeZone: 'Europe/Helsinki',
    ...overrides,
  });
  await context.database.executeStatement(
    `INSERT INTO city_alternate_names (search_name, city_id)
     SELECT DISTINCT normalize_search_text(unnest($alternateNames::text[])), $cityId::integer`,
    { alternateNames, cityId: city.id },
  );
  return city;
}
