import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { setUpModerator } from '../../../test/setUpModerator.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { suspendProfile } from '../account/suspension.service.ts';
import type { MemberSummary } from './member.schemas.ts';

const server = setUpTestServer();
const moderator = setUpModerator(server);

async function searchNames(query: object): Promise<string[]> {
  const { body } = await moderator.request().get('/admin/api/members').query(query).expect(200);
  return body.items.map(({ firstName }: MemberSummary) => firstName);
}

describe('GET /admin/api/members', () => {
  it('lists the newest member first', async () => {
    await createTestProfile(server, { firstName: 'Aino' });
    server.clock.advanceBy({ minutes: 1 });
    await createTestProfile(server, { firstName: 'Mateo' });

    expect(await searchNames({ q: '' })).toEqual(['Mateo', 'Aino']);
  });

  it.each(['z', 'ZOE', 'mari', 'Quiet@', 'quiet@example.com'])('finds a member by %j', async (q) => {
    await createTestProfile(server, { firstName: 'Zoë-Marie', email: 'quiet@example.com' });
    await createTestProfile(server, { firstName: 'Mateo' });

    expect(await searchNames({ q })).toEqual(['Zoë-Marie']);
  });

  it.each(['%', '_', '?', "'", '\\'])('treats %j as text', async (q) => {
    await createTestProfile(server);

    expect(await searchNames({ q })).toEqual([]);
  });

  it('omits a deleted member', async () => {
    await server.request(await createTestProfile(server)).delete('/me');

    expect(await searchNames({})).toEqual([]);
  });

  it('lists only suspended members, deleted ones included, on request', async () => {
    await createTestProfile(server);
    const member = await createTestProfile(server);
    await server.request(member).delete('/me');
    await suspendProfile(server.context, member.id, 'Spam');

    expect(await searchNames({ filter: 'suspended' })).toEqual(['Deleted user']);
  });
});

describe('GET /admin/api/members/:id', () => {
  it('holds no birth date, coordinates or preferences', async () => {
    const member = await createTestProfile(server);

    const { text } = await moderator.request().get(`/admin/api/members/${member.id}`).expect(200);

    expect(text).not.toMatch(/"(birthDate|home\w*|lat|preferences|\w+Genders)"/);
  });

  it("hides a deleted member's details before the purge", async () => {
    const member = await createTestProfile(server, { bio: 'I like coffee' });
    await server.request(member).delete('/me');

    const { body } = await moderator.request().get(`/admin/api/members/${member.id}`);

    expect(body).toMatchObject({ firstName: 'Deleted user', email: null, age: null, bio: '', photo: null, photos: [] });
  });

  it('returns 404 for an unknown id', async () => {
    await moderator.request().get(`/admin/api/members/${randomUUID()}`).expect(404);
  });
});
