import type { GoingDay, GoingMember, OwnPlan, PlaceDetail } from '@/api/generated';
import { buildPlaceSummary } from './place';
import { buildProfileSummary } from './profile';

export const TODAY = '2027-01-13';
export const TOMORROW = '2027-01-14';

export function buildOwnPlan(overrides: Partial<OwnPlan> = {}): OwnPlan {
  return {
    id: 'plan-1',
    place: buildPlaceSummary(),
    date: TOMORROW,
    windowStart: '10:00',
    windowEnd: '12:00',
    dayPeriod: 'morning',
    activityType: 'coffee',
    startsAt: `${TOMORROW}T08:00:00.000Z`,
    expiresAt: `${TOMORROW}T10:00:00.000Z`,
    ...overrides,
  };
}

export function buildPlaceDetail(overrides: Partial<PlaceDetail> = {}): PlaceDetail {
  return {
    ...buildPlaceSummary(),
    goingCount: 0,
    goingDays: [],
    cityName: 'Helsinki',
    distanceKm: 0.5,
    ownPlans: [],
    defaultActivityType: 'coffee',
    today: TODAY,
    lastPlanDate: '2027-04-13',
    canCreatePlan: true,
    ...overrides,
  };
}

/** Everyone goes in the morning. */
export function buildGoingDay(date: string, goingCount: number): GoingDay {
  return { date, goingCount, countByDayPeriod: { morning: goingCount, afternoon: 0, evening: 0 } };
}

export function buildGoingMember(overrides: Partial<GoingMember> = {}): GoingMember {
  return {
    profile: buildProfileSummary(),
    date: TOMORROW,
    dayPeriod: 'morning',
    activityType: 'coffee',
    overlap: 'none',
    sharedInterests: [],
    relation: 'none',
    ...overrides,
  };
}
