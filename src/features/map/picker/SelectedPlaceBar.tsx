import { getErrorMessage } from '@/api/errorMessages';
import type { MapPlace, PlaceSummary } from '@/api/generated';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/form/FieldError';
import { CategoryTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { CATEGORY_STYLES } from '@/design/categories';
import { usePlace } from '@/features/places/placeQueries';
import { joinDetails } from '@/lib/text';
import { pickPlaceSummary } from '../mapQueries';

export function SelectedPlaceBar({ place, onChoose }: { place: MapPlace; onChoose: (place: PlaceSummary) => void }) {
  // A marker lacks the address and the time zone.
  const { data: detail, error, isLoading, isPaused, refetch } = usePlace(place.id);
  const isWaitingForNetwork = !detail && isPaused;
  return (
    <ActionBar note={isWaitingForNetwork ? "You can choose it when you're back online." : undefined}>
      <ListRow
        leading={<CategoryTile category={place.category} />}
        title={place.name}
        subtitle={joinDetails(CATEGORY_STYLES[place.category].label, detail?.address)}
      />
      {error ? (
        <>
          <FieldError message={getErrorMessage(error)} />
          <Button label="Retry" icon="refresh" variant="secondary" onPress={() => void refetch()} />
        </>
      ) : (
        <Button
          label="Choose this place"
          isLoading={isLoading}
          isDisabled={isWaitingForNetwork}
          onPress={() => detail && onChoose(pickPlaceSummary(detail))}
        />
      )}
    </ActionBar>
  );
}
