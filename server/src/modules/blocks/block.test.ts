import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestMatch } from '../../../test/factories/matches.ts';
import { createTestMeetup } from '../../../test/factories/meetups.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import {
  buildProfileCreation,
  createTestAccount,
  createTestProfile,
  type TestMember,
} from '../../../test/factories/profiles.ts';
import { waitForLockContention } from '../../../test/lockContention.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { recordSocketEvents } from '../../../test/socketRecorder.ts';
import { waitForEvent } from '../../../test/sockets.ts';
import { suspendProfile } from '../account/suspension.service.ts';
import { lockEvents } from '../events/event.service.ts';

const server = setUpTestServer();

function blockProfile(blocker: TestMember, { id }: { id: string }, leaveEventIds?: string[]) {
  return server.request(blocker).post('/blocks').send({ targetType: 'profile', targetId: id, leaveEventIds });
}

function blockMatch(blocker: TestMember, matchId: string) {
  return server.request(blocker).post('/blocks').send({ targetType: 'match', targetId: matchId });
}

async function listItems(caller: { token: string }, path: string) {
  return (await server.request(caller).get(path).expect(200)).body.items;
}

async function createMatchWithPlans() {
  const { id, members, place } = await createTestMatch(server, { isUnlocked: true });
  for (const member of members) await createTestPlan(server, { member, place });
  return { matchId: id, blocker: members[0], blocked: members[1], place, goingPath: `/places/${place.id}/going` };
}

async function registerAgain(member: TestMember, email = member.email) {
  await server.request(member).delete('/me').expect(204);
  const account = await createTestAccount(server, email);
  const creation = await buildProfileCreation(server, account);
  const { body } = await server.request(account).post('/me').send(creation).expect(201);
  return { ...account, id: body.profile.id };
}

describe('POST /blocks', () => {
  it.each(['blocker', 'blocked'] as const)('empties the Going list of the %s member', async (side) => {
    const pair = await createMatchWithPlans();
    expect(await listItems(pair[side], pair.goingPath)).toHaveLength(1);

    await blockProfile(pair.blocker, pair.blocked).expect(204);

    expect(await listItems(pair[side], pair.goingPath)).toEqual([]);
  });

  it.each(['blocker', 'blocked'] as const)('removes the chat of the %s member', async (side) => {
    const pair = await createMatchWithPlans();

    await blockProfile(pair.blocker, pair.blocked);

    expect(await listItems(pair[side], '/threads')).toEqual([]);
  });

  it.each(['blocker', 'blocked'] as const)('sends the %s member an empty visibility:update', async (side) => {
    const pair = await createMatchWithPlans();
    const payload = waitForEvent(await server.connectSocket(pair[side]), 'visibility:update');

    await blockProfile(pair.blocker, pair.blocked);

    expect(await payload).toEqual({});
  });

  it("marks the blocker's ended match as blocked", async () => {
    const { matchId, blocker } = await createMatchWithPlans();

    await blockMatch(blocker, matchId);

    expect(await listItems(blocker, '/matches/ended')).toMatchObject([{ id: matchId, isBlocked: true }]);
  });

  it('notifies the blocked member of a cancelled meetup without an actor', async () => {
    const { proposer, recipient } = await createTestMeetup(server);

    await blockProfile(proposer, recipient);

    expect(await listItems(recipient, '/notifications')).toMatchObject([{ kind: 'meetup_cancelled', actor: null }]);
  });

  it("removes the blocked member from the blocker's event", async () => {
    const event = await createTestEvent(server);

    await blockProfile(event.host, await createTestAttendee(server, event));

    expect((await server.request(event.host).get(`/events/${event.id}`)).body.attendeeCount).toBe(1);
  });

  it.each([
    { isListed: true, role: 'visitor' },
    { isListed: false, role: 'joined' },
  ])(
    'gives role $role at a shared event when its presence in leaveEventIds is $isListed',
    async ({ isListed, role }) => {
      const event = await createTestEvent(server);
      const blocker = await createTestAttendee(server, event);

      await blockProfile(blocker, await createTestAttendee(server, event), isListed ? [event.id] : []);

      expect((await server.request(blocker).get(`/events/${event.id}`)).body.role).toBe(role);
    },
  );

  it('blocks although an event in leaveEventIds has become hidden', async () => {
    const event = await createTestEvent(server);
    const blocker = await createTestAttendee(server, event);
    const blocked = await createTestAttendee(server, event);
    await suspendProfile(server.context, event.host.id, 'Spam');

    await blockProfile(blocker, blocked, [event.id]);

    expect(await listItems(blocker, '/blocks')).toHaveLength(1);
  });

  it('does not deadlock with a transaction that locks the same events in id order', async () => {
    const [firstId, secondId] = [randomUUID(), randomUUID()].sort();
    const sharedEvent = await createTestEvent(server, { id: firstId });
    const blocker = await createTestAttendee(server, sharedEvent);
    const hostedEvent = await createTestEvent(server, { id: secondId, host: blocker });
    const blocked = await createTestAttendee(server, hostedEvent);

    const { pendingResponse } = await server.context.database.runInTransaction(async () => {
      await lockEvents([sharedEvent.id]);
      const pendingResponse = Promise.resolve(blockProfile(blocker, blocked, [sharedEvent.id]));
      await waitForLockContention(server);
      await lockEvents([hostedEvent.id]);
      return { pendingResponse };
    });

    expect((await pendingResponse).status).toBe(204);
  });

  it('stores one block when the request is repeated', async () => {
    const { blocker, blocked } = await createMatchWithPlans();

    await Promise.all([blockProfile(blocker, blocked).expect(204), blockProfile(blocker, blocked).expect(204)]);

    expect(await listItems(blocker, '/blocks')).toHaveLength(1);
  });

  it('stores both blocks when two members block each other concurrently', async () => {
    const { blocker, blocked } = await createMatchWithPlans();

    await Promise.all([blockProfile(blocker, blocked).expect(204), blockProfile(blocked, blocker).expect(204)]);

    expect([...(await listItems(blocker, '/blocks')), ...(await listItems(blocked, '/blocks'))]).toHaveLength(2);
  });

  it("returns 404 for the caller's own profile", async () => {
    const member = await createTestProfile(server);

    await blockProfile(member, member).expect(404);
  });

  it('returns 404 for a missing profile', async () => {
    await blockProfile(await createTestProfile(server), { id: randomUUID() }).expect(404);
  });

  it('returns 404 for a match of other members', async () => {
    const { id } = await createTestMatch(server);

    await blockMatch(await createTestProfile(server), id).expect(404);
  });
});

