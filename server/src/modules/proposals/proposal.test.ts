import type { Duration } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createTestMatch, type TestMatch } from '../../../test/factories/matches.ts';
import { createTestMeetup, createTestProposal, type TestProposal } from '../../../test/factories/meetups.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { countStatuses } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { waitForEvent } from '../../../test/sockets.ts';
import type { PlaceSummary } from '../places/place.schemas.ts';

const server = setUpTestServer();

const buildTerms = ({ place }: { place: PlaceSummary }, lead: Duration = { hours: 2 }) => ({
  placeId: place.id,
  startsAt: server.clock.getTimeAfter(lead),
  bill: 'treat',
});
const createProposal = (member: TestMember, match: TestMatch, lead?: Duration) =>
  server
    .request(member)
    .post('/proposals')
    .send({ matchId: match.id, ...buildTerms(match, lead) });
const sendAction = (member: TestMember, proposal: TestProposal, action: string, body?: object) =>
  server.request(member).post(`/proposals/${proposal.id}/${action}`).send(body);
const listMessages = async ({ proposer, match }: TestProposal) =>
  (await server.request(proposer).get(`/threads/${match.id}/messages`)).body.items;
const createUnlockedMatch = (options = {}) => createTestMatch(server, { isUnlocked: true, ...options });

describe('GET /threads/:id', () => {
  it.each([
    [{ minutes: 119 }, expect.objectContaining({ isOwn: false, status: 'pending' })],
    [{ minutes: 120 }, null],
  ])('has a pendingProposal only before its start, after %j', async (elapsed, expected) => {
    const { match, recipient } = await createTestProposal(server);
    server.clock.setTime(server.clock.getTimeAfter(elapsed));

    const { body } = await server.request(recipient).get(`/threads/${match.id}`);

    expect(body.pendingProposal).toEqual(expected);
  });
});

describe('POST /proposals', () => {
  it("answers from the proposer's side", async () => {
    const match = await createUnlockedMatch();

    const { body } = await createProposal(match.members[0], match);

    expect(body).toMatchObject({ isOwn: true, bill: 'treat', allowedActions: ['withdraw'] });
  });

  it('sends the recipient the proposal from their side', async () => {
    const match = await createUnlockedMatch();
    const event = waitForEvent(await server.connectSocket(match.members[1]), 'message:new');

    await createProposal(match.members[0], match);

    expect(await event).toMatchObject({
      proposal: { bill: 'invited', allowedActions: ['accept', 'counter', 'decline'] },
    });
  });

  it.each([
    [{ minutes: 59 }, { code: 'proposal_too_soon' }],
    [{ minutes: 60 }, { status: 'pending' }],
    [{ days: 30 }, { status: 'pending' }],
    [{ days: 30, minutes: 1 }, { code: 'proposal_too_far_ahead' }],
  ])('answers a start %j ahead with %j', async (lead, expected) => {
    const match = await createUnlockedMatch();

    expect((await createProposal(match.members[0], match, lead)).body).toMatchObject(expected);
  });

  it('refuses a locked chat', async () => {
    const match = await createTestMatch(server);

    expect((await createProposal(match.members[0], match)).body.code).toBe('chat_locked');
  });

  it('returns 404 for a hidden place', async () => {
    const match = await createUnlockedMatch({ place: await createTestPlace(server, { status: 'hidden' }) });

    expect((await createProposal(match.members[0], match)).status).toBe(404);
  });

  it('keeps one pending proposal when both members propose at once', async () => {
    const match = await createUnlockedMatch();

    const responses = await Promise.all(match.members.map((member) => createProposal(member, match)));

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 1 });
  });

  it.each([
    [150, { code: 'meetup_overlap' }],
    [151, { status: 'pending' }],
  ])("answers a start %i minutes after a meetup's with %j", async (minutes, expected) => {
    const { match, proposer } = await createTestMeetup(server);

    expect((await createProposal(proposer, match, { hours: 2, minutes })).body).toMatchObject(expected);
  });
});

