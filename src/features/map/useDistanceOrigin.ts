import { useEffect } from 'react';
import type { Coordinates } from '@/api/generated';
import { useIsAppActive } from '@/api/useIsAppActive';
import { createPersistedStore } from '@/platform/persistedStore';
import { useServices, type LocationService } from '@/platform/services';
import { roundCoordinates } from './mapGeometry';

/** About 100 m, which is enough for distances in steps of 0.5 km. */
const ORIGIN_DECIMAL_COUNT = 3;
const POSITION_LIFETIME_MS = 5 * 60 * 1000;

interface OriginState {
  origin: Partial<Coordinates>;
  /** Unrounded, so it is never sent or stored. Absent when the last check failed. */
  position?: Coordinates;
  /** Epoch milliseconds. */
  checkedAt: number;
}

const INITIAL_STATE: OriginState = { origin: {}, checkedAt: 0 };

/** Persisted, so that a start without a connection finds the queries that were cached under this origin. */
const useOriginStore = createPersistedStore({
  storageKey: 'distanceOrigin',
  scope: 'member',
  initialState: INITIAL_STATE,
  selectStoredState: ({ origin }) => ({ origin }),
});

export function savePosition({ lat, lng }: Coordinates): void {
  const position = { lat, lng };
  useOriginStore.setState({ position, origin: roundCoordinates(position, ORIGIN_DECIMAL_COUNT) });
}

export function useLastPosition(): Coordinates | undefined {
  return useOriginStore((state) => state.position);
}

async function refreshPosition(location: LocationService): Promise<void> {
  if (Date.now() - useOriginStore.getState().checkedAt < POSITION_LIFETIME_MS) return;
  useOriginStore.setState({ checkedAt: Date.now() });
  const { position, failure } = await location.getPosition('approximate');
  if (position) savePosition(position);
  else if (failure === 'permission_denied') useOriginStore.setState(INITIAL_STATE, true);
  else useOriginStore.setState({ position: undefined });
}

/**
 * The `lat` and `lng` query parameters that distances are measured from. It never prompts: without permission it is
 * empty, and the server measures from the member's home.
 */
export function useDistanceOrigin(): Partial<Coordinates> {
  const { location } = useServices();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (isAppActive) void refreshPosition(location);
  }, [location, isAppActive]);
  return useOriginStore((state) => state.origin);
}
