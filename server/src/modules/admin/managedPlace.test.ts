import { describe, expect, it } from 'vitest';
import { createTestPlace, createTestPlaces } from '../../../test/factories/places.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { getLatestAuditEntry, setUpModerator } from '../../../test/setUpModerator.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';

const FIELDS = { name: 'Ice Park', category: 'activity', address: 'Rautatientori', lat: 60.1713, lng: 24.9441 };

const server = setUpTestServer();
const moderator = setUpModerator(server);

async function getPlaceAsMember(id: string) {
  return server.request(await createTestProfile(server)).get(`/places/${id}`);
}

async function listPlaces(query: object) {
  return (await moderator.request().get('/admin/api/places').query(query).expect(200)).body;
}

describe('place management', () => {
  it('shows members an added place', async () => {
    const { id } = (await moderator.request().post('/admin/api/places').send(FIELDS).expect(201)).body;

    expect((await getPlaceAsMember(id)).body).toMatchObject(FIELDS);
  });

  it('records an added place in the audit log', async () => {
    const { id } = (await moderator.request().post('/admin/api/places').send(FIELDS).expect(201)).body;

    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'create_place', place: { id } });
  });

  it('names each invalid field', async () => {
    const response = await moderator
      .request()
      .post('/admin/api/places')
      .send({ ...FIELDS, name: ' ', lat: 91 });

    expect(Object.keys(response.body.details)).toEqual(['name', 'lat']);
  });

  it('shows members an edit', async () => {
    const { id } = await createTestPlace(server);

    await moderator.request().put(`/admin/api/places/${id}`).send(FIELDS).expect(204);

    expect((await getPlaceAsMember(id)).body).toMatchObject(FIELDS);
  });

  it('records an edit in the audit log', async () => {
    const { id } = await createTestPlace(server);

    await moderator.request().put(`/admin/api/places/${id}`).send(FIELDS).expect(204);

    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'update_place', place: { id } });
  });

  describe.each([
    { initialStatus: 'published', status: 'hidden', expectedStatusCode: 404, action: 'hide_place' },
    { initialStatus: 'hidden', status: 'published', expectedStatusCode: 200, action: 'publish_place' },
  ] as const)('a place that becomes $status', ({ initialStatus, status, expectedStatusCode, action }) => {
    async function createChangedPlace() {
      const place = await createTestPlace(server, { status: initialStatus });
      await moderator.request().put(`/admin/api/places/${place.id}/status`).send({ status }).expect(204);
      return place;
    }

    it(`answers members with ${expectedStatusCode}`, async () => {
      const { id } = await createChangedPlace();

      expect((await getPlaceAsMember(id)).status).toBe(expectedStatusCode);
    });

    it('is recorded in the audit log', async () => {
      const { id } = await createChangedPlace();

      expect(await getLatestAuditEntry(server)).toMatchObject({ action, place: { id } });
    });
  });

  it('pages hidden places by name', async () => {
    await createTestPlaces(server, [
      { name: 'Zoo' },
      { name: 'Wharf', status: 'hidden' },
      ...Array(PAGE_SIZE).fill({ status: 'hidden' }),
    ]);
    const { nextCursor: cursor } = await listPlaces({ filter: 'hidden' });

    const page = await listPlaces({ filter: 'hidden', cursor });

    expect(page).toMatchObject({ items: [{ name: 'Wharf' }], nextCursor: null });
  });

  it('lists added places but not imported ones as edited', async () => {
    await createTestPlace(server);
    await moderator.request().post('/admin/api/places').send(FIELDS);

    expect((await listPlaces({ filter: 'edited' })).items).toMatchObject([FIELDS]);
  });
});
