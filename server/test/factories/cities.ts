import { randomInt } from 'node:crypto';
import { City } from '../../src/modules/cities/city.model.ts';
import type { CityRow } from '../../src/modules/cities/city.queries.ts';
import type { FactoryTarget } from './factoryTarget.ts';

/** Above every GeoNames id, and within PostgreSQL's integer. */
const MIN_TEST_ID = 100_000_000;
const MAX_TEST_ID = 2_000_000_000;

/** Helsinki, unless `overrides` say otherwise. */
export function createTestCity(_server: FactoryTarget, overrides: Partial<CityRow> = {}) {
  return City.create({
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
}
