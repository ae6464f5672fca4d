import { describe, expect, it } from 'vitest';
import { createTestBlock } from '../../../test/factories/blocks.ts';
import { createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestLike, createTestMatch } from '../../../test/factories/matches.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { countStatuses, repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { recordSocketEvents } from '../../../test/socketRecorder.ts';
import { waitForEvent } from '../../../test/sockets.ts';

const server = setUpTestServer();

const sendLike = (liker: TestMember, member: TestMember, fields = {}) =>
  server
    .request(liker)
    .post('/likes')
    .send({ kind: 'like', intent: 'friends', profileId: member.id, ...fields });
const sendPass = (viewer: TestMember, member: TestMember) =>
  server.request(viewer).post('/likes').send({ kind: 'pass', profileId: member.id });
const listItems = async (member: TestMember, path: string) => (await server.request(member).get(path)).body.items;

/** Two members with a plan at the same place tomorrow. */
async function createPlanners(firstFields = {}, secondFields = {}) {
  const place = await createTestPlace(server);
  const first = await createTestProfile(server, firstFields);
  const second = await createTestProfile(server, secondFields);
  for (const member of [first, second]) await createTestPlan(server, { member, place });
  return { first, second, place };
}

describe('POST /likes', () => {
  it('creates no match from one like', async () => {
    const { first, second } = await createPlanners();

    expect((await sendLike(first, second)).body).toEqual({ match: null });
  });

  it('creates a locked match with the shared plan from a mutual like', async () => {
    const { first, second, place } = await createPlanners();
    await sendLike(first, second);

    expect((await sendLike(second, first)).body.match).toMatchObject({
      partner: { id: first.id },
      isLocked: true,
      unlockCost: 10,
      sharedPlan: { place: { id: place.id }, date: '2027-01-14' },
    });
  });

  it("matches at the like's place when the liker has no plan", async () => {
    const { second, place } = await createPlanners();
    const liker = await createTestProfile(server, { visible: false });
    await sendLike(liker, second, { placeId: place.id });

    expect((await sendLike(second, liker)).body.match).toMatchObject({ place: { id: place.id }, sharedPlan: null });
  });

  it('creates one match from concurrent likes', async () => {
    const { first, second } = await createPlanners();

    const responses = await repeatConcurrently(10, (index) =>
      index % 2 ? sendLike(first, second) : sendLike(second, first),
    );

    expect(countStatuses(responses)).toEqual({ 200: 10 });
    expect(await listItems(first, '/matches')).toHaveLength(1);
  });

  it.each([
    ['dating', 'dating', 'dating'],
    ['dating', 'friends', 'friends'],
    ['friends', 'dating', 'friends'],
  ])('turns a %s like and a %s like into a %s match', async (firstIntent, secondIntent, expected) => {
    const { first, second } = await createPlanners();
    await sendLike(first, second, { intent: firstIntent });

    expect((await sendLike(second, first, { intent: secondIntent })).body.match.intent).toBe(expected);
  });

  it('sends match:new to the earlier liker from their side', async () => {
    const { first, second } = await createPlanners();
    await sendLike(first, second);
    const event = waitForEvent(await server.connectSocket(first), 'match:new');

    await sendLike(second, first);

    expect(await event).toMatchObject({ partner: { id: second.id } });
  });

  it('sends like:new to the recipient', async () => {
    const { first, second } = await createPlanners();
    const event = waitForEvent(await server.connectSocket(second), 'like:new');

    await sendLike(first, second);

    expect(await event).toEqual({ profileId: first.id });
  });

  it('returns 404 without a context', async () => {
    expect((await sendLike(await createTestProfile(server), await createTestProfile(server))).status).toBe(404);
  });

  it("returns 404 for the caller's own id", async () => {
    const { first } = await createPlanners();

    expect((await sendLike(first, first)).status).toBe(404);
  });

  it('refuses a dating like from a friends-only member', async () => {
    const { first, second } = await createPlanners({ intent: 'friends' });

    expect((await sendLike(first, second, { intent: 'dating' })).body.code).toBe('like_intent_not_allowed');
  });

  it('refuses a pass on a match', async () => {
    const { members } = await createTestMatch(server);

    expect((await sendPass(...members)).body.code).toBe('already_matched');
  });

  it('lets a pass become a like', async () => {
    const { first, second } = await createPlanners({ visible: false });
    await sendLike(first, second);
    await sendPass(second, first);

    expect((await sendLike(second, first)).body.match.partner.id).toBe(first.id);
  });
});

describe('GET /interested', () => {
  it('lists a like with its intent, its place and the intents to answer with', async () => {
    const { first, second, place } = await createPlanners({ intent: 'dating' });
    await sendLike(first, second, { intent: 'dating' });

    expect(await listItems(second, '/interested')).toMatchObject([
      { profile: { id: first.id }, intent: 'dating', place: { id: place.id }, allowedLikeIntents: ['dating'] },
    ]);
  });

  describe.each([{ intent: 'friends' }, { datingGenders: ['man'] }])(
    'a dating like to a recipient with %j',
    (recipientFields) => {
      it.each(['/interested', '/notifications'])('is accepted and not listed in %s', async (path) => {
        const { first, second } = await createPlanners({ gender: 'woman' }, recipientFields);

        await sendLike(first, second, { intent: 'dating' }).expect(200);

        expect(await listItems(second, path)).toEqual([]);
      });

      it('sends no like:new', async () => {
        const { first, second } = await createPlanners({ gender: 'woman' }, recipientFields);
        const listPayloads = await recordSocketEvents(server, second);

        await sendLike(first, second, { intent: 'dating' }).expect(200);

        expect(await listPayloads('like:new')).toEqual([]);
      });
    },
  );

  it('silently omits a first like to a hidden member of a shared event', async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event, { visible: false });

    expect((await sendLike(event.host, attendee)).status).toBe(200);

    expect(await listItems(attendee, '/interested')).toEqual([]);
  });

  it("omits a minor's like once its recipient has turned 18", async () => {
    const { first, second } = await createPlanners({ age: 17 }, { birthDate: '2009-01-14', intent: 'friends' });
    await sendLike(first, second).expect(200);

    server.clock.advanceBy({ days: 1 });

    expect(await listItems(second, '/interested')).toEqual([]);
  });

  it.each([
    ['a pass', sendPass],
    ['a like back', sendLike],
    ['a block', (viewer, liker) => createTestBlock(server, viewer, liker)],
  ])('omits a like after %s', async (_, answerLike) => {
    const { first, second } = await createPlanners();
    await sendLike(first, second);

    await answerLike(second, first);

    expect(await listItems(second, '/interested')).toEqual([]);
  });

  it('pages through likes with equal times without repeating one', async () => {
    const member = await createTestProfile(server);
    await repeatConcurrently(22, async () => createTestLike(server, await createTestProfile(server), member));

    const { items, nextCursor } = (await server.request(member).get('/interested')).body;
    const remainingItems = await listItems(member, `/interested?cursor=${nextCursor}`);

    expect(remainingItems).toHaveLength(2);
    expect(new Set([...items, ...remainingItems].map(({ profile }) => profile.id)).size).toBe(22);
  });
});
