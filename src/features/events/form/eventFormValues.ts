import { addMinutes } from 'date-fns/addMinutes';
import { daysInWeek } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type {
  Bill,
  EventChanges,
  EventCreation,
  EventDetail,
  Intent,
  OwnProfile,
  Photo,
  PlaceSummary,
} from '@/api/generated';
import { addDaysToDate, countDaysUntil, getDeviceTimeZone, getToday } from '@/lib/dates';
import { getLocalDateTime, parseLocalDateTime } from '@/lib/timeZones';

/** `date`, `startTime` and `endTime` are in the place's time zone. */
export interface EventFormValues {
  cover: Photo | null;
  title: string;
  description: string;
  place: PlaceSummary | null;
  date: string;
  startTime: string;
  endTime: string;
  capacity: number;
  intent: Intent;
  bill: Bill;
}

export type EventSchedule = Pick<EventFormValues, 'place' | 'date' | 'startTime' | 'endTime'>;
type TimeRange = Pick<EventFormValues, 'startTime' | 'endTime'>;
type EventFields = Omit<EventCreation, 'id'>;

export function buildDefaultValues({ intent }: OwnProfile): EventFormValues {
  return {
    cover: null,
    title: '',
    description: '',
    place: null,
    date: addDaysToDate(getToday(), 1),
    startTime: '18:00',
    endTime: '20:00',
    capacity: 6,
    intent: intent === 'dating' ? 'dating' : 'friends',
    bill: 'split',
  };
}

export function convertEventToValues(event: EventDetail): EventFormValues {
  const { cover, title, description, place, capacity, intent, bill } = event;
  const { date, time: startTime } = getLocalDateTime(event.startsAt, place.timeZone);
  const { time: endTime } = getLocalDateTime(event.endsAt, place.timeZone);
  return { cover, title, description, place, date, startTime, endTime, capacity, intent, bill };
}

/** The same event on the same weekday, in the first week that is still ahead. */
export function buildRepeatValues(event: EventDetail): EventFormValues {
  const values = convertEventToValues(event);
  const elapsedDayCount = -countDaysUntil(values.date, event.place.timeZone);
  const weekCount = Math.max(0, Math.floor(elapsedDayCount / daysInWeek) + 1);
  return { ...values, date: addDaysToDate(values.date, weekCount * daysInWeek) };
}

export function getEndDate({ date, startTime, endTime }: Omit<EventSchedule, 'place'>): string {
  return endTime <= startTime ? addDaysToDate(date, 1) : date;
}

/** The end time that keeps the duration of `range` when it starts at `newStartTime`. */
export function shiftEndTime(range: TimeRange, newStartTime: string): string {
  const parseTime = (time: string) => parseLocalDateTime({ date: '2000-01-01', time }, 'UTC');
  const offsetMinutes = differenceInMinutes(parseTime(newStartTime), parseTime(range.startTime));
  return getLocalDateTime(addMinutes(parseTime(range.endTime), offsetMinutes), 'UTC').time;
}

export function getEventInterval(schedule: EventSchedule): { startsAt: Date; endsAt: Date } {
  const { place, date, startTime, endTime } = schedule;
  const timeZone = place?.timeZone ?? getDeviceTimeZone();
  return {
    startsAt: parseLocalDateTime({ date, time: startTime }, timeZone),
    endsAt: parseLocalDateTime({ date: getEndDate(schedule), time: endTime }, timeZone),
  };
}

export function convertValuesToFields(values: EventFormValues): EventFields {
  const { cover, title, description, place, capacity, intent, bill } = values;
  if (!place) throw new Error('values.place is null');
  const { startsAt, endsAt } = getEventInterval(values);
  return {
    title,
    description,
    capacity,
    intent,
    bill,
    placeId: place.id,
    coverKey: cover?.key ?? null,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
  };
}

/** The fields in which `values` differ from `event`. */
export function getEventChanges(event: EventDetail, values: EventFormValues): EventChanges {
  const currentFields = convertValuesToFields(convertEventToValues(event));
  const entries = Object.entries(convertValuesToFields(values));
  return Object.fromEntries(entries.filter(([name, value]) => value !== currentFields[name as keyof EventFields]));
}
