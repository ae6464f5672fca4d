import { sub, type Duration } from 'date-fns';
import type { Context } from '../../src/context.ts';
import { getLocalDate, parseLocalDateTime } from '../../src/lib/dates.ts';
import { addCalendarDays } from '../../src/modules/plans/planFields.ts';

const TIME_ZONE = 'Europe/Helsinki';

/** Services called with the result act as they would have at `time`. */
export function getContextAt(context: Context, time: Date): Context {
  return { ...context, clock: { now: () => time } };
}

export function getPastContext(context: Context, elapsed: Duration): Context {
  return getContextAt(context, sub(context.clock.now(), elapsed));
}

/** The date in Helsinki, `dayOffset` days from today. */
export function getRelativeDate({ clock }: Context, dayOffset: number): string {
  return addCalendarDays(getLocalDate(clock.now(), TIME_ZONE), dayOffset);
}

export function getRelativeTime(context: Context, dayOffset: number, localTime: string): Date {
  return parseLocalDateTime(getRelativeDate(context, dayOffset), localTime, TIME_ZONE);
}
