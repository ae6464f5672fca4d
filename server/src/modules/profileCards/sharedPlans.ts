import { z } from 'zod';
import { dateSchema } from '../../lib/schemas.ts';
import { placeSummarySchema } from '../places/place.schemas.ts';
import { buildPlaceSummaryJson } from '../places/place.serializer.ts';
import { buildActivePlansSubquery } from '../plans/goingSource.ts';
import { dayPeriodSchema } from '../plans/plan.schemas.ts';
import { buildDiscoveryCondition } from '../profiles/visibility.ts';

export const sharedPlanSchema = z
  .object({ place: placeSummarySchema, date: dateSchema, dayPeriod: dayPeriodSchema, isSameDay: z.boolean() })
  .meta({ id: 'SharedPlan', description: "The other member's plan at a place where the viewer has a plan too." });
export type SharedPlan = z.output<typeof sharedPlanSchema>;

/**
 * SQL for the `SharedPlan` array of the `profiles` rows at `viewer` and `member`, same-day plans first. It is empty
 * unless the viewer could find these plans on a Going list, also in a match. The statement must bind `$now`.
 */
export function buildSharedPlansJson(viewer: string, member: string): string {
  return `array_to_json(ARRAY(
    SELECT json_build_object(
      'place', ${buildPlaceSummaryJson('place')}, 'date', plan.date, 'dayPeriod', plan.day_period,
      'isSameDay', bool_or(own_plan.date = plan.date)
    )
    FROM ${buildActivePlansSubquery(`${member}.id`)} plan
    JOIN ${buildActivePlansSubquery(`${viewer}.id`)} own_plan ON own_plan.place_id = plan.place_id
    JOIN places place ON place.id = plan.place_id AND place.status = 'published'
    WHERE ${buildDiscoveryCondition(viewer, member)}
    GROUP BY place.id, plan.date, plan.day_period
    ORDER BY bool_or(own_plan.date = plan.date) DESC, plan.date, place.name
  ))`;
}
