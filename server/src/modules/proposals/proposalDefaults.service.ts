import { addMinutes, max, roundToNearestMinutes } from 'date-fns';
import type { Context } from '../../context.ts';
import { getLocalDate, parseLocalDateTime } from '../../lib/dates.ts';
import { getActiveMatchRow } from '../matches/match.service.ts';
import type { DayPeriod } from '../plans/plan.schemas.ts';
import { addCalendarDays } from '../plans/planFields.ts';
import type { SharedPlan } from '../profileCards/sharedPlans.ts';
import type { Viewer } from '../profiles/viewer.ts';
import { getDefaultBill } from './bill.ts';
import type { ProposalDefaults } from './proposal.schemas.ts';
import { getStartTimeRange } from './proposalRules.ts';

/** Fixed per day period, so that a suggestion reveals nothing of the other member's exact window. */
const SUGGESTED_TIMES: Record<DayPeriod, string> = { morning: '10:00', afternoon: '14:00', evening: '18:00' };

/** Keeps the suggestion valid while the member looks at the form. */
const FORM_MARGIN_MINUTES = 15;

/** A valid start on the plan's day, if one remains. */
function findStartOnPlanDay({ place, date, dayPeriod }: SharedPlan, now: Date): Date | undefined {
  const { earliest, latest } = getStartTimeRange(now);
  const firstSlot = roundToNearestMinutes(addMinutes(earliest, FORM_MARGIN_MINUTES), {
    nearestTo: 30,
    roundingMethod: 'ceil',
  });
  const startsAt = max([firstSlot, parseLocalDateTime(date, SUGGESTED_TIMES[dayPeriod], place.timeZone)]);
  return startsAt <= latest && getLocalDate(startsAt, place.timeZone) === date ? startsAt : undefined;
}

/** The first shared plan that can still be proposed, otherwise tomorrow evening at a place that the two share. */
export async function getProposalDefaults(
  context: Context,
  viewer: Viewer,
  matchId: string,
): Promise<ProposalDefaults> {
  const now = context.clock.now();
  const match = await getActiveMatchRow(context, viewer.id, matchId);
  const bill = getDefaultBill(viewer.billPref, match.partner.billPref);
  for (const plan of match.sharedPlans) {
    const startsAt = findStartOnPlanDay(plan, now);
    if (startsAt) return { place: plan.place, startsAt: startsAt.toISOString(), bill };
  }

  const place = match.isPlacePublished ? match.place : match.sharedPlans[0]?.place;
  if (!place) return { place: null, startsAt: null, bill };
  const tomorrow = addCalendarDays(getLocalDate(now, place.timeZone), 1);
  return { place, startsAt: parseLocalDateTime(tomorrow, SUGGESTED_TIMES.evening, place.timeZone).toISOString(), bill };
}
