import { describe, expect, it } from 'vitest';
import { createTestBlock } from '../../../test/factories/blocks.ts';
import { createTestMessage } from '../../../test/factories/chat.ts';
import { createTestLike, createTestMatch } from '../../../test/factories/matches.ts';
import { createTestMeetup, createTestProposal } from '../../../test/factories/meetups.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { waitForEvent } from '../../../test/sockets.ts';
import { Profile } from '../profiles/profile.model.ts';
import { Proposal } from '../proposals/proposal.model.ts';
import { cancelMemberMeetupsAndProposals, endMatch } from './matchEnding.service.ts';

const server = setUpTestServer();

const getBody = async (member, path) => (await server.request(member).get(path)).body;
const unmatchPartner = (member, match) => server.request(member).post(`/matches/${match.id}/unmatch`);
const endAsBlocked = (actor, other) =>
  endMatch(server.context, { actorId: actor.id, otherId: other.id, status: 'blocked' });

async function blockPartner(actor, match) {
  await createTestBlock(server, actor, match.members[1]);
  await endAsBlocked(actor, match.members[1]);
}

async function suspendMember({ id }) {
  await Profile.update({ suspendedAt: server.clock.now(), suspensionReason: 'Spam' }, { where: { id } });
  await cancelMemberMeetupsAndProposals(server.context, id);
}

describe.each([
  ['an unmatch', unmatchPartner],
  ['a block', blockPartner],
  ['a suspension', suspendMember],
])('%s', (_, endRelationship) => {
  it("removes the match and its chat from the other member's lists", async () => {
    const match = await createTestMatch(server, { isUnlocked: true });

    await endRelationship(match.members[0], match);

    expect((await getBody(match.members[1], '/matches')).items).toEqual([]);
    expect((await getBody(match.members[1], '/threads')).items).toEqual([]);
  });

  it('sends chat:locked to the other member', async () => {
    const match = await createTestMatch(server);
    const event = waitForEvent(await server.connectSocket(match.members[1]), 'chat:locked');

    await endRelationship(match.members[0], match);

    expect(await event).toEqual({ threadId: match.id });
  });

  it('withdraws the pending proposal', async () => {
    const { id, match, proposer } = await createTestProposal(server);

    await endRelationship(proposer, match);

    expect((await Proposal.findByPk(id)).status).toBe('withdrawn');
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

  it('lists the ended match by date and place only', async () => {
    const match = await createTestMatch(server);
    const now = server.clock.now().toISOString();

    await endRelationship(match.members[0], match);

    expect((await getBody(match.members[1], '/matches/ended')).items).toEqual([
      { id: match.id, place: expect.objectContaining({ id: match.place.id }), createdAt: now, endedAt: now },
    ]);
  });
});

describe('endMatch', () => {
  it("turns the actor's like into a pass and deletes the other like", async () => {
    const [actor, other] = (await createTestMatch(server)).members;
    for (const member of [actor, other]) await createTestPlan(server, { member });

    await endAsBlocked(actor, other);

    expect((await getBody(actor, `/profiles/${other.id}`)).ownLike).toEqual({ kind: 'pass', intent: null });
    expect((await getBody(other, `/profiles/${actor.id}`)).ownLike).toBeNull();
  });

  it('deletes a received like when there is no match', async () => {
    const [actor, liker] = [await createTestProfile(server), await createTestProfile(server)];
    await createTestLike(server, liker, actor);

    await endAsBlocked(actor, liker);

    expect((await getBody(actor, '/interested')).items).toEqual([]);
  });

  it('reactivates the match with its history and unlock when both like again after a block', async () => {
    const {
      id,
      members: [actor, other],
    } = await createTestMatch(server, { isUnlocked: true });
    await createTestMessage(server, { threadId: id, sender: actor, body: 'Before' });
    await endAsBlocked(actor, other);
    await createTestLike(server, other, actor);

    await server.request(actor).post('/likes').send({ kind: 'like', intent: 'friends', profileId: other.id });

    expect(await getBody(other, `/threads/${id}`)).toMatchObject({ isLocked: false, lastMessage: { body: 'Before' } });
  });

  it('keeps unmatched members hidden from each other after a later block is lifted', async () => {
    const match = await createTestMatch(server);
    const [actor, other] = match.members;
    await createTestPlan(server, { member: actor });
    await unmatchPartner(actor, match);

    await endAsBlocked(other, actor);

    expect((await getBody(other, `/profiles/${actor.id}`)).code).toBe('not_found');
  });

  it('returns 404 when a non-member unmatches', async () => {
    expect((await unmatchPartner(await createTestProfile(server), await createTestMatch(server))).status).toBe(404);
  });
});
