import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { joinEvent } from '../../src/modules/events/attendance.service.ts';
import { cancelOwnEvent } from '../../src/modules/events/cancellation.service.ts';
import { finishEvents } from '../../src/modules/events/event.service.ts';
import { inviteMatches } from '../../src/modules/events/invitation.service.ts';
import { publishEvent } from '../../src/modules/events/publishing.service.ts';
import { joinWaitlist } from '../../src/modules/events/waitlist.service.ts';
import { completeMeetup } from './checkins.ts';
import type { DemoContext } from './demoContext.ts';
import { EVENT_DEFINITIONS, type EventDefinition } from './eventDefinitions.ts';
import { sendMessages } from './messages.ts';
import { mapRecordSequentially } from './records.ts';
import { getPastContext, getRelativeTime } from './timeline.ts';

const EVENT_DURATION_HOURS = 2;
const PUBLICATION_LEAD_DAYS = 8;

async function createEvent(demo: DemoContext, definition: EventDefinition, index: number) {
  const { context, members, places } = demo;
  const { title, description, capacity, start, attendees, messages = [] } = definition;
  const id = randomUUID();
  const host = members[definition.host];
  const startsAt = getRelativeTime(context, ...start);
  const publicationContext = getPastContext(context, { days: PUBLICATION_LEAD_DAYS - start[0], hours: index });

  await publishEvent(
    publicationContext,
    { accountId: host.accountId, viewer: host },
    {
      id,
      title,
      description,
      capacity,
      placeId: places[definition.place].id,
      startsAt: startsAt.toISOString(),
      endsAt: addHours(startsAt, EVENT_DURATION_HOURS).toISOString(),
      intent: host.intent,
      bill: host.billPref,
    },
  );
  for (const key of attendees) await joinEvent(publicationContext, members[key], id);
  await sendMessages(demo, id, index, messages);
  return { id };
}

export async function createEvents(demo: DemoContext) {
  const { context, members } = demo;
  const events = await mapRecordSequentially(EVENT_DEFINITIONS, (key, index) =>
    createEvent(demo, EVENT_DEFINITIONS[key], index),
  );
  await completeMeetup(demo, { eventId: events.past.id }, ['clara', 'sofia', 'lucia']);
  await cancelOwnEvent(getPastContext(context, { days: 4 }), members.arjun.id, events.cancelled.id);
  await joinWaitlist(getPastContext(context, { hours: 12 }), members.sofia, events.waitlisted.id);
  await inviteMatches(getPastContext(context, { hours: 4 }), members.noor.id, events.invited.id, [members.sofia.id]);
  await finishEvents(context);
  return events;
}
