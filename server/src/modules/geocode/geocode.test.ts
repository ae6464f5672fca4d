import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestCity } from '../../../test/factories/cities.ts';
import { createTestPlace, createTestPlaces } from '../../../test/factories/places.ts';
import { createTestAccount } from '../../../test/factories/profiles.ts';
import { countStatuses, repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { Place } from '../places/place.model.ts';
import type { GeocodeQuery, GeocodeResult } from './geocode.schemas.ts';

const server = setUpTestServer();
const HELSINKI = { lat: 60.17, lng: 24.94 };
const LISBON = { lat: 38.72, lng: -9.13 };

async function requestSearch(query: Partial<GeocodeQuery>) {
  return server
    .request(await createTestAccount(server))
    .get('/geocode')
    .query(query);
}

async function getResult(query: GeocodeQuery): Promise<GeocodeResult> {
  const response = await requestSearch(query);
  expect(response.status).toBe(200);
  return response.body;
}

async function listPlaceNames(q: string) {
  return (await getResult({ q, ...HELSINKI })).places.map(({ name }) => name);
}

async function listCityNames(q: string) {
  return (await getResult({ q })).cities.map(({ name }) => name);
}

async function createNamedPlaces(...names: string[]) {
  for (const name of names) await createTestPlace(server, { name });
}

/** Inserts the farthest first, so that storage order is not distance order. */
async function createNumberedCafes(count: number) {
  const template = await createTestPlace(server, { status: 'hidden' });
  const rows = Array.from({ length: count }, (_, index) => ({
    ...template.get(),
    id: randomUUID(),
    sourceId: `test/${index}`,
    name: `Café ${index + 1}`,
    lat: HELSINKI.lat + index / 10_000,
    status: 'published' as const,
  }));
  await Place.bulkCreate(rows.reverse());
}

describe('place search', () => {
  it('returns a place with its city and rounded distance', async () => {
    const city = await createTestCity(server);
    const { id, name, category, address, lat, lng, timeZone } = await createTestPlace(server, { cityId: city.id });
    const { places } = await getResult({ q: 'aalto', lat: 60.18, lng: 24.9435 });
    expect(places).toEqual([
      { id, name, category, address, lat, lng, timeZone, cityName: 'Helsinki', distanceKm: 1.5 },
    ]);
  });

  it('returns a null distance without an origin', async () => {
    await createTestPlace(server);
    expect((await getResult({ q: 'aalto' })).places).toMatchObject([{ distanceKm: null }]);
  });

  it.each([
    ['cafe aalto', 'Café Aalto'],
    ['AALTO  CAFÉ', 'Café Aalto'],
    ['c', 'Café Aalto'],
    ['caf aa', 'Café Aalto'],
    ['ekbreg', 'Café Ekberg'],
    ['ekbrg', 'Café Ekberg'],
    ['eckberg', 'Café Ekberg'],
    ['akberg', 'Café Ekberg'],
    ['ebkerg', 'Café Ekberg'],
    ['ekebrg', 'Café Ekberg'],
    ['cfae', 'Café Ekberg'],
    ['sostrene strasse', 'Søstrene Straße'],
    ["bob's", 'Bob’s Diner'],
    ['bobs', "Bob's Diner"],
    ['арарат', 'Арарат'],
    ['東京', 'スターバックス東京駅'],
  ])('finds %s in %s through the index', async (q, name) => {
    await createNamedPlaces(name, 'Kappeli');
    expect((await getResult({ q })).places).toMatchObject([{ name }]);
  });

  it.each([
    ['%', ['% Arabica']],
    ['100%', ['100% Vegan']],
    ['_', []],
    ['a_b', ['a_b']],
    ['"axb"', ['axb']],
    ["' OR 1=1 --", []],
    ['"', []],
    ['a*[\\{2}$q|', []],
  ])('treats %s as text', async (q, expectedNames) => {
    await createNamedPlaces('% Arabica', '100% Vegan', '1000 Lakes', 'a_b', 'axb');
    expect(await listPlaceNames(q)).toEqual(expectedNames);
  });

  it('does not match a word with two typos', async () => {
    await createNamedPlaces('Ekberg');
    expect(await listPlaceNames('akbreg')).toEqual([]);
  });

  it('omits corrections when a nearby place matches as typed', async () => {
    await createNamedPlaces('Café Aalto', 'Cake House');
    await createTestCity(server, { name: 'Cape Town' });
    expect(await getResult({ q: 'cafe', ...HELSINKI })).toMatchObject({ places: [{ name: 'Café Aalto' }], cities: [] });
  });

  it('puts a whole name first that lies beyond the first candidates and 400 longer matches', async () => {
    await createNumberedCafes(1100);
    const names = [...Array.from({ length: 400 }, (_, index) => `Regatta ${index}`), 'Regatta'];
    await createTestPlaces(
      server,
      names.map((name) => ({ name })),
    );
    expect((await getResult({ q: 'regatta' })).places[0].name).toBe('Regatta');
  });

  it('finds a distant place despite a typo', async () => {
    await createNumberedCafes(1100);
    await createTestPlace(server, { name: 'Regatta', ...LISBON });
    expect(await listPlaceNames('regtata')).toEqual(['Regatta']);
  });

  it.each([
    ['regat', ['Regatta', 'Regatta Lisboa']],
    ['regatta', ['Regatta']],
  ])('adds distant places to %s unless a nearby one has that whole name', async (q, expectedNames) => {
    await createNumberedCafes(1100);
    await createTestPlace(server, { name: 'Regatta' });
    await createTestPlace(server, { name: 'Regatta Lisboa', ...LISBON });
    expect(await listPlaceNames(q)).toEqual(expectedNames);
  });

  it('omits distant corrections when a nearby place needs one', async () => {
    await createNumberedCafes(1100);
    await createTestPlace(server, { name: 'Regatta Helsinki' });
    await createTestPlace(server, { name: 'Regatta Lisboa', ...LISBON });
    expect(await listPlaceNames('regtata')).toEqual(['Regatta Helsinki']);
  });

  it('orders places by distance', async () => {
    await createTestPlace(server, { name: 'Café', ...LISBON });
    await createTestPlace(server, { name: 'Café North', lat: 60.2 });
    await createTestPlace(server, { name: 'Corner Café' });
    expect(await listPlaceNames('cafe')).toEqual(['Corner Café', 'Café North', 'Café']);
  });

  it.each(['regatta', 'regtata'])('finds %s in the city beyond the nearest candidates', async (q) => {
    await createNumberedCafes(1100);
    const city = await createTestCity(server);
    await createTestPlace(server, { name: 'Regatta', lat: 60.3, cityId: city.id });
    expect(await listPlaceNames(q)).toEqual(['Regatta']);
  });

  it('returns the nearest 15 places when the matches exceed the candidate limit', async () => {
    await createNumberedCafes(1100);
    expect(await listPlaceNames('cafe')).toEqual(Array.from({ length: 15 }, (_, index) => `Café ${index + 1}`));
  });

  it('omits hidden places', async () => {
    await createTestPlace(server, { status: 'hidden' });
    expect(await listPlaceNames('aalto')).toEqual([]);
  });

  it('finds a renamed place by its new name', async () => {
    const place = await createTestPlace(server);
    await place.update({ name: 'Regatta' });
    expect(await listPlaceNames('regatta')).toEqual(['Regatta']);
  });
});

describe('city search', () => {
  it.each([
    ['Lisboa', 'Lisbon'],
    ['lsibon', 'Lisbon'],
    ['München', 'Munich'],
    ['munhcen', 'Munich'],
    ['東京', 'Tokyo'],
    ['paulo', 'São Paulo'],
  ])('finds %s as %s', async (q, expectedName) => {
    await createTestCity(server, { name: 'Lisbon', alternateNames: ['Lisboa', 'Lissabon'] });
    await createTestCity(server, { name: 'Munich', alternateNames: ['München', 'Munchen'] });
    await createTestCity(server, { name: 'Tokyo', alternateNames: ['東京', '東京都'] });
    await createTestCity(server, { name: 'São Paulo' });
    expect(await listCityNames(q)).toEqual([expectedName]);
  });

  it('orders cities by population', async () => {
    await createTestCity(server, { name: 'Helsingborg', population: 100_000 });
    await createTestCity(server);
    expect(await listCityNames('hels')).toEqual(['Helsinki', 'Helsingborg']);
  });

  it('prefers a nearby city to a larger one of the same name', async () => {
    await createTestCity(server, { name: 'London', countryCode: 'GB', lat: 51.5, lng: -0.1, population: 8_961_989 });
    await createTestCity(server, { name: 'London', countryCode: 'CA', lat: 43, lng: -81.2, population: 346_765 });
    const { cities } = await getResult({ q: 'london', lat: 43.1, lng: -81 });
    expect(cities.map(({ country }) => country)).toEqual(['Canada', 'United Kingdom']);
  });
});

describe('GET /geocode', () => {
  it.each([
    ['places', [1, 0]],
    ['cities', [0, 1]],
    [undefined, [1, 1]],
  ] as const)('limits the result to kind %s', async (kind, expectedCounts) => {
    await createTestCity(server);
    await createNamedPlaces('Helsinki Music Centre');
    const { places, cities } = await getResult({ q: 'helsinki', kind });
    expect([places.length, cities.length]).toEqual(expectedCounts);
  });

  it.each([{}, { q: ' ' }, { q: 'a\0' }, { q: 'a', lat: 60 }, { q: 'a', lat: 91, lng: 0 }])(
    'returns 400 for %j',
    async (query) => {
      expect((await requestSearch(query)).status).toBe(400);
    },
  );

  it('returns 401 without a token', async () => {
    expect((await server.request().get('/geocode?q=a')).status).toBe(401);
  });

  it('returns 429 after 300 requests in a minute', async () => {
    const account = await createTestAccount(server);
    const responses = await repeatConcurrently(301, () => server.request(account).get('/geocode?q=.'));
    expect(countStatuses(responses)).toEqual({ 200: 300, 429: 1 });
  });
});
