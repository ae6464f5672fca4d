import { Group, Text } from '@mantine/core';
import { IoAdd, IoEyeOff, IoLocation, IoSearch } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { createPlace, listManagedPlaces } from '../../api/generated';
import { usePagedQuery } from '../../api/usePagedQuery.ts';
import { ChoiceChips } from '../../components/ChoiceChips.tsx';
import { DialogButton } from '../../components/DialogButton.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { List, ListSkeleton } from '../../components/List.tsx';
import { Page } from '../../components/Page.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { SearchInput } from '../../components/SearchInput.tsx';
import { useFilter, useSearchParam } from '../../lib/searchParams.ts';
import { PlaceDialog } from './PlaceDialog.tsx';
import { PlaceRow } from './PlaceRow.tsx';
import { PLACE_SEARCH_HINT, usePlaceSearch } from './usePlaceSearch.ts';

const FILTER_LABELS = { edited: 'Added or edited', hidden: 'Hidden' };
const EMPTY_STATES = {
  edited: {
    icon: IoLocation,
    title: 'No edits yet',
    message: 'Search for a place to correct it, or add a missing one.',
  },
  hidden: {
    icon: IoEyeOff,
    title: 'Nothing is hidden',
    message: 'Search for a place that has closed or is unsafe to hide it.',
  },
};

function AddPlaceButton() {
  const navigate = useNavigate();
  return (
    <DialogButton label="Add place" leftSection={<IoAdd aria-hidden size={20} />}>
      <PlaceDialog
        title="Add a place"
        description="Only add public places where strangers can safely meet."
        submitLabel="Add place"
        successMessage="The place is on the map"
        onSubmit={async (body) => navigate(`/places/${(await createPlace({ body })).id}`)}
      />
    </DialogButton>
  );
}

function SearchResults({ searchText }: { searchText: string }) {
  return (
    <QueryView query={usePlaceSearch(searchText)} skeleton={<ListSkeleton />}>
      {(places) =>
        places.length === 0 ? (
          <EmptyState
            icon={IoSearch}
            title="No places found"
            message="Check the spelling. To find a hidden place, clear the search and choose Hidden."
          />
        ) : (
          <>
            <Text size="sm" c="dimmed">
              These are the closest matches. {PLACE_SEARCH_HINT}
            </Text>
            <List>
              {places.map((place) => (
                <PlaceRow key={place.id} place={place} />
              ))}
            </List>
          </>
        )
      }
    </QueryView>
  );
}

function ManagedPlaces({ filter }: { filter: keyof typeof FILTER_LABELS }) {
  const places = usePagedQuery(['listManagedPlaces', filter], (cursor) =>
    listManagedPlaces({ query: { filter, cursor } }),
  );
  return (
    <PagedList query={places} emptyState={EMPTY_STATES[filter]} renderItem={(place) => <PlaceRow place={place} />} />
  );
}

export function PlacesPage() {
  const [searchText, setSearchText] = useSearchParam('q');
  const filter = useFilter(FILTER_LABELS, 'edited');
  return (
    <Page
      title="Places"
      subtitle="Keep the map correct. Imported places are © OpenStreetMap contributors."
      actions={<AddPlaceButton />}
    >
      <Group gap="sm">
        <SearchInput label="Search all places on the map" value={searchText} onChange={setSearchText} />
        {!searchText && <ChoiceChips {...filter} />}
      </Group>
      {searchText ? <SearchResults searchText={searchText} /> : <ManagedPlaces filter={filter.value} />}
    </Page>
  );
}
