import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestModerator, createTestPartner } from '../../../test/factories/staff.ts';
import { countStatuses } from '../../../test/requests.ts';
import { getLatestAuditEntry, setUpModerator } from '../../../test/setUpModerator.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { requestAsStaff } from '../../../test/staffRequests.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';

const server = setUpTestServer();
const moderator = setUpModerator(server);

function addStaff(overrides: object = {}) {
  return moderator
    .request()
    .post('/admin/api/staff')
    .send({ email: 'owner@example.com', role: 'partner', placeIds: [], ...overrides });
}

async function listStaff(cursor?: string) {
  return (await moderator.request().get('/admin/api/staff').query({ cursor }).expect(200)).body;
}

describe('POST /admin/api/staff', () => {
  it('adds a partner with each place once', async () => {
    const { id } = await createTestPlace(server);

    const response = await addStaff({ placeIds: [id, id] }).expect(201);

    expect(response.body).toMatchObject({ email: 'owner@example.com', role: 'partner', places: [{ id }] });
  });

  it('records who added whom', async () => {
    await addStaff();

    expect(await getLatestAuditEntry(server)).toMatchObject({
      action: 'add_staff',
      actorEmail: moderator.account.email,
      subjectName: 'owner@example.com',
    });
  });

  it('returns 409 staff_exists for the same address in another case', async () => {
    await addStaff();

    expect((await addStaff({ email: ' Owner@Example.com' }).expect(409)).body.code).toBe('staff_exists');
  });

  it('adds nobody when a place does not exist', async () => {
    await addStaff({ placeIds: [randomUUID()] }).expect(404);

    expect((await listStaff()).items).toHaveLength(1);
  });
});

describe('GET /admin/api/staff', () => {
  it('continues from the cursor', async () => {
    for (let number = 1; number <= PAGE_SIZE; number++) await addStaff({ email: `${number}@example.com` });

    const page = await listStaff((await listStaff()).nextCursor);

    expect(page).toMatchObject({ items: [{ email: `${PAGE_SIZE}@example.com` }], nextCursor: null });
  });
});

describe('PUT /admin/api/staff/:id', () => {
  it("replaces a partner's places", async () => {
    const partner = await createTestPartner(server);
    const { id } = await createTestPlace(server);

    await moderator
      .request()
      .put(`/admin/api/staff/${partner.id}`)
      .send({ role: 'partner', placeIds: [id] });

    expect((await requestAsStaff(server, partner).get('/admin/api/session')).body.places).toMatchObject([{ id }]);
  });

  it('is recorded in the audit log', async () => {
    const partner = await createTestPartner(server);

    await moderator.request().put(`/admin/api/staff/${partner.id}`).send({ role: 'partner', placeIds: [] });

    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'update_staff', subjectName: partner.email });
  });

  it('applies a new role to an open session', async () => {
    const colleague = await createTestModerator(server);

    await moderator.request().put(`/admin/api/staff/${colleague.id}`).send({ role: 'partner', placeIds: [] });

    await requestAsStaff(server, colleague).get('/admin/api/staff').expect(403);
  });

  it('returns 409 last_moderator when the only moderator becomes a partner', async () => {
    const response = await moderator
      .request()
      .put(`/admin/api/staff/${moderator.account.id}`)
      .send({ role: 'partner', placeIds: [] })
      .expect(409);

    expect(response.body.code).toBe('last_moderator');
  });
});

describe('DELETE /admin/api/staff/:id', () => {
  it('revokes an open session at once', async () => {
    const partner = await createTestPartner(server);

    await moderator.request().delete(`/admin/api/staff/${partner.id}`).expect(204);

    await requestAsStaff(server, partner).get('/admin/api/session').expect(401);
  });

  it('is recorded in the audit log', async () => {
    const partner = await createTestPartner(server);

    await moderator.request().delete(`/admin/api/staff/${partner.id}`).expect(204);

    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'remove_staff', subjectName: partner.email });
  });

  it('keeps the session revoked after the address is added again', async () => {
    const partner = await createTestPartner(server);
    await moderator.request().delete(`/admin/api/staff/${partner.id}`);

    await addStaff({ email: partner.email }).expect(201);

    await requestAsStaff(server, partner).get('/admin/api/session').expect(401);
  });

  it('returns 409 last_moderator for the only moderator', async () => {
    const response = await moderator.request().delete(`/admin/api/staff/${moderator.account.id}`).expect(409);

    expect(response.body.code).toBe('last_moderator');
  });

  it('keeps one of two moderators who remove each other concurrently', async () => {
    const colleague = await createTestModerator(server);

    const responses = await Promise.all([
      moderator.request().delete(`/admin/api/staff/${colleague.id}`),
      requestAsStaff(server, colleague).delete(`/admin/api/staff/${moderator.account.id}`),
    ]);

    expect(countStatuses(responses)[204]).toBe(1);
  });
});
