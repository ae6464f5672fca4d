import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';
import { FakeMailer } from '../../../test/FakeMailer.ts';
import { startTemporaryServer, type TemporaryServer } from '../../../test/temporaryServer.ts';
import { findCityAt } from '../cities/city.queries.ts';
import { searchLocations } from '../geocode/geocode.service.ts';
import { Place } from '../places/place.model.ts';
import { seedBundledData } from './bundledData.service.ts';

let server: TemporaryServer;

// Seeding takes seconds, so these tests share one seeded database.
beforeAll(async () => {
  const templateDatabaseUrl = inject('templateDatabaseUrl');
  server = await startTemporaryServer({ createMailer: () => new FakeMailer(), templateDatabaseUrl });
  await seedBundledData(server.context.database);
});
afterAll(() => server.close());

describe('seedBundledData', () => {
  it.each([
    ['cafe', 85],
    ['restaurant', 213],
    ['park', 12],
    ['gym', 3],
  ])('loads category %s with %i places', async (category, expectedCount) => {
    expect(await Place.count({ where: { category, timeZone: 'Europe/Helsinki' } })).toBe(expectedCount);
  });

  it('adds nothing on a second run', async () => {
    expect(await seedBundledData(server.context.database)).toEqual({ cityCount: 0, placeCount: 0 });
  });

  it('keeps a place that a later import changed', async () => {
    const place = await Place.findOne({ rejectOnEmpty: true });
    await place.update({ address: 'Uusikatu 1' });
    await seedBundledData(server.context.database);
    expect((await place.reload()).address).toBe('Uusikatu 1');
  });

  it.each([
    ['Kallio', 'Helsinki', 60.184, 24.95],
    ['Espoo centre', 'Espoo', 60.205, 24.65],
    ['Brooklyn', 'New York City', 40.65, -73.95],
    ['Kreuzberg', 'Berlin', 52.499, 13.403],
    ['Westminster', 'London', 51.4975, -0.1357],
  ])('assigns %s to %s', async (_area, expectedName, lat, lng) => {
    expect((await findCityAt(server.context.database, { lat, lng }))?.name).toBe(expectedName);
  });

  it.each([
    ['Lisboa', 'Lisbon'],
    ['München', 'Munich'],
    ['東京', 'Tokyo'],
    ['monaco', 'Monaco'],
    ['new y', 'New York City'],
    ['york', 'York'],
  ])('ranks the city for %s as %s', async (q, expectedName) => {
    expect((await searchLocations(server.context, { q })).cities[0]?.name).toBe(expectedName);
  });
});
