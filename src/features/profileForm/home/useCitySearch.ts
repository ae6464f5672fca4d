import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { getData } from '@/api/client';
import { searchLocations } from '@/api/generated';

const SEARCH_DEBOUNCE_MS = 250;

export function useCitySearch(searchText: string) {
  const [debouncedText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const query = { q: debouncedText, kind: 'cities' } as const;
  return useQuery({
    queryKey: ['searchLocations', query],
    queryFn: () => getData(searchLocations({ query })),
    enabled: debouncedText !== '',
    placeholderData: keepPreviousData,
  });
}