describe('a blocked member who registers again', () => {
  it('stays blocked under a +tag alias', async () => {
    const { blocker, blocked, goingPath } = await createMatchWithPlans();
    await blockProfile(blocker, blocked);

    const account = await registerAgain(blocked, blocked.email.replace('@', '+new@'));

    expect(await listItems(account, goingPath)).toEqual([]);
  });

  it('is blocked through the match of their deleted profile', async () => {
    const { matchId, blocker, blocked, goingPath } = await createMatchWithPlans();
    const account = await registerAgain(blocked);

    await blockMatch(blocker, matchId).expect(204);

    expect(await listItems(account, goingPath)).toEqual([]);
  });

  it("is not revealed by the blocker's list", async () => {
    const { blocker, blocked } = await createMatchWithPlans();
    await blockProfile(blocker, blocked);

    await registerAgain(blocked);

    expect(await listItems(blocker, '/blocks')).toMatchObject([{ firstName: null, photo: null }]);
  });

  it("is not revealed by the blocker's socket", async () => {
    const { matchId, blocker, blocked } = await createMatchWithPlans();
    await registerAgain(blocked);
    const listPayloads = await recordSocketEvents(server, blocker);

    await blockMatch(blocker, matchId).expect(204);

    expect(await listPayloads('like:update')).toEqual([]);
  });

  it("is not linked to their old profile by the blocker's ended matches", async () => {
    const { blocker, blocked } = await createMatchWithPlans();

    await blockProfile(blocker, await registerAgain(blocked)).expect(204);

    expect(await listItems(blocker, '/matches/ended')).toMatchObject([{ isBlocked: false }]);
  });

  it('gets one entry for each profile that the blocker blocks', async () => {
    const { matchId, blocker, blocked } = await createMatchWithPlans();
    await blockProfile(blocker, await registerAgain(blocked));

    await blockMatch(blocker, matchId);

    expect(await listItems(blocker, '/blocks')).toHaveLength(2);
  });

  it('is unblocked with the original entry', async () => {
    const { blocker, blocked, goingPath } = await createMatchWithPlans();
    await blockProfile(blocker, blocked);
    const account = await registerAgain(blocked);
    const [block] = await listItems(blocker, '/blocks');

    await server.request(blocker).delete(`/blocks/${block.id}`);

    expect(await listItems(account, goingPath)).toHaveLength(1);
  });
});

describe('GET /blocks', () => {
  it('keeps the name and photo from the time of the block', async () => {
    const { blocker, blocked } = await createMatchWithPlans();
    await blockProfile(blocker, blocked);

    await server.request(blocked).patch('/me').send({ firstName: 'Renamed' }).expect(200);

    const expectedBlock = { firstName: 'Mateo', photo: { key: blocked.photos[0] } };
    expect(await listItems(blocker, '/blocks')).toMatchObject([expectedBlock]);
  });

  it('names the host of an event that the blocker could see', async () => {
    const { host } = await createTestEvent(server);
    const blocker = await createTestProfile(server);

    await blockProfile(blocker, host);

    expect(await listItems(blocker, '/blocks')).toMatchObject([{ firstName: host.firstName }]);
  });

  it('gives only the place of the match for a member who blocked first', async () => {
    const { matchId, blocker, blocked, place } = await createMatchWithPlans();
    await blockProfile(blocker, blocked);

    await blockMatch(blocked, matchId);

    const blocks = await listItems(blocked, '/blocks');
    expect(blocks).toMatchObject([{ firstName: null, photo: null, matchPlaceName: place.name }]);
    expect(JSON.stringify(blocks)).not.toContain(blocker.id);
  });
});

describe('DELETE /blocks/:id', () => {
  async function createListedBlock() {
    const pair = await createMatchWithPlans();
    await blockProfile(pair.blocker, pair.blocked);
    const [block] = await listItems(pair.blocker, '/blocks');
    return { ...pair, blockPath: `/blocks/${block.id}` };
  }

  it('shows the member again without restoring the match', async () => {
    const { blocker, blockPath, goingPath } = await createListedBlock();

    await server.request(blocker).delete(blockPath).expect(204);

    expect(await listItems(blocker, goingPath)).toMatchObject([{ relation: 'passed' }]);
  });

  it("leaves another member's block in place", async () => {
    const { blocker, blocked, blockPath } = await createListedBlock();

    await server.request(blocked).delete(blockPath);

    expect(await listItems(blocker, '/blocks')).toHaveLength(1);
  });
});
