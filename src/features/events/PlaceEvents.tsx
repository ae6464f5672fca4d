import { Column } from '@/components/layout';
import { LoadFailureNotice } from '@/components/LoadFailureNotice';
import { SectionHeader } from '@/components/SectionHeader';
import { ShowMoreButton } from '@/components/ShowMoreButton';
import { EventRow } from './components/EventRow';
import { formatAvailability } from './eventLabels';
import { usePlaceEvents } from './eventQueries';

/** Renders nothing for a place without an upcoming event. */
export function PlaceEvents({ placeId }: { placeId: string }) {
  const events = usePlaceEvents(placeId);
  if (!events.data) return <LoadFailureNotice query={events} title="Couldn't load events" />;
  if (events.data.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeader title="Events here" />
      {events.data.map((event) => (
        <EventRow key={event.id} event={event} note={formatAvailability(event)} />
      ))}
      <ShowMoreButton query={events} label="More events" />
    </Column>
  );
}
