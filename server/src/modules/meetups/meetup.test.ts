import { describe, expect, it } from 'vitest';
import { createTestBlock } from '../../../test/factories/blocks.ts';
import { createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestMeetup } from '../../../test/factories/meetups.ts';
import type { TestMember } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { waitForEvent } from '../../../test/sockets.ts';

const server = setUpTestServer();

const getMeetup = async (member: TestMember, meetupId: string) =>
  (await server.request(member).get(`/meetups/${meetupId}`)).body;
const listMeetups = async (member: TestMember) => (await server.request(member).get('/meetups')).body.items;
const cancelMeetup = (member: TestMember, meetupId: string) =>
  server.request(member).post(`/meetups/${meetupId}/cancel`);

describe('GET /meetups/:id', () => {
  it("gives the bill from each member's side", async () => {
    const { id, proposer, recipient } = await createTestMeetup(server, { bill: 'treat' });

    expect((await getMeetup(proposer, id)).bill).toBe('treat');
    expect((await getMeetup(recipient, id)).bill).toBe('invited');
  });

  it('gives the check-in window and radius', async () => {
    const { id, proposer } = await createTestMeetup(server);

    expect(await getMeetup(proposer, id)).toMatchObject({
      checkinOpensAt: '2027-01-13T09:30:00.000Z',
      checkinClosesAt: '2027-01-13T12:00:00.000Z',
      checkinRadiusMeters: 150,
    });
  });

  it.each([
    ['before', 0, ['open_chat', 'cancel']],
    ['during', 2, ['open_chat', 'cancel', 'check_in']],
    ['after', 5, ['open_chat']],
  ])('lists the actions %s the check-in window', async (_, hours, expected) => {
    const { id, proposer } = await createTestMeetup(server);
    server.clock.advanceBy({ hours });

    expect((await getMeetup(proposer, id)).allowedActions).toEqual(expected);
  });

  it("omits a blocked attendee from an event's participants", async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);
    await createTestBlock(server, await createTestAttendee(server, event), attendee);

    expect((await getMeetup(attendee, event.meetupId)).otherParticipants).toMatchObject([
      { profile: { id: event.host.id }, isOrganizer: true },
    ]);
  });
});

describe('GET /meetups', () => {
  it('lists match and event meetups, soonest first', async () => {
    const { id, proposer, recipient } = await createTestMeetup(server);
    const event = await createTestEvent(server, { host: proposer });

    expect(await listMeetups(proposer)).toMatchObject([
      { id, partner: { id: recipient.id }, event: null },
      { id: event.meetupId, partner: null, event: { title: event.title } },
    ]);
  });

  it('omits a meetup whose window has closed before the job runs', async () => {
    const { proposer } = await createTestMeetup(server);
    server.clock.advanceBy({ hours: 5 });

    expect(await listMeetups(proposer)).toEqual([]);
  });
});

describe('POST /meetups/:id/cancel', () => {
  it('notifies the other member without an actor', async () => {
    const { id, proposer, recipient } = await createTestMeetup(server);
    const event = waitForEvent(await server.connectSocket(recipient), 'notification:new');

    expect((await cancelMeetup(proposer, id)).body.status).toBe('cancelled');

    expect(await event).toMatchObject({ kind: 'meetup_cancelled', meetupId: id, actor: null });
  });

  it('frees the time for a new meetup', async () => {
    const { id, proposer, match } = await createTestMeetup(server);
    await cancelMeetup(proposer, id);

    const replacement = await createTestMeetup(server, { match });

    expect(await listMeetups(proposer)).toMatchObject([{ id: replacement.id }]);
  });

  it('refuses a missed meetup', async () => {
    const { id, proposer } = await createTestMeetup(server);
    server.clock.advanceBy({ hours: 5 });

    expect((await cancelMeetup(proposer, id)).body.code).toBe('meetup_not_scheduled');
  });

  it("returns 403 for an event's meetup", async () => {
    const event = await createTestEvent(server);

    expect((await cancelMeetup(event.host, event.meetupId)).status).toBe(403);
  });
});

describe('close_missed_meetups', () => {
  it('announces a meetup whose window has closed', async () => {
    const { id, proposer } = await createTestMeetup(server);
    const event = waitForEvent(await server.connectSocket(proposer), 'meetup:update');
    server.clock.advanceBy({ hours: 5 });

    await server.runScheduledJob('close_missed_meetups');

    expect(await event).toMatchObject({ meetupId: id, status: 'missed' });
  });
});
