import { describe, expect, it } from 'vitest';
import { createTestMessage } from '../../../test/factories/chat.ts';
import { createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestMatch } from '../../../test/factories/matches.ts';
import { createTestPhoto } from '../../../test/factories/media.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { createTestReport } from '../../../test/factories/reports.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { createBlock } from '../blocks/block.service.ts';
import { Report } from './report.model.ts';
import { resolveReport } from './report.service.ts';
import { serializeSnapshot } from './snapshot.serializer.ts';

const server = setUpTestServer();

function sendReport(reporter: TestMember, targetType: string, targetId: string, overrides = {}) {
  const body = { targetType, targetId, reason: 'spam', details: '', ...overrides };
  return server.request(reporter).post('/reports').send(body);
}

async function listReports() {
  return Report.findAll({ raw: true });
}

async function createConversation() {
  const { id: matchId, members } = await createTestMatch(server, { isUnlocked: true });
  const [reporter, reported] = members;
  await createTestMessage(server, { threadId: matchId, sender: reporter, body: 'Hello' });
  const message = await createTestMessage(server, { threadId: matchId, sender: reported, body: 'Send money' });
  return { matchId, reporter, reported, message };
}

async function getSnapshotPhotoStatus({ snapshot }: Report) {
  const url = snapshot && serializeSnapshot(server.context, snapshot).profile?.photos[0]?.photo.url;
  if (!url) throw new Error('snapshot has no profile photo');
  return (await server.request().get(url)).status;
}

describe('POST /reports', () => {
  it('stores an open report with a snapshot of the profile', async () => {
    const reported = await createTestProfile(server, { firstName: 'Mateo', bio: '<b>Hi</b>' });

    await sendReport(await createTestProfile(server), 'profile', reported.id, { details: ' Sells things ' }).expect(
      204,
    );

    const snapshot = { profile: { firstName: 'Mateo', bio: '<b>Hi</b>', age: 28 } };
    expect(await listReports()).toMatchObject([{ status: 'open', reason: 'spam', details: 'Sells things', snapshot }]);
  });

  it('attributes an event to its host and copies its text', async () => {
    const { id, host, title, description } = await createTestEvent(server);

    await sendReport(await createTestProfile(server), 'event', id);

    expect(await listReports()).toMatchObject([{ reportedId: host.id, snapshot: { event: { title, description } } }]);
  });

  it('copies the conversation up to the reported message', async () => {
    const { matchId, reporter, message } = await createConversation();
    await createTestMessage(server, { threadId: matchId, sender: reporter, body: 'Later' });

    await sendReport(reporter, 'message', message.id);

    const messages = [
      { author: 'reporter', body: 'Hello' },
      { author: 'reported', body: 'Send money' },
    ];
    expect(await listReports()).toMatchObject([{ snapshot: { messages } }]);
  });

  it("omits third members' messages from a group chat's snapshot", async () => {
    const event = await createTestEvent(server);
    await createTestMessage(server, { threadId: event.id, sender: await createTestAttendee(server, event) });
    const message = await createTestMessage(server, { threadId: event.id, sender: event.host });

    await sendReport(await createTestAttendee(server, event), 'message', message.id);

    expect(await listReports()).toMatchObject([{ snapshot: { messages: [{ id: message.id }] } }]);
  });

  it.each(['match', 'message'])('accepts a %s of a member who blocked the reporter first', async (targetType) => {
    const { matchId, reporter, reported, message } = await createConversation();
    await createBlock(server.context, reported.id, { targetType: 'profile', targetId: reporter.id });

    await sendReport(reporter, targetType, targetType === 'match' ? matchId : message.id).expect(204);

    const messages = [{ body: 'Hello' }, { body: 'Send money' }];
    expect(await listReports()).toMatchObject([{ reportedId: reported.id, snapshot: { messages } }]);
  });

  it.each(['match', 'message'])('returns 404 for a %s of other members', async (targetType) => {
    const { matchId, message } = await createConversation();
    const targetId = targetType === 'match' ? matchId : message.id;

    await sendReport(await createTestProfile(server), targetType, targetId).expect(404);
  });

  it("returns 404 for the reporter's own message", async () => {
    const { reported, message } = await createConversation();

    await sendReport(reported, 'message', message.id).expect(404);
  });

  it('stores one report when the request is repeated', async () => {
    const { reporter, reported } = await createConversation();

    await Promise.all([sendReport(reporter, 'profile', reported.id), sendReport(reporter, 'profile', reported.id)]);

    expect(await listReports()).toHaveLength(1);
  });

  it.each([{ reason: 'boring' }, { details: 'a'.repeat(1001) }])('returns 400 for invalid field %#', async (field) => {
    const { reporter, reported } = await createConversation();

    await sendReport(reporter, 'profile', reported.id, field).expect(400);
  });
});

describe('snapshot retention', () => {
  async function createReportedMember() {
    const { reporter, reported } = await createConversation();
    const report = await createTestReport(server, { reporter, targetId: reported.id, details: 'Mateo was rude' });
    return { reporter, reported, report };
  }

  it('keeps a photo that the member has replaced', async () => {
    const { reported, report } = await createReportedMember();
    const photos = [await createTestPhoto(server, reported)];
    await server.request(reported).patch('/me').send({ photos }).expect(200);

    server.clock.advanceBy({ days: 8 });
    await server.runScheduledJob('delete_unattached_media');

    expect(await getSnapshotPhotoStatus(report)).toBe(200);
  });

  it.each([
    { days: 28, status: 200 },
    { days: 29, status: 404 },
  ])("answers $status for a deleted member's photo after $days days", async ({ days, status }) => {
    const { reported, report } = await createReportedMember();
    await server.request(reported).delete('/me');
    await server.runQueuedJobs();

    server.clock.advanceBy({ days });
    await server.runScheduledJob('delete_expired_snapshots');

    expect(await getSnapshotPhotoStatus(report)).toBe(status);
  });

  it('keeps a new report about a member who was deleted long ago', async () => {
    const { matchId, reporter, reported } = await createConversation();
    await server.request(reported).delete('/me');
    server.clock.advanceBy({ days: 40 });
    await sendReport(reporter, 'match', matchId, { details: 'He followed me home' }).expect(204);

    await server.runScheduledJob('delete_expired_snapshots');

    expect(await listReports()).toMatchObject([{ details: 'He followed me home' }]);
  });

  it('deletes the snapshot and details 180 days after the resolution', async () => {
    const { report } = await createReportedMember();
    await resolveReport(server.context, report.id, 'dismissed');

    server.clock.advanceBy({ days: 180 });
    await server.runScheduledJob('delete_expired_snapshots');

    expect(await listReports()).toMatchObject([{ status: 'dismissed', snapshot: null, details: '' }]);
  });
});
