import { IoCalendar } from 'react-icons/io5';
import { searchManagedEvents, type ManagedEvent, type SearchManagedEventsData } from '../../api/generated';
import { usePagedQuery } from '../../api/usePagedQuery.ts';
import { CategoryTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/List.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { Tag } from '../../components/Tag.tsx';
import { formatDateTime } from '../../lib/dates.ts';
import { joinDetails } from '../../lib/text.ts';
import { MemberTags } from '../members/MemberIdentity.tsx';
import { formatAttendance, STATUS_TAGS } from './eventLabels.ts';

interface EventListProps {
  filter: SearchManagedEventsData['query'];
  emptyMessage: string;
}

function EventRow({ event }: { event: ManagedEvent }) {
  const { place, host } = event;
  return (
    <ListRow
      path={`/events/${event.id}`}
      leading={<CategoryTile category={place.category} />}
      title={event.title}
      tags={
        <>
          {event.status === 'started' && <Tag {...STATUS_TAGS.started} />}
          <MemberTags member={host} />
        </>
      }
      subtitle={joinDetails(place.name, `Hosted by ${host.firstName}`, formatAttendance(event))}
      trailing={formatDateTime(event.startsAt, place.timeZone)}
    />
  );
}

export function EventList({ filter, emptyMessage }: EventListProps) {
  const events = usePagedQuery(['searchManagedEvents', filter], (cursor) =>
    searchManagedEvents({ query: { ...filter, cursor } }),
  );
  return (
    <PagedList
      query={events}
      emptyState={{ icon: IoCalendar, title: 'No upcoming events', message: emptyMessage }}
      renderItem={(event) => <EventRow event={event} />}
    />
  );
}
