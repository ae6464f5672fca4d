import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { DayPeriod, OwnPlan, Rules } from '@/api/generated';

/** Two `HH:mm` times. An end before the start is on the next day. */
export type PlanWindow = Pick<OwnPlan, 'windowStart' | 'windowEnd'>;

export const PRESET_WINDOWS: Record<DayPeriod, PlanWindow> = {
  morning: { windowStart: '10:00', windowEnd: '12:00' },
  afternoon: { windowStart: '14:00', windowEnd: '16:00' },
  evening: { windowStart: '18:00', windowEnd: '20:00' },
};

function getMinuteOfDay(time: string): number {
  return parseInt(time) * minutesInHour + parseInt(time.slice(3));
}

function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function isOvernight({ windowStart, windowEnd }: PlanWindow): boolean {
  return windowEnd < windowStart;
}

export function getDurationMinutes({ windowStart, windowEnd }: PlanWindow): number {
  return (getMinuteOfDay(windowEnd) - getMinuteOfDay(windowStart) + minutesInDay) % minutesInDay;
}

/** A window of the same duration that begins at `windowStart`. */
export function moveWindow(planWindow: PlanWindow, windowStart: string): PlanWindow {
  const endMinute = (getMinuteOfDay(windowStart) + getDurationMinutes(planWindow)) % minutesInDay;
  return { windowStart, windowEnd: formatMinuteOfDay(endMinute) };
}

export function getDayPeriod(windowStart: string, limits: Rules['limits']): DayPeriod {
  const hour = parseInt(windowStart);
  if (hour >= limits.eveningStartHour) return 'evening';
  return hour >= limits.afternoonStartHour ? 'afternoon' : 'morning';
}
