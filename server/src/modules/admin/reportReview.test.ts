import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestEvent } from '../../../test/factories/events.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { createTestReport } from '../../../test/factories/reports.ts';
import { getIds } from '../../../test/requests.ts';
import { setUpModerator } from '../../../test/setUpModerator.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import { resolveReport } from '../reports/report.service.ts';

const server = setUpTestServer();
const moderator = setUpModerator(server);

async function readJson(path: string, query: object = {}) {
  return (await moderator.request().get(`/admin/api${path}`).query(query).expect(200)).body;
}

async function createReports(count: number) {
  const [reporter, target] = [await createTestProfile(server), await createTestProfile(server)];
  const reports = [];
  for (let index = 0; index < count; index++) {
    reports.push(await createTestReport(server, { reporter, targetId: target.id, details: String(index) }));
    server.clock.advanceBy({ minutes: 1 });
  }
  return reports;
}

describe('GET /admin/api/reports', () => {
  it('pages open reports oldest first', async () => {
    const reports = await createReports(PAGE_SIZE + 1);

    const firstPage = await readJson('/reports', { status: 'open' });
    const secondPage = await readJson('/reports', { status: 'open', cursor: firstPage.nextCursor });

    expect(getIds([...firstPage.items, ...secondPage.items])).toEqual(getIds(reports));
  });

  it('lists dismissed reports newest first', async () => {
    const dismissedReports = (await createReports(3)).slice(0, 2);
    for (const { id } of dismissedReports) await resolveReport(server.context, id, 'dismissed');

    const { items } = await readJson('/reports', { status: 'dismissed' });

    expect(getIds(items)).toEqual(getIds(dismissedReports).toReversed());
  });
});

describe('GET /admin/api/queue-counts', () => {
  it('counts only open reports', async () => {
    await createReports(2);
    const report = await createTestReport(server);
    await resolveReport(server.context, report.id, 'dismissed');

    expect(await readJson('/queue-counts')).toEqual({ openReportCount: 2, pendingSuggestionCount: 0 });
  });
});

describe('GET /admin/api/reports/:id', () => {
  it('shows the content as it was when reported', async () => {
    const member = await createTestProfile(server, { bio: 'Buy tickets from me' });
    const report = await createTestReport(server, { targetId: member.id });
    await server.request(member).patch('/me').send({ bio: 'I like coffee' }).expect(200);

    const { snapshot } = await readJson(`/reports/${report.id}`);

    expect(snapshot.profile.bio).toBe('Buy tickets from me');
  });

  it('returns a report whose snapshot has expired', async () => {
    const report = await createTestReport(server);
    await report.update({ snapshot: null });

    expect(await readJson(`/reports/${report.id}`)).toMatchObject({ snapshot: null, removableMessageIds: [] });
  });

  it('returns 404 for an unknown id', async () => {
    await moderator.request().get(`/admin/api/reports/${randomUUID()}`).expect(404);
  });
});

describe('GET /admin/api/members/:id/reports', () => {
  it("lists reports about the member's profile and events, and no others", async () => {
    const { id: eventId, host } = await createTestEvent(server);
    const profileReport = await createTestReport(server, { targetId: host.id });
    const eventReport = await createTestReport(server, { targetType: 'event', targetId: eventId });
    await createTestReport(server, { reporter: host });

    const { items } = await readJson(`/members/${host.id}/reports`);

    expect(getIds(items)).toEqual([eventReport.id, profileReport.id]);
  });
});
