import type { Coordinates } from '@/api/generated';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { createPersistedStore } from '@/platform/persistedStore';
import { roundCoordinates } from './mapGeometry';

/** About a kilometre, so that a small pan does not reload the lists that follow the map. */
const CENTER_DECIMAL_COUNT = 2;

export interface ExploredArea {
  center: Coordinates;
  cityName: string | null;
}

const useExploredAreaStore = createPersistedStore<{ area: ExploredArea | null }>({
  storageKey: 'exploredArea',
  scope: 'member',
  initialState: { area: null },
});

export function setExploredArea({ center, cityName }: ExploredArea): void {
  useExploredAreaStore.setState({ area: { center: roundCoordinates(center, CENTER_DECIMAL_COUNT), cityName } });
}

/** The area last shown on the map, otherwise the member's home. */
export function useExploredArea(): ExploredArea {
  const { home, homeCity } = useOwnProfile();
  return useExploredAreaStore().area ?? { center: home, cityName: homeCity?.name ?? null };
}
