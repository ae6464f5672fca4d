import type { PlaceCategory, SingleIntent } from '@/api/generated';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { countDaysUntil } from '@/lib/dates';
import { createPersistedStore } from '@/platform/persistedStore';
import { useMapTimeZone } from './mapSnapshot';

export interface MapFilters {
  date?: string;
  intent?: SingleIntent;
  category?: PlaceCategory;
}

/** Persisted like the last markers, so that after a restart the chips describe them. */
const useFilterStore = createPersistedStore<MapFilters>({
  storageKey: 'mapFilters',
  scope: 'member',
  initialState: {},
});

export function updateMapFilters(changes: MapFilters): void {
  useFilterStore.setState(changes);
}

/** A member with one intent sees only people who share it. */
export function useHasIntentFilter(): boolean {
  return useOwnProfile().intent === 'both';
}

/** The chosen filters that still apply. */
export function useMapFilters(): MapFilters {
  const { date, intent, category } = useFilterStore();
  const timeZone = useMapTimeZone();
  const hasIntentFilter = useHasIntentFilter();
  return {
    date: date && countDaysUntil(date, timeZone) >= 0 ? date : undefined,
    intent: hasIntentFilter ? intent : undefined,
    category,
  };
}
