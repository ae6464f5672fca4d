import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestBlock } from '../../../test/factories/blocks.ts';
import { createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestLike, createTestMatch } from '../../../test/factories/matches.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const server = setUpTestServer();

const getCard = (viewer: TestMember, member: { id: string }) => server.request(viewer).get(`/profiles/${member.id}`);

async function createViewerAndPlanner(viewerFields = {}, memberFields = {}) {
  const viewer = await createTestProfile(server, viewerFields);
  const member = await createTestProfile(server, memberFields);
  const place = await createTestPlace(server);
  await createTestPlan(server, { member, place });
  return { viewer, member, place };
}

describe('GET /profiles/:id', () => {
  it('returns only public fields', async () => {
    const { viewer, member } = await createViewerAndPlanner();

    const { body } = await getCard(viewer, member);

    expect(Object.keys(body).sort().join(' ')).toBe(
      'age allowedActions allowedLikeIntents billPref bio commonInterests firstName gender id intent interests match ' +
        'ownLike photo photos receivedLikeIntent sharedPlans',
    );
  });

  it('lists the interests in common', async () => {
    const { viewer, member } = await createViewerAndPlanner(
      { interests: ['art', 'gym'] },
      { interests: ['gym', 'yoga'] },
    );

    expect((await getCard(viewer, member)).body.commonInterests).toEqual(['gym']);
  });

  it('gives a plan at a shared place with its day period and no window', async () => {
    const { viewer, member, place } = await createViewerAndPlanner();
    await createTestPlan(server, { member });
    await createTestPlan(server, { member: viewer, place, windowStart: '18:00', windowEnd: '19:00' });

    expect((await getCard(viewer, member)).body.sharedPlans).toEqual([
      { place: expect.objectContaining({ id: place.id }), date: '2027-01-14', dayPeriod: 'morning', isSameDay: true },
    ]);
  });

  it.each([
    ['both', 'both', ['friends', 'dating']],
    ['both', 'dating', ['dating']],
    ['friends', 'both', ['friends']],
  ])('offers intents %s and %s the like intents %j', async (viewerIntent, memberIntent, expected) => {
    const { viewer, member } = await createViewerAndPlanner({ intent: viewerIntent }, { intent: memberIntent });

    expect((await getCard(viewer, member)).body.allowedLikeIntents).toEqual(expected);
  });

  it("offers dating although the member's private preferences exclude the viewer", async () => {
    const { viewer, member } = await createViewerAndPlanner({ gender: 'man' }, { datingGenders: ['woman'] });

    expect((await getCard(viewer, member)).body.allowedLikeIntents).toEqual(['friends', 'dating']);
  });

  it.each([
    ['hidden', { visible: false }],
    ['a minor', { age: 17 }],
    ['deleted', { deletedAt: new Date(0) }],
    ['suspended', { suspendedAt: new Date(0), suspensionReason: 'Spam' }],
  ])('answers as for a missing profile when the member is %s', async (_, memberFields) => {
    const { viewer, member } = await createViewerAndPlanner({}, memberFields);

    const { status, body } = await getCard(viewer, member);

    expect({ status, body }).toEqual({ status: 404, body: (await getCard(viewer, { id: randomUUID() })).body });
  });

  it('returns 404 when the member has blocked the viewer', async () => {
    const { viewer, member } = await createViewerAndPlanner();
    await createTestBlock(server, member, viewer);

    expect((await getCard(viewer, member)).status).toBe(404);
  });

  it("returns 404 once the member's only plan has expired", async () => {
    const { viewer, member } = await createViewerAndPlanner();
    server.clock.advanceBy({ days: 2 });

    expect((await getCard(viewer, member)).status).toBe(404);
  });

  it("shows a hidden liker to the like's recipient, without their plans", async () => {
    const { viewer, member, place } = await createViewerAndPlanner({}, { visible: false });
    await createTestPlan(server, { member: viewer, place });
    await createTestLike(server, member, viewer);

    expect((await getCard(viewer, member)).body).toMatchObject({ receivedLikeIntent: 'friends', sharedPlans: [] });
  });

  it("keeps a match across an 18th birthday, without the minor's plans", async () => {
    const { viewer, member, place } = await createViewerAndPlanner({ age: 18 }, { age: 17 });
    await createTestPlan(server, { member: viewer, place });
    const { id } = await createTestMatch(server, { members: [viewer, member] });

    expect((await getCard(viewer, member)).body).toMatchObject({ match: { id }, sharedPlans: [] });
  });

  it("previews the caller's own card without actions", async () => {
    const member = await createTestProfile(server);

    expect((await getCard(member, member)).body).toMatchObject({ id: member.id, allowedActions: [] });
  });
});

describe('an event as the context of a card', () => {
  it('shows a hidden attendee to another participant', async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event, { visible: false });

    expect((await getCard(event.host, attendee)).status).toBe(200);
  });

  it('shows the host to a visitor', async () => {
    const event = await createTestEvent(server, { host: await createTestProfile(server, { visible: false }) });

    expect((await getCard(await createTestProfile(server), event.host)).status).toBe(200);
  });

  it.each([
    [true, 200],
    [false, 404],
  ])('answers a visitor about an attendee whose visible is %s with %i', async (visible, expectedStatus) => {
    const attendee = await createTestAttendee(server, await createTestEvent(server), { visible });

    expect((await getCard(await createTestProfile(server), attendee)).status).toBe(expectedStatus);
  });

  it('shows nobody to a visitor after the event', async () => {
    const event = await createTestEvent(server);
    server.clock.setTime(event.endsAt);

    expect((await getCard(await createTestProfile(server), event.host)).status).toBe(404);
  });
});
