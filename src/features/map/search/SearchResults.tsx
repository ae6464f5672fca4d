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
/** Keeps the first places above the keyboard. */
const MAX_CITY_COUNT_BEFORE_PLACES = 2;

function ResultSections({ result, onPlacePress, onCityPress }: SearchHandlers & { result: GeocodeResult }) {
  const { places } = result;
  const cities = places.length > 0 ? result.cities.slice(0, MAX_CITY_COUNT_BEFORE_PLACES) : result.cities;
  return (
    <>
      {cities.length > 0 && (
        <Column gap="md">
          <SectionHeader title="Cities" />
          {cities.map((city) => (
            <CityResultRow key={city.id} city={city} onPress={onCityPress} />
          ))}
        </Column>
      )}
      {places.length > 0 && (
        <Column gap="md">
          <SectionHeader title="Places" />
          {places.map((place) => (
            <PlaceResultRow key={place.id} place={place} onPress={onPlacePress} />
          ))}
          <PlaceAttribution />
        </Column>
      )}
    </>
  );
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
          <ResultSections result={result} {...handlers} />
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
