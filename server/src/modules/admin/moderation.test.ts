import { describe, expect, it } from 'vitest';
import { createTestMessage } from '../../../test/factories/chat.ts';
import { createTestEvent } from '../../../test/factories/events.ts';
import { createTestMatch } from '../../../test/factories/matches.ts';
import { createTestPhoto } from '../../../test/factories/media.ts';
import { createTestAccount, createTestProfile } from '../../../test/factories/profiles.ts';
import { createTestReport } from '../../../test/factories/reports.ts';
import { countStatuses, repeatConcurrently } from '../../../test/requests.ts';
import { getLatestAuditEntry, setUpModerator } from '../../../test/setUpModerator.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const server = setUpTestServer();
const moderator = setUpModerator(server);

const cancelEvent = (reportId: string) => moderator.request().post(`/admin/api/reports/${reportId}/cancel-event`);
const removePhoto = (id: string, key?: string) => moderator.request().delete(`/admin/api/members/${id}/photos/${key}`);
const restoreMember = (id: string) => moderator.request().delete(`/admin/api/members/${id}/suspension`);

function closeReport(id: string, status = 'dismissed') {
  return moderator.request().post(`/admin/api/reports/${id}/close`).send({ status });
}

function suspendMember(id: string, overrides: object = {}) {
  return moderator
    .request()
    .put(`/admin/api/members/${id}/suspension`)
    .send({ reason: 'Spam', ...overrides });
}

async function getReport(id: string) {
  return (await moderator.request().get(`/admin/api/reports/${id}`).expect(200)).body;
}

async function getOwnAccount({ email }: { email: string }) {
  const account = await createTestAccount(server, email);
  return (await server.request(account).get('/me').expect(200)).body;
}

describe('closing a report', () => {
  it.each(['dismissed', 'actioned'])('marks it as %s', async (status) => {
    const { id } = await createTestReport(server);

    await closeReport(id, status).expect(204);

    expect((await getReport(id)).status).toBe(status);
  });

  it.each([
    ['dismissed', 'dismiss_report'],
    ['actioned', 'close_report'],
  ])('as %s is recorded in the audit log as %s', async (status, action) => {
    const { id } = await createTestReport(server);

    await closeReport(id, status);

    expect(await getLatestAuditEntry(server)).toMatchObject({ action, reportId: id });
  });

  it('succeeds once for concurrent requests', async () => {
    const { id } = await createTestReport(server);

    expect(countStatuses(await repeatConcurrently(3, () => closeReport(id)))).toEqual({ 204: 1, 409: 2 });
  });
});

describe('removing a message', () => {
  async function createMessageReport() {
    const { id: threadId, members } = await createTestMatch(server, { isUnlocked: true });
    const [reporter, sender] = members;
    const reporterMessage = await createTestMessage(server, { threadId, sender: reporter });
    const message = await createTestMessage(server, { threadId, sender, body: 'Send me money' });
    const report = await createTestReport(server, { reporter, targetType: 'message', targetId: message.id });
    return { threadId, reporter, reporterMessage, message, report };
  }

  it('takes its text out of the chat', async () => {
    const { threadId, reporter, message, report } = await createMessageReport();

    await moderator.request().delete(`/admin/api/reports/${report.id}/messages/${message.id}`).expect(204);

    const { text } = await server.request(reporter).get(`/threads/${threadId}/messages`).expect(200);

    expect(text).not.toContain('Send me money');
  });

  it('is recorded in the audit log', async () => {
    const { message, report } = await createMessageReport();

    await moderator.request().delete(`/admin/api/reports/${report.id}/messages/${message.id}`).expect(204);

    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'remove_message', reportId: report.id });
  });

  it.each([{ status: 'actioned' }, { removableMessageIds: [] }])(
    'leaves the report with %j',
    async (expectedFields) => {
      const { message, report } = await createMessageReport();

      await moderator.request().delete(`/admin/api/reports/${report.id}/messages/${message.id}`);

      expect(await getReport(report.id)).toMatchObject(expectedFields);
    },
  );

  it("returns 404 for the reporter's message", async () => {
    const { reporterMessage, report } = await createMessageReport();

    await moderator.request().delete(`/admin/api/reports/${report.id}/messages/${reporterMessage.id}`).expect(404);
  });
});

