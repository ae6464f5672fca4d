import type { City, PlaceSearchResult } from '@/api/generated';
import { createPersistedStore } from '@/platform/persistedStore';

const MAX_RECENT_COUNT = 6;

type SearchResult = City | PlaceSearchResult;

const useRecentSearchStore = createPersistedStore<{ results: SearchResult[] }>({
  storageKey: 'recentSearches',
  scope: 'member',
  initialState: { results: [] },
});

/** The results that the member chose, latest first. */
export function useRecentSearches(): SearchResult[] {
  return useRecentSearchStore().results;
}

export function addRecentSearch(result: SearchResult): void {
  useRecentSearchStore.setState(({ results }) => ({
    results: [result, ...results.filter(({ id }) => id !== result.id)].slice(0, MAX_RECENT_COUNT),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ results: [] });
}
