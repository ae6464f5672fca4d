import { describe, expect, it } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import {
  createTestAttendee,
  createTestEvent,
  createTestInvitee,
  type TestEvent,
} from '../../../test/factories/events.ts';
import { createTestMatch } from '../../../test/factories/matches.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { getBalance } from '../coins/coin.service.ts';
import type { InvitableMatch } from './invitation.schemas.ts';

const server = setUpTestServer();
const { declineInvitation, getEvent, joinEvent, leaveEvent, listNotifications, requestEvent } =
  createEventRequests(server);

function inviteMember(event: TestEvent, member: TestMember) {
  return server
    .request(event.host)
    .post(`/events/${event.id}/invitations`)
    .send({ profileIds: [member.id] });
}

async function createHostMatch(event: TestEvent, overrides = {}) {
  const member = await createTestProfile(server, overrides);
  await createTestMatch(server, { members: [event.host, member] });
  return member;
}

it('lists the matches who fit the event, with their status', async () => {
  const event = await createTestEvent(server);
  await createHostMatch(event, { firstName: 'Mei' });
  await createHostMatch(event, { firstName: 'Zara', intent: 'dating' });
  await createTestInvitee(server, event, { firstName: 'Noor' });
  await joinEvent(await createHostMatch(event, { firstName: 'Jonas' }), event);

  const { body } = await server.request(event.host).get(`/events/${event.id}/invitable-matches`);

  const statusByName = Object.fromEntries(
    body.items.map(({ profile, status }: InvitableMatch) => [profile.firstName, status]),
  );
  expect(statusByName).toEqual({ Mei: 'invitable', Noor: 'invited', Jonas: 'joined' });
});

it('returns 404 for a member who is not a match', async () => {
  await inviteMember(await createTestEvent(server), await createTestProfile(server)).expect(404);
});

it('returns 404 for a match in the other age group', async () => {
  const event = await createTestEvent(server);

  await inviteMember(event, await createHostMatch(event, { age: 17 })).expect(404);
});

it('does not reopen a declined invitation', async () => {
  const event = await createTestEvent(server);
  const invitee = await createTestInvitee(server, event);
  await declineInvitation(invitee, event).expect(204);

  await inviteMember(event, invitee).expect(204);

  expect((await getEvent(invitee, event)).role).toBe('visitor');
});

it('does not notify a member who declined again', async () => {
  const event = await createTestEvent(server);
  const invitee = await createTestInvitee(server, event);
  await declineInvitation(invitee, event).expect(204);

  await inviteMember(event, invitee).expect(204);

  expect(await listNotifications(invitee, 'event_invitation')).toHaveLength(1);
});

it('returns event_started from the start', async () => {
  const event = await createTestEvent(server);
  const member = await createHostMatch(event);
  server.clock.setTime(event.startsAt);

  expect((await inviteMember(event, member)).body.code).toBe('event_started');
});

it('reserves no spot', async () => {
  const event = await createTestEvent(server, { capacity: 2 });
  const invitee = await createTestInvitee(server, event);
  await createTestAttendee(server, event);

  expect((await joinEvent(invitee, event)).body.code).toBe('full');
});

it('does not waive the cost', async () => {
  const event = await createTestEvent(server);
  const invitee = await createTestInvitee(server, event);

  await joinEvent(invitee, event);

  expect(await getBalance(invitee.id)).toBe(15);
});

it("overrides the host's preferences, also after joining and leaving", async () => {
  const event = await createTestEvent(server, { host: await createTestProfile(server, { friendGenders: ['woman'] }) });
  const invitee = await createTestInvitee(server, event, { gender: 'man' });
  await joinEvent(invitee, event).expect(200);

  await leaveEvent(invitee, event);

  expect((await getEvent(invitee, event)).actions.canJoin).toBe(true);
});

describe('after an unmatch', () => {
  async function createInvitation() {
    const host = await createTestProfile(server, { friendGenders: ['woman'] });
    const invitee = await createTestProfile(server, { gender: 'man' });
    const match = await createTestMatch(server, { members: [host, invitee] });
    const event = await createTestEvent(server, { host });
    await inviteMember(event, invitee).expect(204);
    return { event, invitee, unmatchInvitee: () => server.request(host).post(`/matches/${match.id}/unmatch`) };
  }

  it("hides the event from an invitee who does not fit the host's preferences", async () => {
    const { event, invitee, unmatchInvitee } = await createInvitation();

    await unmatchInvitee();

    await requestEvent(invitee, event).expect(404);
  });

  it('hides the event from such an invitee who had declined', async () => {
    const { event, invitee, unmatchInvitee } = await createInvitation();
    await declineInvitation(invitee, event);

    await unmatchInvitee();

    await requestEvent(invitee, event).expect(404);
  });

  it("deletes the invitation's notification", async () => {
    const { invitee, unmatchInvitee } = await createInvitation();

    await unmatchInvitee();

    expect(await listNotifications(invitee, 'event_invitation')).toEqual([]);
  });

  it('keeps an invitee who has joined', async () => {
    const { event, invitee, unmatchInvitee } = await createInvitation();
    await joinEvent(invitee, event);

    await unmatchInvitee();

    expect((await getEvent(invitee, event)).role).toBe('joined');
  });
});
