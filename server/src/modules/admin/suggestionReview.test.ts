import { describe, expect, it } from 'vitest';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { getLatestAuditEntry, setUpModerator } from '../../../test/setUpModerator.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { createSuggestion } from '../suggestions/suggestion.service.ts';

const SUGGESTION = { name: 'ice rink', category: 'activity', lat: 60.1713, lng: 24.9441 } as const;

const server = setUpTestServer();
const moderator = setUpModerator(server);

async function suggestPlace() {
  const member = await createTestProfile(server);
  const { id } = await createSuggestion(server.context, member.id, SUGGESTION);
  return { member, path: `/admin/api/suggestions/${id}` };
}

async function listSuggestions(status: string) {
  return (await moderator.request().get('/admin/api/suggestions').query({ status }).expect(200)).body.items;
}

describe('suggestion review', () => {
  it("publishes an approved place with the moderator's corrections", async () => {
    const { member, path } = await suggestPlace();

    await moderator
      .request()
      .post(`${path}/approve`)
      .send({ ...SUGGESTION, name: 'Ice Park', address: '' })
      .expect(204);

    const [{ placeId }] = await listSuggestions('approved');

    expect((await server.request(member).get(`/places/${placeId}`)).body.name).toBe('Ice Park');
  });

  it('records an approval in the audit log', async () => {
    const { path } = await suggestPlace();

    await moderator
      .request()
      .post(`${path}/approve`)
      .send({ ...SUGGESTION, address: '' })
      .expect(204);

    const [{ placeId }] = await listSuggestions('approved');

    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'approve_suggestion', place: { id: placeId } });
  });

  it('takes a rejected suggestion out of the queue', async () => {
    const { path } = await suggestPlace();

    await moderator.request().post(`${path}/reject`).expect(204);

    expect(await listSuggestions('pending')).toEqual([]);
  });

  it('records a rejection in the audit log', async () => {
    const { path } = await suggestPlace();

    await moderator.request().post(`${path}/reject`).expect(204);

    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'reject_suggestion', subjectName: 'ice rink' });
  });

  it("drops a rejected name from the audit log with its author's purge", async () => {
    const { member, path } = await suggestPlace();
    await moderator.request().post(`${path}/reject`);

    await server.request(member).delete('/me');
    await server.runQueuedJobs();

    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'reject_suggestion', subjectName: null });
  });
});
