import { Group } from '@mantine/core';
import { Page } from '../../components/Page.tsx';
import { SearchInput } from '../../components/SearchInput.tsx';
import { useSearchParam } from '../../lib/searchParams.ts';
import { EventList } from './EventList.tsx';

export function EventsPage() {
  const [searchText, setSearchText] = useSearchParam('q');
  const emptyMessage = searchText
    ? 'Try another word from the title, or open its host or its place.'
    : 'Events appear here as soon as members publish them.';

  return (
    <Page title="Events" subtitle="Upcoming and running, soonest first. Times are local to each place.">
      <Group>
        <SearchInput label="Search by title" value={searchText} onChange={setSearchText} />
      </Group>
      <EventList filter={{ q: searchText }} emptyMessage={emptyMessage} />
    </Page>
  );
}
