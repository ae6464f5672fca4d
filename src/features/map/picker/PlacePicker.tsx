import { ScrollView, StyleSheet } from 'react-native';
import type { PlaceSummary } from '@/api/generated';
import { ActionBar } from '@/components/ActionBar';
import { ChipScroller } from '@/components/Chip';
import { Column } from '@/components/layout';
import { LoadFailureNotice } from '@/components/LoadFailureNotice';
import { ScrollBody } from '@/components/ScrollBody';
import { SCREEN_GUTTER, sizes, spacing } from '@/design/tokens';
import { useServices } from '@/platform/services';
import { CategoryChips } from '../components/CategoryChips';
import { ClusterPlaceList } from '../components/ClusterPlaceList';
import { PlaceAttribution } from '../components/PlaceAttribution';
import { AREA_FAILURE_TITLE } from '../mapLabels';
import { pickPlaceSummary } from '../mapQueries';
import { SearchInput } from '../search/SearchInput';
import { SearchResults } from '../search/SearchResults';
import { SelectedPlaceBar } from './SelectedPlaceBar';
import { usePlacePicker } from './usePlacePicker';

/** Clears the category chips. */
const MAP_PADDING = { top: sizes.touchTarget + spacing.xs, bottom: 0 };

interface PlacePickerProps {
  initialPlace: PlaceSummary | null;
  onChoose: (place: PlaceSummary) => void;
}

export function PlacePicker({ initialPlace, onChoose }: PlacePickerProps) {
  const { MapView } = useServices();
  const { mapProps, selectedPlace, selectedArea, ...picker } = usePlacePicker(initialPlace);
  const searchText = picker.text.trim();
  const isSearching = searchText !== '';

  return (
    <>
      <Column style={styles.search}>
        <SearchInput text={picker.text} onChange={picker.setText} />
      </Column>
      {isSearching && (
        <ScrollBody>
          <SearchResults
            text={searchText}
            origin={picker.center}
            emptyAction={{ label: 'Choose on the map', icon: 'map', onPress: () => picker.setText('') }}
            onPlacePress={(place) => onChoose(pickPlaceSummary(place))}
            onCityPress={picker.showCity}
          />
        </ScrollBody>
      )}
      {!isSearching && (
        <>
          <Column isFlexible>
            <MapView {...mapProps} padding={MAP_PADDING} />
            <Column gap="xs" style={styles.filters}>
              <ChipScroller>
                <CategoryChips value={picker.category} onChange={picker.setCategory} />
              </ChipScroller>
              <LoadFailureNotice query={picker.contentQuery} title={AREA_FAILURE_TITLE} />
            </Column>
          </Column>
          {selectedPlace ? (
            <SelectedPlaceBar key={selectedPlace.id} place={selectedPlace} onChoose={onChoose} />
          ) : (
            <ActionBar note={selectedArea ? undefined : 'Tap a pin on the map, or search by name.'}>
              {selectedArea && (
                <ScrollView style={styles.clusterList}>
                  <ClusterPlaceList area={selectedArea} onPlacePress={picker.selectPlace} />
                </ScrollView>
              )}
              <PlaceAttribution />
            </ActionBar>
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.md },
  filters: { paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.xs, pointerEvents: 'box-none' },
  clusterList: { maxHeight: 200 },
});
