import { minutesInHour } from 'date-fns/constants';
import { object, string } from 'yup';
import type { ActivityType, DayPeriod, PlaceDetail, PlanUpdate, Rules } from '@/api/generated';
import { listDates } from '@/lib/dateRanges';
import { addDaysToDate } from '@/lib/dates';
import { parseLocalDateTime, type LocalDateTime } from '@/lib/timeZones';
import { PLAN_ERROR_MESSAGES } from './planErrorMessages';
import { ACTIVITY_TYPES } from './planLabels';
import { getDurationMinutes, isOvernight, PRESET_WINDOWS } from './planWindow';

export type PlanValues = Required<PlanUpdate>;

const EVENING_ACTIVITY_TYPES: ActivityType[] = ['food', 'concerts'];

function isUpcoming(localDateTime: LocalDateTime, timeZone: string): boolean {
  return parseLocalDateTime(localDateTime, timeZone).getTime() > Date.now();
}

/** The first preset window from `preferredDate` on that has not started, on a day without a plan at `place`. */
export function buildDefaultValues(place: PlaceDetail, preferredDate = place.today): PlanValues {
  const { defaultActivityType: activityType, today, lastPlanDate, ownPlans, timeZone } = place;
  const dayPeriods: DayPeriod[] = EVENING_ACTIVITY_TYPES.includes(activityType)
    ? ['evening']
    : ['morning', 'afternoon', 'evening'];
  const buildValues = (date: string, dayPeriod: DayPeriod) => ({ date, ...PRESET_WINDOWS[dayPeriod], activityType });

  const firstAvailable = listDates(today, lastPlanDate)
    .filter((date) => date >= preferredDate && !ownPlans.some((plan) => plan.date === date))
    .flatMap((date) => dayPeriods.map((dayPeriod) => buildValues(date, dayPeriod)))
    .find(({ date, windowStart }) => isUpcoming({ date, time: windowStart }, timeZone));
  return firstAvailable ?? buildValues(lastPlanDate, 'evening');
}

function getWindowError(values: PlanValues, timeZone: string, { planMaxHours }: Rules['limits']): string | undefined {
  const durationMinutes = getDurationMinutes(values);
  if (durationMinutes === 0) return 'Choose an end time after the start.';
  if (durationMinutes > planMaxHours * minutesInHour) return `A plan can last up to ${planMaxHours} hours.`;
  const endDate = addDaysToDate(values.date, isOvernight(values) ? 1 : 0);
  return isUpcoming({ date: endDate, time: values.windowEnd }, timeZone) ? undefined : PLAN_ERROR_MESSAGES.plan_in_past;
}

/** Every fault of the window is reported on `windowEnd`. */
export function createPlanSchema(timeZone: string, limits: Rules['limits']) {
  return object({
    date: string().required(),
    windowStart: string().required(),
    windowEnd: string()
      .required()
      .test('window', (_windowEnd, context) => {
        const message = getWindowError(context.parent as PlanValues, timeZone, limits);
        return message === undefined || context.createError({ message });
      }),
    activityType: string().oneOf(ACTIVITY_TYPES).required(),
  });
}
