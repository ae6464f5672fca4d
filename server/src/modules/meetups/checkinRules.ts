import type { ApiError } from '../../http/errors.ts';
import { getDistanceMeters, getRoundedDistanceKm, type Coordinates } from '../../lib/geo.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import { getCheckinWindow } from './checkinWindow.ts';
import { meetupErrors } from './meetup.errors.ts';
import type { Meetup } from './meetup.model.ts';
import type { CheckinPosition } from './meetup.schemas.ts';

/** The reason why nobody can check in at `now`, if there is one. */
export function findCheckinClosedError(
  { status, startsAt }: Pick<Meetup, 'status' | 'startsAt'>,
  now: Date,
): ApiError | undefined {
  const { opensAt, closesAt } = getCheckinWindow(startsAt);
  const details = { opensAt: opensAt.toISOString(), closesAt: closesAt.toISOString() };
  if (status === 'cancelled') return meetupErrors.create('meetup_cancelled', 'meetup is cancelled');
  if (now < opensAt) return meetupErrors.create('checkin_too_early', `check-in opens at ${details.opensAt}`, details);
  if (now > closesAt) return meetupErrors.create('checkin_too_late', `check-in closed at ${details.closesAt}`, details);
  return undefined;
}

export function assertPositionAtPlace(position: CheckinPosition, place: Coordinates): void {
  const radiusMeters = LIMITS.checkinRadiusMeters;
  const accuracyMeters = position.accuracyMeters ?? 0;
  if (accuracyMeters > radiusMeters) {
    const message = `accuracyMeters (${accuracyMeters}) exceeds radiusMeters (${radiusMeters})`;
    throw meetupErrors.create('checkin_inaccurate', message, { accuracyMeters, radiusMeters });
  }
  if (getDistanceMeters(position, place) > radiusMeters) {
    const details = { distanceKm: getRoundedDistanceKm(position, place), radiusMeters };
    throw meetupErrors.create('checkin_too_far', `position is more than ${radiusMeters} m from the place`, details);
  }
}
