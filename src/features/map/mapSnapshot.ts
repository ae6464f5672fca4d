import type { MapContent } from '@/api/generated';
import type { MapCamera } from '@/platform/mapView';
import { createPersistedStore } from '@/platform/persistedStore';
import { useExploredArea } from './exploredArea';
import { NEIGHBORHOOD_ZOOM } from './mapGeometry';

interface MapSnapshot {
  content: MapContent;
  camera: MapCamera;
  /** Epoch milliseconds. */
  loadedAt: number;
}

/** One snapshot, rather than persisted queries, of which there is one for each viewport. */
const useSnapshotStore = createPersistedStore<{ snapshot?: MapSnapshot }>({
  storageKey: 'mapSnapshot',
  scope: 'member',
  initialState: {},
});

export function saveMapSnapshot(snapshot: MapSnapshot): void {
  useSnapshotStore.setState({ snapshot });
}

/** What the Map tab last loaded. It shows while loading, after a failure and offline, also after a restart. */
export function useMapSnapshot(): MapSnapshot | undefined {
  return useSnapshotStore().snapshot;
}

export function useLastMapCamera(): MapCamera {
  const { center } = useExploredArea();
  return useMapSnapshot()?.camera ?? { center, zoom: NEIGHBORHOOD_ZOOM };
}

/** The zone of the city on the map, where "today" can differ from the phone's. */
export function useMapTimeZone(): string | undefined {
  return useSnapshotStore((state) => state.snapshot?.content.timeZone ?? undefined);
}
