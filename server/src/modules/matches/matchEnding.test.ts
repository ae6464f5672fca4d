import { describe, expect, it } from 'vitest';
import { createTestMessage } from '../../../test/factories/chat.ts';
import { createTestLike, createTestMatch, type TestMatch } from '../../../test/factories/matches.ts';
import { createTestMeetup, createTestProposal } from '../../../test/factories/meetups.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { waitForEvent } from '../../../test/sockets.ts';
import { suspendProfile } from '../account/suspension.service.ts';
import { Proposal } from '../proposals/proposal.model.ts';

const server = setUpTestServer();

const getBody = async (member: TestMember, path: string) => (await server.request(member).get(path)).body;
const suspendMember = ({ id }: TestMember) => suspendProfile(server.context, id, 'Spam');

function unmatchPartner(member: TestMember, match: TestMatch) {
  return server.request(member).post(`/matches/${match.id}/unmatch`);
}

function blockPartner(member: TestMember, match: TestMatch) {
  return server.request(member).post('/blocks').send({ targetType: 'match', targetId: match.id });
}

/** Leaves only the lasting effects of a block, which the block itself would hide. */
async function blockAndUnblock(actor: TestMember, other: TestMember) {
  await server.request(actor).post('/blocks').send({ targetType: 'profile', targetId: other.id });
  const [block] = (await getBody(actor, '/blocks')).items;
  await server.request(actor).delete(`/blocks/${block.id}`).expect(204);
}

describe.each([
  ['an unmatch', unmatchPartner],
  ['a block', blockPartner],
  ['a suspension', suspendMember],
])('%s', (_, endRelationship) => {
  it.each(['/matches', '/threads'])("empties the other member's %s", async (path) => {
    const match = await createTestMatch(server, { isUnlocked: true });

    await endRelationship(match.members[0], match);

    expect((await getBody(match.members[1], path)).items).toEqual([]);
  });

  it('sends chat:locked to the other member', async () => {
    const match = await createTestMatch(server);
    const event = waitForEvent(await server.connectSocket(match.members[1]), 'chat:locked');

    await endRelationship(match.members[0], match);

    expect(await event).toEqual({ threadId: match.id });
  });

  it('sends visibility:update to the other member', async () => {
    const match = await createTestMatch(server);
    const event = waitForEvent(await server.connectSocket(match.members[1]), 'visibility:update');

    await endRelationship(match.members[0], match);

    expect(await event).toEqual({});
  });

  it("removes the name from the other member's ledger", async () => {
    const match = await createTestMatch(server);
    await server.request(match.members[1]).post(`/matches/${match.id}/unlock`);

    await endRelationship(match.members[0], match);

    const [entry] = (await getBody(match.members[1], '/wallet/ledger')).items;
    expect(entry).toMatchObject({ reason: 'unlock_chat', memberFirstName: null });
  });

  it('withdraws the pending proposal', async () => {
    const { id, match, proposer } = await createTestProposal(server);

    await endRelationship(proposer, match);

    expect((await Proposal.findByPk(id))?.status).toBe('withdrawn');
  });

  it("notifies the other member of a cancelled meetup's place and time, without an actor", async () => {
    const { match, proposer, recipient, place, startsAt } = await createTestMeetup(server);

    await endRelationship(proposer, match);

    expect((await getBody(recipient, '/notifications')).items).toMatchObject([
      { kind: 'meetup_cancelled', actor: null, place: { id: place.id }, startsAt: startsAt.toISOString() },
    ]);
  });

  it('leaves a cancelled meetup that names nobody', async () => {
    const { id, match, proposer, recipient } = await createTestMeetup(server);

    await endRelationship(proposer, match);

    const meetup = await getBody(recipient, `/meetups/${id}`);
    expect(meetup).toMatchObject({ status: 'cancelled', allowedActions: [] });
    expect(JSON.stringify(meetup)).not.toContain(proposer.id);
  });

  it('leaves a meetup missed whose window has closed before the job runs', async () => {
    const { id, match, proposer, recipient } = await createTestMeetup(server);
    server.clock.advanceBy({ hours: 5 });

    await endRelationship(proposer, match);

    expect((await getBody(recipient, `/meetups/${id}`)).status).toBe('missed');
  });

  it('lists the ended match by date and place only', async () => {
    const match = await createTestMatch(server);
    const now = server.clock.now().toISOString();

    await endRelationship(match.members[0], match);

    expect((await getBody(match.members[1], '/matches/ended')).items).toEqual([
      {
        id: match.id,
        place: expect.objectContaining({ id: match.place.id }),
        createdAt: now,
        endedAt: now,
        isBlocked: false,
      },
    ]);
  });
});

describe('a lifted block', () => {
  it("turns the actor's like into a pass", async () => {
    const [actor, other] = (await createTestMatch(server)).members;
    for (const member of [actor, other]) await createTestPlan(server, { member });

    await blockAndUnblock(actor, other);

    expect((await getBody(actor, `/profiles/${other.id}`)).ownLike).toEqual({ kind: 'pass', intent: null });
  });

  it("deletes the other member's like", async () => {
    const [actor, other] = (await createTestMatch(server)).members;
    for (const member of [actor, other]) await createTestPlan(server, { member });

    await blockAndUnblock(actor, other);

    expect((await getBody(other, `/profiles/${actor.id}`)).ownLike).toBeNull();
  });

  it('deletes a received like when there is no match', async () => {
    const [actor, liker] = [await createTestProfile(server), await createTestProfile(server)];
    await createTestLike(server, liker, actor);

    await blockAndUnblock(actor, liker);

    expect((await getBody(actor, '/interested')).items).toEqual([]);
  });

  it('reactivates the match with its history and unlock when both like again after a block', async () => {
    const {
      id,
      members: [actor, other],
    } = await createTestMatch(server, { isUnlocked: true });
    await createTestMessage(server, { threadId: id, sender: actor, body: 'Before' });
    await blockAndUnblock(actor, other);
    await createTestLike(server, other, actor);

    await server.request(actor).post('/likes').send({ kind: 'like', intent: 'friends', profileId: other.id });

    expect(await getBody(other, `/threads/${id}`)).toMatchObject({ isLocked: false, lastMessage: { body: 'Before' } });
  });

  it('keeps unmatched members hidden from each other after a later block is lifted', async () => {
    const match = await createTestMatch(server);
    const [actor, other] = match.members;
    await createTestPlan(server, { member: actor });
    await unmatchPartner(actor, match);

    await blockAndUnblock(other, actor);

    expect((await getBody(other, `/profiles/${actor.id}`)).code).toBe('not_found');
  });
});

describe('POST /matches/:id/unmatch', () => {
  it('keeps a new like when the match has already ended', async () => {
    const match = await createTestMatch(server);
    const [actor, other] = match.members;
    await createTestPlan(server, { member: actor });
    await blockAndUnblock(actor, other);
    await createTestLike(server, other, actor);

    await unmatchPartner(actor, match).expect(204);

    expect((await getBody(other, `/profiles/${actor.id}`)).ownLike).toMatchObject({ kind: 'like' });
  });

  it('returns 404 when a non-member unmatches', async () => {
    expect((await unmatchPartner(await createTestProfile(server), await createTestMatch(server))).status).toBe(404);
  });
});
