import { Anchor, Stack, Text } from '@mantine/core';
import { IoTime } from 'react-icons/io5';
import { Link } from 'react-router';
import { cancelReportedEvent, type ReportDetail, type ReportSnapshot, type SnapshotPhoto } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState.tsx';
import { SectionCard } from '../../components/Section.tsx';
import { Tag } from '../../components/Tag.tsx';
import { UserText } from '../../components/UserText.tsx';
import { formatDateTime } from '../../lib/dates.ts';
import { joinDetails } from '../../lib/text.ts';
import { CancelEventButton } from '../events/CancelEventButton.tsx';
import { PhotoGrid } from '../members/PhotoGrid.tsx';
import { Conversation } from './Conversation.tsx';

function SnapshotPhotos({ report, photos }: { report: ReportDetail; photos: SnapshotPhoto[] }) {
  const items = photos.map((item) => ({ ...item, isRemovable: report.removablePhotoKeys.includes(item.sourceKey) }));
  return <PhotoGrid memberId={report.reported.id} reportId={report.id} items={items} />;
}

function EventSnapshot({ report, event }: { report: ReportDetail; event: NonNullable<ReportSnapshot['event']> }) {
  const cancelButton = (
    <CancelEventButton variant="light" size="sm" onSubmit={() => cancelReportedEvent({ path: { id: report.id } })} />
  );

  return (
    <SectionCard
      title="Event when reported"
      trailing={report.canCancelEvent ? cancelButton : <Tag label="Cancelled or over" />}
    >
      <div>
        <Anchor component={Link} to={`/events/${report.targetId}`}>
          {event.title}
        </Anchor>
        <Text size="sm" c="dimmed">
          {joinDetails(event.placeName, `${formatDateTime(event.startsAt)} your time`)}
        </Text>
      </div>
      <UserText>{event.description}</UserText>
      {event.cover && <SnapshotPhotos report={report} photos={[event.cover]} />}
    </SectionCard>
  );
}

export function Snapshot({ report }: { report: ReportDetail }) {
  const { profile, event, messages = [] } = report.snapshot ?? {};
  if (!profile && !event && messages.length === 0) {
    return (
      <EmptyState
        icon={IoTime}
        title="The content is no longer kept"
        message="Reported content is erased some time after the review, or when a member deletes their account."
      />
    );
  }
  return (
    <Stack>
      {event && <EventSnapshot report={report} event={event} />}
      {messages.length > 0 && <Conversation report={report} messages={messages} />}
      {profile && (
        <SectionCard title="Profile when reported">
          <div>
            <Text fw={700}>{`${profile.firstName}, ${profile.age}`}</Text>
            <UserText>{profile.bio}</UserText>
          </div>
          <SnapshotPhotos report={report} photos={profile.photos} />
        </SectionCard>
      )}
    </Stack>
  );
}
