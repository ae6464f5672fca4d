import { daysInWeek } from 'date-fns/constants';
import type { EventMarker, MapContent, MapPlace } from '@/api/generated';
import { CATEGORY_STYLES } from '@/design/categories';
import { countDaysUntil, formatDate, formatDay, formatLocalTime, getDeviceTimeZone, getToday } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { getLocalDateTime, type Instant } from '@/lib/timeZones';
import type { MapFilters } from './mapFilters';

export const SEARCH_LABEL = 'Search places or cities';
export const AREA_FAILURE_TITLE = "Couldn't load this area";

export function formatGoingCount(goingCount: number): string {
  return `${goingCount} going`;
}

/** At most four characters, to fit a cluster marker. */
export function formatCompactCount(count: number): string {
  if (count < 1000) return String(count);
  return count < 1_000_000 ? `${Math.floor(count / 1000)}k` : `${Math.floor(count / 1_000_000)}M`;
}

/** "Café Aalto, Café, 5 going", for screen readers. */
export function describePlace({ name, category, goingCount }: MapPlace): string {
  const description = `${name}, ${CATEGORY_STYLES[category].label}`;
  return goingCount > 0 ? `${description}, ${formatGoingCount(goingCount)}` : description;
}

/** "Today 19:00", "Sun 19:00" within the coming week, otherwise "23 Jan". */
export function formatEventStart({ startsAt, timeZone }: EventMarker): string {
  const { date, time } = getLocalDateTime(startsAt, timeZone);
  const dayCount = countDaysUntil(date, timeZone);
  if (dayCount >= daysInWeek) return formatDate(date, 'd MMM');
  return `${dayCount === 0 ? 'Today' : formatDate(date, 'EEE')} ${formatLocalTime(time)}`;
}

export function formatDateFilter(date: string | undefined, timeZone: string | undefined): string {
  return date ? formatDay(date, timeZone) : 'Any day';
}

export function hasPlaces({ places, clusters }: MapContent): boolean {
  return places.length + clusters.length > 0;
}

export function formatAreaTitle(content: MapContent | undefined): string {
  if (!content || content.isBeyondCity) return 'Explore the map';
  if (!hasPlaces(content)) return 'No places here yet';
  const { goingCount, isGoingCountPartial } = content;
  if (goingCount === 0) return 'No one to meet yet';
  return `${isGoingCountPartial ? `${goingCount}+ people` : formatCount(goingCount, 'person', 'people')} going nearby`;
}

/** "Tomorrow in Helsinki". A category replaces the day, because its chip can be scrolled out of view. */
export function formatAreaSubtitle(content: MapContent | undefined, { date, category }: MapFilters): string {
  const subject = category
    ? CATEGORY_STYLES[category].pluralLabel
    : formatDateFilter(date, content?.timeZone ?? undefined);
  return content?.cityName ? `${subject} in ${content.cityName}` : subject;
}

export function formatSnapshotAge(loadedAt: Instant): string {
  const { date, time } = getLocalDateTime(loadedAt, getDeviceTimeZone());
  return `Showing pins from ${date === getToday() ? formatLocalTime(time) : formatDate(date, 'd MMM')}.`;
}
