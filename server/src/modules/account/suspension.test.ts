import { describe, expect, it } from 'vitest';
import { createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestMatch } from '../../../test/factories/matches.ts';
import { createTestMeetup } from '../../../test/factories/meetups.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import {
  buildProfileCreation,
  createTestAccount,
  createTestProfile,
  type TestMember,
} from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { waitForEvent } from '../../../test/sockets.ts';
import { restoreProfile, suspendProfile } from './suspension.service.ts';

const server = setUpTestServer();

const suspendMember = ({ id }: TestMember) => suspendProfile(server.context, id, 'Harassment');
const deleteMember = (member: TestMember) => server.request(member).delete('/me').expect(204);

async function getSuspensionReason(email: string) {
  return (await server.request(await createTestAccount(server, email)).get('/me')).body.suspensionReason;
}

describe.each([
  { name: 'suspension', deactivateMember: suspendMember },
  { name: 'deletion', deactivateMember: deleteMember },
])('$name', ({ deactivateMember }) => {
  it('revokes the tokens of every device', async () => {
    const member = await createTestProfile(server);
    const otherDevice = await createTestAccount(server, member.email);

    await deactivateMember(member);

    await server.request(otherDevice).get('/me').expect(401);
  });

  it("disconnects the member's sockets", async () => {
    const member = await createTestProfile(server);
    const disconnection = waitForEvent(await server.connectSocket(member), 'disconnect');

    await deactivateMember(member);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('notifies the other member of a cancelled meetup without an actor', async () => {
    const { proposer, recipient } = await createTestMeetup(server);

    await deactivateMember(proposer);

    const { body } = await server.request(recipient).get('/notifications');
    expect(body.items).toMatchObject([{ kind: 'meetup_cancelled', actor: null }]);
  });

  it('refunds the attendees of hosted events', async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);

    await deactivateMember(event.host);

    expect((await server.request(attendee).get('/wallet')).body.balance).toBe(20);
  });

  it('sends an empty visibility:update to a member who is going to the same place', async () => {
    const place = await createTestPlace(server);
    const [member, observer] = [await createTestProfile(server), await createTestProfile(server)];
    await createTestPlan(server, { member, place });
    await createTestPlan(server, { member: observer, place });
    const payload = waitForEvent(await server.connectSocket(observer), 'visibility:update');

    await deactivateMember(member);

    expect(await payload).toEqual({});
  });
});

describe('suspendProfile', () => {
  it('gives the reason after a new sign-in', async () => {
    const member = await createTestProfile(server);

    await suspendMember(member);

    expect(await getSuspensionReason(member.email)).toBe('Harassment');
  });

  it('covers an existing profile under a +tag alias', async () => {
    const member = await createTestProfile(server, { email: 'mateo@example.com' });
    const alias = await createTestProfile(server, { email: 'mateo+2@example.com' });

    await suspendMember(member);

    expect(await getSuspensionReason(alias.email)).toBe('Harassment');
  });

  it('covers the mailbox of a profile that is already deleted', async () => {
    const member = await createTestProfile(server);
    await deleteMember(member);

    await suspendMember(member);

    expect(await getSuspensionReason(member.email)).toBe('Harassment');
  });

  it.each(['mateo@example.com', 'mateo+new@example.com'])('refuses onboarding as %s after deletion', async (email) => {
    await suspendMember(await createTestProfile(server, { email: 'mateo@example.com' }));
    const suspendedAccount = await createTestAccount(server, 'mateo@example.com');
    await server.request(suspendedAccount).delete('/me').expect(204);
    await server.runQueuedJobs();
    const account = await createTestAccount(server, email);
    const creation = await buildProfileCreation(server, account);

    const response = await server.request(account).post('/me').send(creation);

    expect(response.body.code).toBe('account_suspended');
  });
});

describe('restoreProfile', () => {
  it("returns the member's chats to their matches", async () => {
    const { id, members } = await createTestMatch(server);
    await suspendMember(members[0]);

    await restoreProfile(server.context, members[0].id);

    expect((await server.request(members[1]).get('/threads')).body.items).toMatchObject([{ id }]);
  });

  it('lifts the suspension of every alias', async () => {
    const member = await createTestProfile(server, { email: 'mateo@example.com' });
    const alias = await createTestProfile(server, { email: 'mateo+2@example.com' });
    await suspendMember(member);

    await restoreProfile(server.context, alias.id);

    expect(await getSuspensionReason(member.email)).toBeNull();
  });
});
