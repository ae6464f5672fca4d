import { beforeEach, describe, expect, it } from 'vitest';
import { createTestOffer } from '../../../test/factories/offers.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { createTestPartner } from '../../../test/factories/staff.ts';
import { getLatestAuditEntry } from '../../../test/setUpModerator.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { requestAsStaff } from '../../../test/staffRequests.ts';

const FIELDS = { title: 'Free refill', details: 'With any bun', validFrom: '2027-01-13', validTo: '2027-01-13' };

const server = setUpTestServer();
let partner: Awaited<ReturnType<typeof createTestPartner>>;

beforeEach(async () => {
  // Already 13 January at the place.
  server.clock.setTime('2027-01-12T23:00:00Z');
  partner = await createTestPartner(server);
});

function createOffer(overrides: object = {}, placeId = partner.placeId) {
  return requestAsStaff(server, partner)
    .post(`/admin/api/places/${placeId}/offers`)
    .send({ ...FIELDS, ...overrides });
}

const listOffers = (placeId: string) => requestAsStaff(server, partner).get(`/admin/api/places/${placeId}/offers`);
const updateOffer = (id: string) => requestAsStaff(server, partner).put(`/admin/api/offers/${id}`).send(FIELDS);
const endOffer = (id: string) => requestAsStaff(server, partner).post(`/admin/api/offers/${id}/end`);

async function listOffersAsMember() {
  const member = await createTestProfile(server);
  return (await server.request(member).get(`/places/${partner.placeId}/offers`).expect(200)).body.items;
}

describe('creating an offer', () => {
  it('shows it to members', async () => {
    await createOffer().expect(201);

    expect(await listOffersAsMember()).toMatchObject([FIELDS]);
  });

  it('is recorded in the audit log', async () => {
    await createOffer().expect(201);

    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'create_offer', actorEmail: partner.email });
  });

  it('accepts a title of 60 emoji', async () => {
    await createOffer({ title: '🥐'.repeat(60) }).expect(201);
  });

  it.each([
    ['title', { title: 'a'.repeat(61) }],
    ['details', { details: 'a'.repeat(201) }],
    ['validFrom', { validFrom: '2026-02-30' }],
    ['validTo', { validFrom: '2027-01-14' }],
  ])('returns 400 for an invalid %s', async (field, overrides) => {
    const response = await createOffer(overrides).expect(400);

    expect(Object.keys(response.body.details)).toEqual([field]);
  });

  it("returns 422 offer_end_in_past by the place's date", async () => {
    const response = await createOffer({ validFrom: '2027-01-12', validTo: '2027-01-12' }).expect(422);

    expect(response.body.code).toBe('offer_end_in_past');
  });

  it("returns 404 for another partner's place", async () => {
    await createOffer({}, (await createTestPartner(server)).placeId).expect(404);
  });
});

describe('listing offers', () => {
  it.each([
    ['active', FIELDS],
    ['scheduled', { validFrom: '2027-01-14' }],
    ['ended', { validTo: '2027-01-12' }],
  ])('reports the status %s', async (status, overrides) => {
    await createTestOffer(server, { placeId: partner.placeId, ...overrides });

    expect((await listOffers(partner.placeId)).body.items).toMatchObject([{ status }]);
  });

  it("returns 404 for another partner's place", async () => {
    await listOffers((await createTestPartner(server)).placeId).expect(404);
  });
});

describe('changing an offer', () => {
  it('shows members an edit', async () => {
    const { id } = await createTestOffer(server, { placeId: partner.placeId });

    await updateOffer(id).expect(204);

    expect(await listOffersAsMember()).toMatchObject([FIELDS]);
  });

  it('records an edit in the audit log', async () => {
    const { id } = await createTestOffer(server, { placeId: partner.placeId });

    await updateOffer(id).expect(204);

    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'update_offer', subjectName: FIELDS.title });
  });

  it('hides an ended offer from members', async () => {
    const { id } = await createTestOffer(server, { placeId: partner.placeId });

    await endOffer(id).expect(204);

    expect(await listOffersAsMember()).toEqual([]);
  });

  it('records the ending in the audit log', async () => {
    const { id, title } = await createTestOffer(server, { placeId: partner.placeId });

    await endOffer(id).expect(204);

    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'end_offer', subjectName: title });
  });

  describe.each(Object.entries({ updateOffer, endOffer }))('%s', (_name, changeOffer) => {
    it('returns 409 offer_ended for an ended offer', async () => {
      const { id } = await createTestOffer(server, { placeId: partner.placeId, endedAt: server.clock.now() });

      expect((await changeOffer(id).expect(409)).body.code).toBe('offer_ended');
    });

    it("returns 404 for another partner's offer", async () => {
      const { id } = await createTestOffer(server, { placeId: (await createTestPartner(server)).placeId });

      await changeOffer(id).expect(404);
    });
  });
});
