import { useEffect } from 'react';
import type { Coordinates } from '@/api/generated';
import { createPersistedStore } from '@/platform/persistedStore';
import { useServices, type LocationService } from '@/platform/services';
import { roundCoordinates } from './mapGeometry';

/** About 100 m, which is enough for distances in steps of 0.5 km. */
const ORIGIN_DECIMAL_COUNT = 3;
const ORIGIN_LIFETIME_MS = 5 * 60 * 1000;

/** Persisted, so that a start without a connection finds the queries that were cached under this origin. */
const useOriginStore = createPersistedStore<{ origin: Partial<Coordinates>; checkedAt: number }>({
  storageKey: 'distanceOrigin',
  scope: 'member',
  initialState: { origin: {}, checkedAt: 0 },
});

export function setDistanceOrigin(position: Coordinates): void {
  useOriginStore.setState({ origin: roundCoordinates(position, ORIGIN_DECIMAL_COUNT) });
}

async function refreshOrigin(location: LocationService): Promise<void> {
  if (Date.now() - useOriginStore.getState().checkedAt < ORIGIN_LIFETIME_MS) return;
  useOriginStore.setState({ checkedAt: Date.now() });
  if ((await location.getPermission()) !== 'granted') {
    useOriginStore.setState({ origin: {} });
    return;
  }
  const { position } = await location.requestPosition('approximate');
  if (position) setDistanceOrigin(position);
}

/**
 * The `lat` and `lng` query parameters that distances are measured from. It never prompts: without permission it is
 * empty, and the server measures from the member's home.
 */
export function useDistanceOrigin(): Partial<Coordinates> {
  const { location } = useServices();
  useEffect(() => void refreshOrigin(location), [location]);
  return useOriginStore((state) => state.origin);
}