describe('removing a photo', () => {
  it('takes it off the profile', async () => {
    const member = await createTestProfile(server);
    const { photo } = (await getOwnAccount(member)).profile;

    await removePhoto(member.id, photo.key).expect(204);

    expect((await getOwnAccount(member)).profile.photos).toEqual([]);
  });

  it('stops serving it', async () => {
    const member = await createTestProfile(server);
    const { photo } = (await getOwnAccount(member)).profile;

    await removePhoto(member.id, photo.key).expect(204);

    await server.request().get(photo.url).expect(404);
  });

  it('is recorded in the audit log', async () => {
    const member = await createTestProfile(server);
    const { photo } = (await getOwnAccount(member)).profile;

    await removePhoto(member.id, photo.key).expect(204);

    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'remove_photo', member: { id: member.id } });
  });

  it("keeps the report's copy", async () => {
    const member = await createTestProfile(server);
    const { id: reportId } = await createTestReport(server, { targetId: member.id });

    await removePhoto(member.id, member.photos[0]).query({ reportId }).expect(204);

    const { snapshot } = await getReport(reportId);
    await server.request().get(snapshot.profile.photos[0].photo.url).expect(200);
  });

  it("clears an event's cover", async () => {
    const host = await createTestProfile(server);
    const coverKey = await createTestPhoto(server, host);
    const event = await createTestEvent(server, { host, coverKey });

    await removePhoto(host.id, coverKey).expect(204);

    expect((await server.request(host).get(`/events/${event.id}`)).body.cover).toBeNull();
  });

  it("returns 404 for another member's photo", async () => {
    const [member, owner] = [await createTestProfile(server), await createTestProfile(server)];

    await removePhoto(member.id, owner.photos[0]).expect(404);
  });
});

describe('cancelling a reported event', () => {
  async function createEventReport() {
    const event = await createTestEvent(server);
    return { event, report: await createTestReport(server, { targetType: 'event', targetId: event.id }) };
  }

  it.each([{ status: 'actioned' }, { canCancelEvent: false }])('leaves the report with %j', async (expectedFields) => {
    const { report } = await createEventReport();

    await cancelEvent(report.id).expect(204);

    expect(await getReport(report.id)).toMatchObject(expectedFields);
  });

  it('is recorded in the audit log', async () => {
    const { event, report } = await createEventReport();

    await cancelEvent(report.id);

    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'cancel_event', subjectName: event.title });
  });

  it('returns 404 for a report about a profile', async () => {
    await cancelEvent((await createTestReport(server)).id).expect(404);
  });
});

describe('suspending a member', () => {
  it('shows the member the reason', async () => {
    const member = await createTestProfile(server);

    await suspendMember(member.id, { reason: ' You asked for money. ' }).expect(204);

    expect((await getOwnAccount(member)).suspensionReason).toBe('You asked for money.');
    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'suspend_member', member: { id: member.id } });
  });

  it('returns 400 for a blank reason', async () => {
    await suspendMember((await createTestProfile(server)).id, { reason: ' ' }).expect(400);
  });

  it('overrides the dismissal of the report that led to it', async () => {
    const { id: reportId, reportedId } = await createTestReport(server);
    await closeReport(reportId);

    await suspendMember(reportedId, { reportId });

    expect((await getReport(reportId)).status).toBe('actioned');
  });

  it('changes nothing when the report is about someone else', async () => {
    const member = await createTestProfile(server);
    const { id: reportId } = await createTestReport(server);

    await suspendMember(member.id, { reportId }).expect(404);

    expect((await getOwnAccount(member)).suspensionReason).toBeNull();
  });
});

describe('restoring a member', () => {
  it('lifts the suspension', async () => {
    const member = await createTestProfile(server);
    await suspendMember(member.id);

    await restoreMember(member.id).expect(204);

    expect((await getOwnAccount(member)).suspensionReason).toBeNull();
    expect(await getLatestAuditEntry(server)).toMatchObject({ action: 'restore_member', member: { id: member.id } });
  });

  it('returns 409 for a member who is not suspended', async () => {
    await restoreMember((await createTestProfile(server)).id).expect(409);
  });
});
