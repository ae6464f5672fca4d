import type { Context } from '../../context.ts';
import type { AttendanceStatus } from './eventAttendee.model.ts';
import { buildEventAccessCondition } from './eventVisibility.ts';

/**
 * The members in `statuses` to tell about a change. The invited and waitlisted must still find the event; attendees
 * always qualify, so that they learn of a cancellation that follows the host's suspension.
 */
export async function selectSubscriberIds(
  { database, clock }: Context,
  eventId: string,
  statuses: AttendanceStatus[],
): Promise<string[]> {
  const rows = await database.selectRows<{ id: string }>(
    `SELECT member.id
     FROM events event
     JOIN profiles host ON host.id = event.host_id
     JOIN event_attendees attendee ON attendee.event_id = event.id AND attendee.status = ANY ($statuses)
     JOIN profiles member ON member.id = attendee.profile_id
     WHERE event.id = $eventId AND (attendee.status = 'joined' OR ${buildEventAccessCondition('member')})`,
    { eventId, statuses, now: clock.now() },
  );
  return rows.map(({ id }) => id);
}

/** The events that one of the two hosts and in which the other has an attendance row. */
export async function selectEventIdsBetween(
  { database }: Context,
  firstId: string,
  secondId: string,
): Promise<string[]> {
  const rows = await database.selectRows<{ id: string }>(
    `SELECT event.id FROM events event JOIN event_attendees attendee ON attendee.event_id = event.id
     WHERE (event.host_id, attendee.profile_id) IN (($firstId, $secondId), ($secondId, $firstId))`,
    { firstId, secondId },
  );
  return rows.map(({ id }) => id);
}
