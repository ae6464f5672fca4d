import { Anchor, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Link, useParams } from 'react-router';
import { cancelManagedEvent, getManagedEvent, type ManagedEvent } from '../../api/generated';
import { DetailGrid } from '../../components/DetailGrid.tsx';
import { CategoryTile } from '../../components/IconTile.tsx';
import { Page } from '../../components/Page.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { SectionCard } from '../../components/Section.tsx';
import { Tag } from '../../components/Tag.tsx';
import { UserText } from '../../components/UserText.tsx';
import { formatDateTime } from '../../lib/dates.ts';
import { joinDetails } from '../../lib/text.ts';
import { MemberIdentity } from '../members/MemberIdentity.tsx';
import { PhotoGrid } from '../members/PhotoGrid.tsx';
import { ReportHistory } from '../reports/ReportHistory.tsx';
import { CancelEventButton } from './CancelEventButton.tsx';
import { formatAttendance, INTENT_LABELS, STATUS_TAGS } from './eventLabels.ts';

function EventDetails({ event }: { event: ManagedEvent }) {
  const { place, description, cover } = event;
  const valueByLabel = {
    Place: (
      <Anchor component={Link} to={`/places/${place.id}`}>
        {place.name}
      </Anchor>
    ),
    'Starts, local time': formatDateTime(event.startsAt, place.timeZone),
    'Ends, local time': formatDateTime(event.endsAt, place.timeZone),
  };

  return (
    <SectionCard title="Details">
      <DetailGrid valueByLabel={valueByLabel} />
      {description ? <UserText>{description}</UserText> : <Text c="dimmed">The host wrote no description.</Text>}
      {cover && (
        <PhotoGrid memberId={event.host.id} items={[{ photo: cover, sourceKey: cover.key, isRemovable: true }]} />
      )}
    </SectionCard>
  );
}

function EventContent({ event }: { event: ManagedEvent }) {
  const { id, host } = event;
  return (
    <Page
      parent={{ label: 'Events', path: '/events' }}
      leading={<CategoryTile category={event.place.category} size={64} />}
      title={event.title}
      tags={<Tag {...STATUS_TAGS[event.status]} />}
      subtitle={joinDetails(INTENT_LABELS[event.intent], formatAttendance(event))}
      actions={event.canCancel && <CancelEventButton onSubmit={() => cancelManagedEvent({ path: { id } })} />}
    >
      <EventDetails event={event} />
      <SectionCard title="Host">
        <MemberIdentity member={host} />
      </SectionCard>
      <ReportHistory member={host} />
    </Page>
  );
}

export function EventPage() {
  const { id = '' } = useParams();
  const query = useQuery({ queryKey: ['getManagedEvent', id], queryFn: () => getManagedEvent({ path: { id } }) });
  return <QueryView query={query}>{(event) => <EventContent key={id} event={event} />}</QueryView>;
}
