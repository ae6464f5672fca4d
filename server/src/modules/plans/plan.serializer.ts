import { parseLocalDateTime } from '../../lib/dates.ts';
import type { PlaceSummary } from '../places/place.schemas.ts';
import { serializePlaceSummary } from '../places/place.serializer.ts';
import type { PlacePlan } from './placePlan.model.ts';
import type { OwnPlan } from './plan.schemas.ts';

/** PostgreSQL returns a time with seconds. */
function trimSeconds(time: string): string {
  return time.slice(0, 'HH:mm'.length);
}

export function serializeOwnPlan(plan: PlacePlan, place: PlaceSummary): OwnPlan {
  return {
    id: plan.id,
    place: serializePlaceSummary(place),
    date: plan.date,
    windowStart: trimSeconds(plan.windowStart),
    windowEnd: trimSeconds(plan.windowEnd),
    dayPeriod: plan.dayPeriod,
    activityType: plan.activityType,
    startsAt: parseLocalDateTime(plan.date, plan.windowStart, place.timeZone).toISOString(),
    expiresAt: plan.expiresAt.toISOString(),
  };
}
