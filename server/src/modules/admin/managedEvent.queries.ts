import type { Context } from '../../context.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { Event } from '../events/event.model.ts';
import { buildAttendanceCount } from '../events/event.queries.ts';
import { ACTIVE_CONDITION } from '../events/eventList.queries.ts';
import type { NameMatcher } from '../geocode/nameMatcher.ts';
import { buildPlaceSummarySubquery } from '../places/placeSummarySubquery.ts';
import type { ManagedEvent, ManagedEventQuery } from './managedEvent.schemas.ts';
import { buildMemberSubquery, type MemberRow } from './member.queries.ts';

export interface ManagedEventRow
  extends
    Pick<ManagedEvent, 'id' | 'title' | 'description' | 'place' | 'intent' | 'capacity' | 'attendeeCount'>,
    Pick<Event, 'coverKey' | 'startsAt' | 'endsAt' | 'status'> {
  host: MemberRow;
}

const MANAGED_EVENT_QUERY = `
  SELECT event.id, event.title, event.description, event.cover_key AS "coverKey", event.starts_at AS "startsAt",
    event.ends_at AS "endsAt", event.intent, event.status, event.capacity,
    ${buildAttendanceCount('joined')} AS "attendeeCount",
    ${buildPlaceSummarySubquery('event.place_id')} AS place, ${buildMemberSubquery('event.host_id')} AS host
  FROM events event`;

export async function selectManagedEvent({ database }: Context, eventId: string) {
  const [row] = await database.selectRows<ManagedEventRow>(`${MANAGED_EVENT_QUERY} WHERE id = $eventId`, { eventId });
  return row;
}

export function selectActiveEvents(
  { database, clock }: Context,
  { hostId, placeId, cursor }: ManagedEventQuery,
  matcher?: NameMatcher,
) {
  return database.selectRows<ManagedEventRow>(
    `${MANAGED_EVENT_QUERY}
     WHERE ${ACTIVE_CONDITION}
       ${hostId ? 'AND event.host_id = $hostId' : ''}
       ${placeId ? 'AND event.place_id = $placeId' : ''}
       ${matcher ? `AND ${matcher.exactIndexCondition} AND ${matcher.exactCondition}` : ''}
       AND ${buildTimeKeysetClauses('event.starts_at', 'event.id', 'ASC')}`,
    { hostId, placeId, now: clock.now(), ...matcher?.bindings, ...getTimeKeysetBindings(cursor) },
  );
}
