import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { getManagedPlace, setPlaceStatus, updatePlace, type ManagedPlace } from '../../api/generated';
import { ActionDialog } from '../../components/ActionDialog.tsx';
import { DetailGrid } from '../../components/DetailGrid.tsx';
import { DialogButton } from '../../components/DialogButton.tsx';
import { CategoryTile } from '../../components/IconTile.tsx';
import { Page } from '../../components/Page.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { Section, SectionCard } from '../../components/Section.tsx';
import { Tag } from '../../components/Tag.tsx';
import { EventList } from '../events/EventList.tsx';
import { MapLink } from './MapLink.tsx';
import { PlaceDialog } from './PlaceDialog.tsx';
import { formatCoordinates } from './coordinates.ts';
import { formatPlaceDetails } from './placeLabels.ts';

/** By the status that the action sets. */
const STATUS_DIALOGS = {
  hidden: {
    title: 'Hide this place?',
    description:
      "It leaves the map and search, with its plans and offers. Meetups and events there aren't cancelled. You can show it again at any time.",
    submitLabel: 'Hide place',
    successMessage: 'The place is hidden',
  },
  published: {
    title: 'Show this place again?',
    description: 'It returns to the map and search, with its plans and offers.',
    submitLabel: 'Show place',
    successMessage: 'The place is back on the map',
  },
};

function PlaceActions({ place }: { place: ManagedPlace }) {
  const path = { id: place.id };
  const status = place.status === 'hidden' ? 'published' : 'hidden';
  return (
    <>
      <DialogButton label={STATUS_DIALOGS[status].submitLabel} variant="default">
        <ActionDialog {...STATUS_DIALOGS[status]} onSubmit={() => setPlaceStatus({ path, body: { status } })} />
      </DialogButton>
      <DialogButton label="Edit place">
        <PlaceDialog
          place={place}
          title="Edit place"
          description="Later imports from OpenStreetMap won't overwrite your changes."
          submitLabel="Save"
          successMessage="Changes saved"
          onSubmit={(body) => updatePlace({ path, body })}
        />
      </DialogButton>
    </>
  );
}

function PlaceContent({ place }: { place: ManagedPlace }) {
  const valueByLabel = {
    Address: place.address || 'None',
    'Latitude and longitude': formatCoordinates(place),
    'Time zone': place.timeZone.replaceAll('_', ' '),
  };
  return (
    <Page
      parent={{ label: 'Places', path: '/places' }}
      leading={<CategoryTile category={place.category} size={64} />}
      title={place.name}
      tags={
        place.status === 'hidden' ? <Tag tone="accent" label="Hidden" /> : <Tag tone="success" label="On the map" />
      }
      subtitle={formatPlaceDetails(place)}
      actions={<PlaceActions place={place} />}
    >
      <SectionCard title="Meeting point" trailing={<MapLink position={place} />}>
        <DetailGrid valueByLabel={valueByLabel} />
      </SectionCard>
      <Section title="Events here">
        <EventList filter={{ placeId: place.id }} emptyMessage="Nobody is hosting anything at this place." />
      </Section>
    </Page>
  );
}

export function PlacePage() {
  const { id = '' } = useParams();
  const query = useQuery({ queryKey: ['getManagedPlace', id], queryFn: () => getManagedPlace({ path: { id } }) });
  return <QueryView query={query}>{(place) => <PlaceContent key={id} place={place} />}</QueryView>;
}
