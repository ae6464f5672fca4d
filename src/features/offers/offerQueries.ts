import { listNearbyOffers, listPlaceOffers, type PlaceCategory } from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';
import { useNearbyOrigin } from '@/features/map/useNearbyOrigin';

export function useNearbyOffers(category: PlaceCategory | undefined) {
  const { origin, areaKey } = useNearbyOrigin();
  return usePagedQuery({
    queryKey: ['listNearbyOffers', areaKey, category],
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
