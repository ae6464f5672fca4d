import type { Coordinates } from '../../lib/geo.ts';
import type { Profile } from './profile.model.ts';

/** The signed-in member, as loaded with the session. */
export type Viewer = Pick<Profile, 'id' | 'birthDate' | 'intent' | 'billPref' | 'homeLat' | 'homeLng'>;

/** The point that distances are measured from: the request's position, otherwise the viewer's home. */
export function getViewerOrigin(viewer: Viewer, { lat, lng }: Partial<Coordinates>): Coordinates {
  return lat === undefined || lng === undefined ? { lat: viewer.homeLat, lng: viewer.homeLng } : { lat, lng };
}
