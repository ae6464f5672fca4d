import { useDebounce } from 'use-debounce';
import type { Coordinates, GeocodeResult } from '@/api/generated';
import type { ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { QueryView } from '@/components/QueryView';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonRows } from '@/components/Skeleton';
import { PlaceAttribution } from '../components/PlaceAttribution';
import { useLocationSearch } from '../mapQueries';
import { CityResultRow, PlaceResultRow, type SearchHandlers } from './SearchRows';

const SEARCH_DEBOUNCE_MS = 250;
const NEARBY_DISTANCE_KM = 50;

/** Nearby places come first, unless `text` is the whole name of a city. */
function isCitySearch({ places, cities }: GeocodeResult, text: string): boolean {
  const hasNearbyPlace = places.some(({ distanceKm }) => distanceKm !== null && distanceKm <= NEARBY_DISTANCE_KM);
  return !hasNearbyPlace || cities.some(({ name }) => name.toLowerCase() === text.toLowerCase());
}

function ResultSections({
  result,
  text,
  onPlacePress,
  onCityPress,
}: SearchHandlers & { result: GeocodeResult; text: string }) {
  const { places, cities } = result;
  const citySection = cities.length > 0 && (
    <Column key="cities" gap="md">
      <SectionHeader title="Cities" />
      {cities.map((city) => (
        <CityResultRow key={city.id} city={city} onPress={onCityPress} />
      ))}
    </Column>
  );
  const placeSection = places.length > 0 && (
    <Column key="places" gap="md">
      <SectionHeader title="Places" />
      {places.map((place) => (
        <PlaceResultRow key={place.id} place={place} onPress={onPlacePress} />
      ))}
      <PlaceAttribution />
    </Column>
  );
  return isCitySearch(result, text) ? [citySection, placeSection] : [placeSection, citySection];
}

interface SearchResultsProps extends SearchHandlers {
  /** Trimmed and not empty. */
  text: string;
  /** Results near it come first. */
  origin: Coordinates;
  emptyAction: ButtonProps;
}

export function SearchResults({ text, origin, emptyAction, ...handlers }: SearchResultsProps) {
  const [debouncedText] = useDebounce(text, SEARCH_DEBOUNCE_MS);
  const { data, error, refetch, isPlaceholderData, isPaused } = useLocationSearch(debouncedText, origin);
  // Offline, the previous text's results would stay for good.
  const query = { data: isPlaceholderData && isPaused ? undefined : data, error, refetch };

  return (
    <QueryView query={query} skeleton={<SkeletonRows />} isCompact>
      {(result) =>
        result.places.length + result.cities.length > 0 ? (
          <ResultSections result={result} text={debouncedText} {...handlers} />
        ) : (
          <EmptyState
            isCompact
            icon="search"
            title="Nothing by that name"
            message="Check the spelling, or search for the city first."
            action={emptyAction}
          />
        )
      }
    </QueryView>
  );
}
