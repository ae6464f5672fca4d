import type { StaticScreenProps } from '@react-navigation/native';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { pickPlaceSummary } from '@/features/map/mapQueries';
import { usePlace } from '@/features/places/placeQueries';
import { CoinPill } from '@/features/wallet/CoinPill';
import { useEvent } from './eventQueries';
import { CreationForm } from './form/CreationForm';
import { EventFormSkeleton } from './form/EventForm';

type CreateEventParams = {
  /** "Host here": the place to start with. */
  placeId?: string;
  /** "Host again": the event to copy. */
  sourceEventId?: string;
};

function PlaceCreationForm({ placeId }: { placeId: string }) {
  return (
    <QueryView query={usePlace(placeId)} skeleton={<EventFormSkeleton />}>
      {(place) => <CreationForm place={pickPlaceSummary(place)} />}
    </QueryView>
  );
}

function RepeatCreationForm({ sourceEventId }: { sourceEventId: string }) {
  return (
    <QueryView query={useEvent(sourceEventId)} skeleton={<EventFormSkeleton />}>
      {(event) => <CreationForm sourceEvent={event} />}
    </QueryView>
  );
}

function renderForm({ placeId, sourceEventId }: CreateEventParams = {}) {
  if (sourceEventId) return <RepeatCreationForm sourceEventId={sourceEventId} />;
  return placeId ? <PlaceCreationForm placeId={placeId} /> : <CreationForm />;
}

export function CreateEventScreen({ route }: StaticScreenProps<CreateEventParams | undefined>) {
  return (
    <Screen>
      <ScreenHeader title="New event" backIcon="close">
        <CoinPill />
      </ScreenHeader>
      {renderForm(route.params)}
    </Screen>
  );
}
