import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { joinEvent } from '../../src/modules/events/attendance.service.ts';
import type { EventCreation } from '../../src/modules/events/event.schemas.ts';
import { getEventRow } from '../../src/modules/events/event.service.ts';
import { inviteMatches } from '../../src/modules/events/invitation.service.ts';
import { publishEvent } from '../../src/modules/events/publishing.service.ts';
import { joinWaitlist } from '../../src/modules/events/waitlist.service.ts';
import type { PlaceSummary } from '../../src/modules/places/place.schemas.ts';
import { repeatConcurrently } from '../requests.ts';
import type { FactoryTarget } from './factoryTarget.ts';
import { createTestMatch } from './matches.ts';
import { createTestPlace } from './places.ts';
import { createTestProfile, type ProfileOverrides, type TestMember } from './profiles.ts';

export interface TestEvent extends EventCreation {
  host: TestMember;
  place: PlaceSummary;
  meetupId: string;
}

/** The body of `POST /events` for two hours at a café, 24 hours from now. */
export async function buildEventCreation(
  server: FactoryTarget,
  overrides: Partial<EventCreation> = {},
): Promise<EventCreation> {
  const startsAt = overrides.startsAt ?? addHours(server.context.clock.now(), 24).toISOString();
  return {
    id: randomUUID(),
    title: 'Board games and buns',
    description: 'Bring a game if you have one.',
    placeId: overrides.placeId ?? (await createTestPlace(server)).id,
    startsAt,
    endsAt: addHours(startsAt, 2).toISOString(),
    capacity: 6,
    intent: 'friends',
    bill: 'split',
    ...overrides,
  };
}

/** Publishes an event as `host`, who pays for it. */
export async function createTestEvent(
  server: FactoryTarget,
  { host: givenHost, ...overrides }: Partial<EventCreation> & { host?: TestMember } = {},
): Promise<TestEvent> {
  const host = givenHost ?? (await createTestProfile(server));
  const creation = await buildEventCreation(server, overrides);
  await publishEvent(server.context, { accountId: host.accountId, viewer: host }, creation);
  const { place, meetupId } = await getEventRow(server.context, host.id, creation.id);
  return { ...creation, host, place, meetupId };
}

/** `count` events at different places, soonest first, each an hour after the previous one. */
export function createHourlyTestEvents(server: FactoryTarget, count: number): Promise<TestEvent[]> {
  const now = server.context.clock.now();
  return repeatConcurrently(count, (index) =>
    createTestEvent(server, { startsAt: addHours(now, 2 + index).toISOString() }),
  );
}

/** A new member who has paid to join `event`. */
export async function createTestAttendee(server: FactoryTarget, event: TestEvent, overrides?: ProfileOverrides) {
  const member = await createTestProfile(server, overrides);
  await joinEvent(server.context, member, event.id);
  return member;
}

/** A new member on the waitlist of `event`, which must be full. */
export async function createTestWaitlistedMember(
  server: FactoryTarget,
  event: TestEvent,
  overrides?: ProfileOverrides,
) {
  const member = await createTestProfile(server, overrides);
  await joinWaitlist(server.context, member, event.id);
  return member;
}

/** A new match of the host who is invited to `event`. */
export async function createTestInvitee(server: FactoryTarget, event: TestEvent, overrides?: ProfileOverrides) {
  const member = await createTestProfile(server, overrides);
  await createTestMatch(server, { members: [event.host, member] });
  await inviteMatches(server.context, event.host.id, event.id, [member.id]);
  return member;
}
