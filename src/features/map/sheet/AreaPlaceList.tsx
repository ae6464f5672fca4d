import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import type { PlaceCard } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonRows } from '@/components/Skeleton';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { MapPlaceRow } from '../components/MapPlaceRow';
import { useOpenPlace } from '../hooks/useOpenPlace';
import { useAreaPlaces, type AreaQuery } from '../mapQueries';
import { useEmptyAreaPrompt } from './areaPrompts';
import { BusyPlaceCard } from './BusyPlaceCard';

/** The map as a list, clustered places included: the busiest, then all of them from the centre outwards. */
export function AreaPlaceList({ area, busiestPlaces }: { area: AreaQuery; busiestPlaces: PlaceCard[] }) {
  const query = useAreaPlaces(area);
  const openPlace = useOpenPlace();
  const emptyAreaPrompt = useEmptyAreaPrompt();
  const SheetScrollView = useBottomSheetScrollableCreator();

  const header = (
    <Column gap="lg" style={styles.header}>
      <Column gap="sm">
        {busiestPlaces.map((place) => (
          <BusyPlaceCard key={place.id} place={place} />
        ))}
      </Column>
      <SectionHeader title="Places in this area" />
    </Column>
  );

  return (
    <PagedList
      query={query}
      header={busiestPlaces.length > 0 ? header : undefined}
      gap="md"
      keyExtractor={({ id }) => id}
      renderItem={(place) => <MapPlaceRow place={place} onPress={openPlace} />}
      renderScrollComponent={SheetScrollView}
      skeleton={<SkeletonRows />}
      emptyState={<EmptyState isCompact {...emptyAreaPrompt} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.md },
});
