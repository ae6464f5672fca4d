import type { Context } from '../../context.ts';
import { createThread } from '../chat/thread.service.ts';
import { debitCoins } from '../coins/coin.service.ts';
import { createMeetup } from '../meetups/meetup.service.ts';
import { getPublishedPlace } from '../places/place.service.ts';
import { assertIntentAllowed, getAge } from '../profiles/age.ts';
import { lockActiveProfile } from '../profiles/profile.service.ts';
import { replaceCover, type HostCaller } from './cover.service.ts';
import { eventErrors } from './event.errors.ts';
import { Event } from './event.model.ts';
import { isEventIdTaken } from './event.queries.ts';
import type { EventCreation } from './event.schemas.ts';
import { EventAttendee } from './eventAttendee.model.ts';
import { emitEventUpdate } from './eventNotification.service.ts';
import { assertAgeGroupsUnchanged, assertDurationInRange, assertStartInRange } from './eventValidation.ts';

async function insertEvent(context: Context, caller: HostCaller, creation: EventCreation): Promise<Event> {
  const { viewer } = caller;
  const now = context.clock.now();
  const startsAt = new Date(creation.startsAt);
  const endsAt = new Date(creation.endsAt);
  assertStartInRange(startsAt, now);
  assertDurationInRange(startsAt, endsAt);
  assertIntentAllowed(creation.intent, getAge(viewer.birthDate, now));
  assertAgeGroupsUnchanged([viewer], endsAt, now);
  await getPublishedPlace(creation.placeId);
  if (await isEventIdTaken(context, creation.id)) {
    throw eventErrors.create('event_id_conflict', `id (${creation.id}) is already in use`);
  }

  await replaceCover(caller, creation.id, null, creation.coverKey ?? null);
  return Event.create({ ...creation, startsAt, endsAt, hostId: viewer.id, status: 'published', createdAt: now });
}

/** Creates the event with its meetup and group chat, and charges the host. A retry with the same id does nothing. */
export function publishEvent(context: Context, caller: HostCaller, creation: EventCreation): Promise<void> {
  const hostId = caller.viewer.id;
  const eventId = creation.id;
  return context.database.runInTransaction(async () => {
    await lockActiveProfile(hostId);
    await context.database.acquireAdvisoryLock(`event:${eventId}`);
    if (await Event.count({ where: { id: eventId, hostId } })) return;

    const { placeId, startsAt, bill, createdAt } = await insertEvent(context, caller, creation);
    await debitCoins(context, { profileId: hostId, reason: 'create_event', refId: eventId, eventId });
    await EventAttendee.create({ eventId, profileId: hostId, status: 'joined', joinedAt: createdAt });
    await createMeetup(context, { eventId, placeId, organizerId: hostId, startsAt, bill });
    await createThread(context, { id: eventId, kind: 'event', memberIds: [hostId] });
    await emitEventUpdate(context, eventId);
  });
}
