import type { MeetupDetail } from '@/api/generated';
import { PlaceMap } from '@/features/places/PlaceMap';
import { usePrecisePosition } from '../usePrecisePosition';

/** The meeting point, the check-in radius and, while check-in is open, the member's own position. */
export function MeetupMap({ meetup: { place, checkinRadiusMeters, allowedActions } }: { meetup: MeetupDetail }) {
  const ownPosition = usePrecisePosition(allowedActions.includes('check_in'));
  // A host can move an event, and a map reads its camera only on mount.
  return <PlaceMap key={place.id} place={place} radiusMeters={checkinRadiusMeters} ownPosition={ownPosition} />;
}
