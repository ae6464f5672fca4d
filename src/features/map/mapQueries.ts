import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { getData } from '@/api/client';
import {
  getMapContent,
  listAreaPlaces,
  listEventMarkers,
  listPartners,
  searchLocations,
  type Coordinates,
  type GetMapContentData,
  type ListPartnersData,
  type PlaceSummary,
} from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';

/** Each viewport and each search text is a query of its own, so unused ones are dropped early. */
const TRANSIENT_GC_TIME_MS = 60_000;

/** A `bbox` with the filters that apply to it. */
export type AreaQuery = GetMapContentData['query'];

/** `query` is undefined until the map reports its viewport. */
export function useMapContent(query: AreaQuery | undefined) {
  return useQuery({
    queryKey: ['getMapContent', query],
    queryFn: query ? () => getData(getMapContent({ query })) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: TRANSIENT_GC_TIME_MS,
  });
}

export function useEventMarkerList(query: AreaQuery | undefined) {
  return useQuery({
    queryKey: ['listEventMarkers', query],
    queryFn: query ? () => getData(listEventMarkers({ query })) : skipToken,
    gcTime: TRANSIENT_GC_TIME_MS,
  });
}

export function useAreaPlaces(query: AreaQuery) {
  return usePagedQuery({
    queryKey: ['listAreaPlaces', query],
    fetchPage: (cursor) => listAreaPlaces({ query: { ...query, cursor } }),
  });
}

export function usePartners(query: ListPartnersData['query']) {
  return usePagedQuery({
    queryKey: ['listPartners', query],
    fetchPage: (cursor) => listPartners({ query: { ...query, cursor } }),
  });
}

export function useLocationSearch(text: string, origin: Coordinates) {
  const query = { q: text, ...origin };
  return useQuery({
    queryKey: ['searchLocations', query],
    queryFn: () => getData(searchLocations({ query })),
    placeholderData: keepPreviousData,
    gcTime: TRANSIENT_GC_TIME_MS,
  });
}

export function pickPlaceSummary({ id, name, category, address, lat, lng, timeZone }: PlaceSummary): PlaceSummary {
  return { id, name, category, address, lat, lng, timeZone };
}
