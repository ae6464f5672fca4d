import { suspendProfile } from '../../src/modules/account/suspension.service.ts';
import { Block } from '../../src/modules/blocks/block.model.ts';
import { createBlock } from '../../src/modules/blocks/block.service.ts';
import { buildSignedQuery } from '../../src/modules/media/urlSignature.ts';
import type { PlaceSummary } from '../../src/modules/places/place.schemas.ts';
import { createTestMessage } from '../factories/chat.ts';
import { buildEventCreation, createTestAttendee, createTestEvent } from '../factories/events.ts';
import { createTestLike, createTestMatch } from '../factories/matches.ts';
import { createTestPhoto } from '../factories/media.ts';
import { createTestMeetup, createTestProposal } from '../factories/meetups.ts';
import { createTestPlace } from '../factories/places.ts';
import { createTestPlan } from '../factories/plans.ts';
import { buildProfileCreation, createTestAccount, createTestProfile, type TestMember } from '../factories/profiles.ts';
import type { TemporaryServer } from '../temporaryServer.ts';

/** Values that occur nowhere else in the fixture, so that a leak can be found by searching for them. */
const OWNER_FIELDS = { birthDate: '1993-04-27', homeLat: 60.2137, homeLng: 24.8719 };
const OWNER_PLAN_WINDOW = { windowStart: '09:37', windowEnd: '11:43' };

export type MemberFixture = Awaited<ReturnType<typeof createMemberFixture>>;

/** An unlocked match with a message, a meetup in two hours and a pending proposal, all from `owner`. */
async function createRelation(server: TemporaryServer, place: PlaceSummary, owner: TestMember, member: TestMember) {
  const match = await createTestMatch(server, { members: [owner, member], place, isUnlocked: true });
  return {
    matchId: match.id,
    messageId: (await createTestMessage(server, { threadId: match.id, sender: owner })).id,
    meetupId: (await createTestMeetup(server, { match })).id,
    proposalId: (await createTestProposal(server, { match, startsAt: server.clock.getTimeAfter({ days: 2 }) })).id,
  };
}

async function createMembers(server: TemporaryServer, place: PlaceSummary) {
  const owner = await createTestProfile(server, { ...OWNER_FIELDS, firstName: 'Orvokki', balance: 100 });
  const event = await createTestEvent(server, { host: owner, placeId: place.id });
  const others = {
    match: await createTestAttendee(server, event, { balance: 100 }),
    blocked: await createTestAttendee(server, event, { balance: 100 }),
    suspended: await createTestAttendee(server, event),
    unrelated: await createTestProfile(server),
  };
  for (const member of Object.values(others)) await createTestPlan(server, { member, place });
  await createTestLike(server, owner, others.unrelated, { place });
  return { members: { owner, ...others }, eventId: event.id };
}

/** What `owner` shares only with members who are not callers. */
async function createOwnerResources(server: TemporaryServer, place: PlaceSummary, owner: TestMember) {
  const fullEvent = await createTestEvent(server, { host: owner, placeId: place.id, capacity: 2 });
  const attendee = await createTestAttendee(server, fullEvent);
  const [silentMember, blockedMember] = [await createTestProfile(server), await createTestProfile(server)];
  await createBlock(server.context, owner.id, { targetType: 'profile', targetId: blockedMember.id });
  return {
    fullEventId: fullEvent.id,
    lockedMatchId: (await createTestMatch(server, { members: [owner, attendee], place })).id,
    emptyMatchId: (await createTestMatch(server, { members: [owner, silentMember], place, isUnlocked: true })).id,
    blockId: (await Block.findOne({ where: { blockedId: blockedMember.id }, rejectOnEmpty: true })).entryId,
    planId: (await createTestPlan(server, { member: owner, place, ...OWNER_PLAN_WINDOW })).id,
    photoKey: await createTestPhoto(server, owner),
  };
}

/** Ends with the clock at the start of the meetups. */
export async function createMemberFixture(server: TemporaryServer) {
  const place = await createTestPlace(server);
  const { members, eventId } = await createMembers(server, place);
  const { owner, match, blocked, suspended } = members;
  const ids = {
    ...(await createOwnerResources(server, place, owner)),
    ...(await createRelation(server, place, owner, match)),
    placeId: place.id,
    eventId,
  };
  const endedRelation = await createRelation(server, place, owner, blocked);
  await createRelation(server, place, owner, suspended);
  await createBlock(server.context, owner.id, { targetType: 'profile', targetId: blocked.id });
  await suspendProfile(server.context, suspended.id, 'Spam');
  suspended.token = (await createTestAccount(server, suspended.email)).token;
  const newcomer = await createTestAccount(server);
  server.clock.advanceBy({ hours: 2 });

  return {
    members,
    newcomer,
    ids,
    /** What `blocked` targets in place of `ids`: what they shared with `owner` before the block. */
    blockedIds: { ...ids, ...endedRelation, lockedMatchId: endedRelation.matchId, emptyMatchId: endedRelation.matchId },
    position: { lat: place.lat, lng: place.lng },
    ownerPrivateValues: Object.values({ ...OWNER_FIELDS, ...OWNER_PLAN_WINDOW }).map(String),
    photoQuery: Object.fromEntries(new URLSearchParams(buildSignedQuery(server.context, ids.photoKey))),
    profileCreation: await buildProfileCreation(server, newcomer),
    eventCreation: await buildEventCreation(server, { placeId: place.id }),
  };
}