describe('answering a proposal', () => {
  it('schedules a meetup for both members on accept', async () => {
    const proposal = await createTestProposal(server);

    const { body } = await sendAction(proposal.recipient, proposal, 'accept');

    for (const member of proposal.match.members) {
      expect((await server.request(member).get('/meetups')).body.items).toMatchObject([
        { id: body.meetup.id, status: 'scheduled', startsAt: proposal.startsAt.toISOString() },
      ]);
    }
  });

  it.each([
    ['accept', 'recipient', 'accepted'],
    ['decline', 'recipient', 'declined'],
    ['withdraw', 'proposer', 'withdrawn'],
  ] as const)('records %s by the %s as a system message', async (action, role, status) => {
    const proposal = await createTestProposal(server);

    await sendAction(proposal[role], proposal, action);

    expect(await listMessages(proposal)).toMatchObject([
      { systemCode: `proposal_${status}`, sender: { id: proposal[role].id } },
      { kind: 'proposal', proposal: { status, allowedActions: [] } },
    ]);
  });

  it('replaces the proposal on counter', async () => {
    const proposal = await createTestProposal(server);

    await sendAction(proposal.recipient, proposal, 'counter', buildTerms(proposal));

    expect(await listMessages(proposal)).toMatchObject([
      { proposal: { status: 'pending', isOwn: false } },
      { proposal: { status: 'countered', isOwn: true } },
    ]);
  });

  it('keeps the proposal pending when a counter is refused', async () => {
    const proposal = await createTestProposal(server);

    await sendAction(proposal.recipient, proposal, 'counter', buildTerms(proposal, { minutes: 5 }));

    expect(await listMessages(proposal)).toMatchObject([{ proposal: { status: 'pending' } }]);
  });

  it('lets one of a concurrent accept and counter succeed, and returns 409 to the other', async () => {
    const proposal = await createTestProposal(server);

    const responses = await Promise.all([
      sendAction(proposal.recipient, proposal, 'accept'),
      sendAction(proposal.recipient, proposal, 'counter', buildTerms(proposal)),
    ]);

    expect(responses.filter(({ ok }) => !ok)).toMatchObject([{ status: 409, body: { code: 'proposal_not_pending' } }]);
  });

  it.each([
    ['accept', 'proposer'],
    ['withdraw', 'recipient'],
  ] as const)('returns 403 for %s by the %s', async (action, role) => {
    const proposal = await createTestProposal(server);

    expect((await sendAction(proposal[role], proposal, action)).status).toBe(403);
  });

  it('returns 404 to a non-member', async () => {
    const proposal = await createTestProposal(server);

    expect((await sendAction(await createTestProfile(server), proposal, 'accept')).status).toBe(404);
  });
});

describe('a proposal at its start time', () => {
  async function createExpiredProposal() {
    const proposal = await createTestProposal(server);
    server.clock.setTime(proposal.startsAt);
    return proposal;
  }

  it('reads as expired before the job runs', async () => {
    const proposal = await createExpiredProposal();

    expect(await listMessages(proposal)).toMatchObject([{ proposal: { status: 'expired', allowedActions: [] } }]);
  });

  it('cannot be accepted', async () => {
    const proposal = await createExpiredProposal();

    expect((await sendAction(proposal.recipient, proposal, 'accept')).body.details).toEqual({ status: 'expired' });
  });

  it('does not prevent a new proposal', async () => {
    const { proposer, match } = await createExpiredProposal();

    expect((await createProposal(proposer, match)).status).toBe(201);
  });

  it('is announced by the expiry job', async () => {
    const { id, recipient } = await createExpiredProposal();
    const event = waitForEvent(await server.connectSocket(recipient), 'proposal:update');

    await server.runScheduledJob('expire_proposals');

    expect(await event).toMatchObject({ id, status: 'expired' });
  });
});
