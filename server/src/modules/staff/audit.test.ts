import { describe, expect, it, vi } from 'vitest';
import { createTestEvent } from '../../../test/factories/events.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { createTestReport } from '../../../test/factories/reports.ts';
import { createTestModerator } from '../../../test/factories/staff.ts';
import { repeatConcurrently } from '../../../test/requests.ts';
import { setUpModerator } from '../../../test/setUpModerator.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { requestAsStaff } from '../../../test/staffRequests.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import { AuditEntry } from './auditEntry.model.ts';

const server = setUpTestServer();
const moderator = setUpModerator(server);

async function readLog(cursor?: string) {
  return (await moderator.request().get('/admin/api/audit-log').query({ cursor }).expect(200)).body;
}

describe('audit log', () => {
  it('pages from the newest entry to the oldest', async () => {
    await repeatConcurrently(PAGE_SIZE, () => createTestModerator(server));

    const page = await readLog((await readLog()).nextCursor);

    expect(page).toMatchObject({ items: [{ subjectName: moderator.account.email }], nextCursor: null });
  });

  it('still names an actor whose access was removed', async () => {
    const colleague = await createTestModerator(server);

    await requestAsStaff(server, colleague).delete(`/admin/api/staff/${colleague.id}`).expect(204);

    expect((await readLog()).items[0].actorEmail).toBe(colleague.email);
  });

  it('rolls an action back when its entry cannot be written', async () => {
    const member = await createTestProfile(server);
    vi.spyOn(AuditEntry, 'create').mockRejectedValueOnce(new Error('simulated failure'));

    await moderator.request().put(`/admin/api/members/${member.id}/suspension`).send({ reason: 'Spam' }).expect(500);

    expect((await server.request(member).get('/me').expect(200)).body.suspensionReason).toBeNull();
  });

  it("keeps an entry but none of the member's texts after the purge", async () => {
    const host = await createTestProfile(server, { firstName: 'Zebulon' });
    const event = await createTestEvent(server, { host, title: "Zebulon's party" });
    const report = await createTestReport(server, { targetType: 'event', targetId: event.id });
    await moderator.request().post(`/admin/api/reports/${report.id}/cancel-event`);

    await server.request(host).delete('/me').expect(204);
    await server.runQueuedJobs();

    expect((await readLog()).items[0]).toMatchObject({
      action: 'cancel_event',
      member: { name: 'Deleted user' },
      subjectName: 'Deleted event',
    });
  });
});
