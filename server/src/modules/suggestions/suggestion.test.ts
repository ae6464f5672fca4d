import { describe, expect, it } from 'vitest';
import { createTestCity } from '../../../test/factories/cities.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { countStatuses, repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { timeCursorSchema } from '../../http/pagination.ts';
import type { MapPlace } from '../map/map.schemas.ts';
import { approveSuggestion, createSuggestion, listSuggestions, rejectSuggestion } from './suggestion.service.ts';

const server = setUpTestServer();

const creation = { name: 'Hietaniemi beach', category: 'beach', lat: 60.1737, lng: 24.9065 } as const;
const placeFields = { ...creation, address: 'Hiekkarannantie 11' };

const postSuggestion = (member: TestMember, body: object = creation) =>
  server.request(member).post('/place-suggestions').send(body);

async function createPendingSuggestion() {
  const member = await createTestProfile(server);
  const { body: suggestion } = await postSuggestion(member).expect(201);
  return { member, suggestion };
}

async function listMarkerNames(member: TestMember) {
  const { body } = await server.request(member).get('/places').query({ bbox: '24.9,60.17,24.91,60.18' });
  return body.places.map(({ name }: MapPlace) => name);
}

describe('POST /place-suggestions', () => {
  it('keeps a pending suggestion off the map', async () => {
    const { member, suggestion } = await createPendingSuggestion();

    expect(suggestion).toMatchObject({ ...creation, status: 'pending', placeId: null });
    expect(await listMarkerNames(member)).toEqual([]);
  });

  it('returns the same suggestion on a retry', async () => {
    const { member, suggestion } = await createPendingSuggestion();

    expect((await postSuggestion(member)).body.id).toBe(suggestion.id);
  });

  it.each([
    ['name', ' '],
    ['name', 'Two\nlines'],
    ['category', 'home'],
    ['lat', 91],
  ])('returns 400 for %s %j', async (field, value) => {
    const response = await postSuggestion(await createTestProfile(server), { ...creation, [field]: value });

    expect(response.status).toBe(400);
    expect(response.body.details).toHaveProperty(field);
  });

  it('returns 429 for the 11th request in a day', async () => {
    const member = await createTestProfile(server);

    const responses = await repeatConcurrently(11, () => postSuggestion(member));

    expect(countStatuses(responses)).toEqual({ 201: 10, 429: 1 });
  });
});

describe('approveSuggestion', () => {
  it('publishes a place with its time zone, its city and the corrections', async () => {
    await createTestCity(server);
    const { member, suggestion } = await createPendingSuggestion();

    const placeId = await approveSuggestion(server.context, suggestion.id, placeFields);

    expect((await server.request(member).get(`/places/${placeId}`)).body).toMatchObject({
      ...placeFields,
      timeZone: 'Europe/Helsinki',
      cityName: 'Helsinki',
    });
  });

  it('creates one place for concurrent approvals', async () => {
    const { member, suggestion } = await createPendingSuggestion();

    await Promise.allSettled([1, 2].map(() => approveSuggestion(server.context, suggestion.id, placeFields)));

    expect(await listMarkerNames(member)).toEqual([creation.name]);
  });

  it('throws suggestion_reviewed after a rejection', async () => {
    const { suggestion } = await createPendingSuggestion();
    await rejectSuggestion(server.context, suggestion.id);

    await expect(approveSuggestion(server.context, suggestion.id, placeFields)).rejects.toMatchObject({
      code: 'suggestion_reviewed',
    });
  });
});

describe('listSuggestions', () => {
  it('pages through the pending suggestions, oldest first', async () => {
    const member = await createTestProfile(server);
    const names = Array.from({ length: 21 }, (_, index) => `Beach ${index}`);
    for (const name of names) await createSuggestion(server.context, member.id, { ...creation, name });

    const { items, nextCursor } = await listSuggestions('pending');
    const secondPage = await listSuggestions('pending', timeCursorSchema.parse(nextCursor));

    expect([...items, ...secondPage.items].map(({ name }) => name)).toEqual(names);
  });
});
