import { getErrorMessage } from '@/api/errorMessages';
import type { MapPlace, PlaceSummary } from '@/api/generated';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/form/FieldError';
import { CategoryTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { CATEGORY_STYLES } from '@/design/categories';
import { joinDetails } from '@/lib/text';
import { usePlaceSummary } from '../mapQueries';

export function SelectedPlaceBar({ place, onChoose }: { place: MapPlace; onChoose: (place: PlaceSummary) => void }) {
  const { data: summary, error, isLoading, isPaused, refetch } = usePlaceSummary(place.id);
  const isWaitingForNetwork = !summary && isPaused;
  return (
    <ActionBar note={isWaitingForNetwork ? "You can choose it when you're back online." : undefined}>
      <ListRow
        leading={<CategoryTile category={place.category} />}
        title={place.name}
        subtitle={joinDetails(CATEGORY_STYLES[place.category].label, summary?.address)}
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
          onPress={() => summary && onChoose(summary)}
        />
      )}
    </ActionBar>
  );
}
