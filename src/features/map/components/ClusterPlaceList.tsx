import type { MapPlace } from '@/api/generated';
import { Column } from '@/components/layout';
import { QueryView } from '@/components/QueryView';
import { ShowMoreButton } from '@/components/ShowMoreButton';
import { SkeletonRows } from '@/components/Skeleton';
import { useAreaPlaces, type AreaQuery } from '../mapQueries';
import { MapPlaceRow } from './MapPlaceRow';

/** The places of a cluster that zooming in cannot separate. Its parent scrolls. */
export function ClusterPlaceList({ area, onPlacePress }: { area: AreaQuery; onPlacePress: (place: MapPlace) => void }) {
  const query = useAreaPlaces(area);
  return (
    <QueryView query={query} skeleton={<SkeletonRows count={2} />} isCompact>
      {(places) => (
        <Column gap="md">
          {places.map((place) => (
            <MapPlaceRow key={place.id} place={place} onPress={onPlacePress} />
          ))}
          <ShowMoreButton query={query} label="Show more" />
        </Column>
      )}
    </QueryView>
  );
}
