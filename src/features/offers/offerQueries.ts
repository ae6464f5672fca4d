import { listNearbyOffers, listPlaceOffers, type Coordinates, type PlaceCategory } from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';

export function useNearbyOffers(origin: Coordinates, category: PlaceCategory | undefined) {
  return usePagedQuery({
    queryKey: ['listNearbyOffers', { ...origin, category }],
    fetchPage: (cursor) => listNearbyOffers({ query: { ...origin, category, cursor } }),
    meta: { isPersisted: category === undefined },
  });
}

export function usePlaceOffers(placeId: string) {
  return usePagedQuery({
    queryKey: ['listPlaceOffers', placeId],
    fetchPage: (cursor) => listPlaceOffers({ path: { id: placeId }, query: { cursor } }),
  });
}
