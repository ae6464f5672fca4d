import { describe, expect, it } from 'vitest';
import { createTestOffer } from '../../../test/factories/offers.ts';
import { createTestPlace, type PlaceOverrides } from '../../../test/factories/places.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { getIds, repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const server = setUpTestServer();

async function createOfferAt(placeFields: PlaceOverrides, offerFields = {}) {
  const place = await createTestPlace(server, placeFields);
  return createTestOffer(server, { placeId: place.id, ...offerFields });
}

async function getPage(path: string, query = {}) {
  const member = await createTestProfile(server);
  return (await server.request(member).get(path).query(query).expect(200)).body;
}

describe('GET /offers', () => {
  it("sorts by great-circle distance from the member's home", async () => {
    const northOffer = await createOfferAt({ lat: 60.19, lng: 24.94 });
    const eastOffer = await createOfferAt({ lat: 60.17, lng: 24.97 });

    expect((await getPage('/offers')).items).toMatchObject([
      { id: eastOffer.id, distanceKm: 1.5 },
      { id: northOffer.id, distanceKm: 2 },
    ]);
  });

  it('lists only the offers around lat and lng', async () => {
    await createTestOffer(server);
    const offer = await createOfferAt({ lat: 51.51, lng: -0.12 });

    expect(getIds((await getPage('/offers', { lat: 51.5, lng: -0.1 })).items)).toEqual([offer.id]);
  });

  it('omits an offer over 50 km away in a corner of the bounding square', async () => {
    const offer = await createOfferAt({ lat: 60.57, lng: 24.94 });
    await createOfferAt({ lat: 60.57, lng: 25.74 });

    expect(getIds((await getPage('/offers')).items)).toEqual([offer.id]);
  });

  it('lists an offer 49.9 km away along an axis of the index', async () => {
    const offer = await createOfferAt({ lat: 0.449, lng: 0 });

    expect(getIds((await getPage('/offers', { lat: 0, lng: 0 })).items)).toEqual([offer.id]);
  });

  it('finds an offer across the antimeridian', async () => {
    const offer = await createOfferAt({ lat: -16.8, lng: -179.98 });

    expect(getIds((await getPage('/offers', { lat: -16.8, lng: 179.98 })).items)).toEqual([offer.id]);
  });

  it.each([90, -90, 5e-324, 1e-200])('accepts lat %s', async (lat) => {
    await createOfferAt({ lat: Math.round(lat), lng: 0 });

    expect((await getPage('/offers', { lat, lng: 0 })).items).toHaveLength(1);
  });

  it('filters by category', async () => {
    await createOfferAt({ category: 'cafe' });
    const offer = await createOfferAt({ category: 'gym' });

    expect(getIds((await getPage('/offers', { category: 'gym' })).items)).toEqual([offer.id]);
  });

  it("follows a change of the place's category", async () => {
    const place = await createTestPlace(server, { category: 'cafe' });
    const offer = await createTestOffer(server, { placeId: place.id });

    await place.update({ category: 'gym' });

    expect(getIds((await getPage('/offers', { category: 'gym' })).items)).toEqual([offer.id]);
  });

  it('omits the offers of a hidden place', async () => {
    await createOfferAt({ status: 'hidden' });

    expect((await getPage('/offers')).items).toEqual([]);
  });
});

describe('GET /places/:id/offers', () => {
  it.each([
    ['2027-01-13T21:59:59Z', []],
    ['2027-01-13T22:00:00Z', [{ remainingDayCount: 1 }]],
    ['2027-01-15T21:59:59Z', [{ remainingDayCount: 0 }]],
    ['2027-01-15T22:00:00Z', []],
  ])("evaluates the inclusive dates in the place's time zone at %s", async (time, expectedItems) => {
    const offer = await createTestOffer(server, { validFrom: '2027-01-14', validTo: '2027-01-15' });
    server.clock.setTime(time);

    expect((await getPage(`/places/${offer.placeId}/offers`)).items).toMatchObject(expectedItems);
  });

  it('omits an offer that was ended early', async () => {
    const offer = await createTestOffer(server, { endedAt: server.clock.now() });

    expect((await getPage(`/places/${offer.placeId}/offers`)).items).toEqual([]);
  });
});

it.each(['/offers', '/places/:id/offers'])('pages %s through equal sort keys', async (pathPattern) => {
  const place = await createTestPlace(server);
  const offers = await repeatConcurrently(23, () => createTestOffer(server, { placeId: place.id }));
  const path = pathPattern.replace(':id', place.id);

  const firstPage = await getPage(path);
  const secondPage = await getPage(path, { cursor: firstPage.nextCursor });

  expect(getIds([...firstPage.items, ...secondPage.items])).toEqual(getIds(offers).sort());
});
