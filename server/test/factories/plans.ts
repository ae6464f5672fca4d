import { getLocalDate } from '../../src/lib/dates.ts';
import type { PlaceSummary } from '../../src/modules/places/place.schemas.ts';
import { PlacePlan } from '../../src/modules/plans/placePlan.model.ts';
import type { PlanUpdate } from '../../src/modules/plans/plan.schemas.ts';
import { addCalendarDays, buildPlanFields } from '../../src/modules/plans/planFields.ts';
import type { FactoryTarget } from './factoryTarget.ts';
import { createTestPlace } from './places.ts';
import { createTestProfile } from './profiles.ts';

interface PlanOptions extends Partial<PlanUpdate> {
  member?: { id: string };
  place?: Pick<PlaceSummary, 'id' | 'category' | 'timeZone'>;
}

/** Tomorrow from 10:00 to 12:00 in the place's time zone, unless `options` say otherwise. No limit is checked. */
export async function createTestPlan(server: FactoryTarget, options: PlanOptions = {}): Promise<PlacePlan> {
  const now = server.context.clock.now();
  const member = options.member ?? (await createTestProfile(server));
  const place = options.place ?? (await createTestPlace(server));
  const tomorrow = addCalendarDays(getLocalDate(now, place.timeZone), 1);
  const { date = tomorrow, windowStart = '10:00', windowEnd = '12:00', activityType } = options;
  const fields = buildPlanFields(place, { date, windowStart, windowEnd, activityType });
  return PlacePlan.create({ ...fields, profileId: member.id, createdAt: now });
}
