import { Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { IoLockClosed } from 'react-icons/io5';
import { useParams } from 'react-router';
import { getMember, type MemberDetail } from '../../api/generated';
import { Notice } from '../../components/Notice.tsx';
import { Page } from '../../components/Page.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { Section, SectionCard } from '../../components/Section.tsx';
import { UserText } from '../../components/UserText.tsx';
import { formatDate } from '../../lib/dates.ts';
import { joinDetails } from '../../lib/text.ts';
import { EventList } from '../events/EventList.tsx';
import { ReportHistory } from '../reports/ReportHistory.tsx';
import { formatMemberName, MemberAvatar, MemberTags } from './MemberIdentity.tsx';
import { PhotoGrid } from './PhotoGrid.tsx';
import { SuspensionButton } from './SuspensionButton.tsx';

function MemberContent({ member }: { member: MemberDetail }) {
  const { id, email, bio, photos, isDeleted, suspensionReason } = member;
  return (
    <Page
      parent={{ label: 'Members', path: '/members' }}
      leading={<MemberAvatar member={member} size={64} />}
      title={formatMemberName(member)}
      tags={<MemberTags member={member} />}
      subtitle={
        isDeleted ? 'This member deleted their account.' : joinDetails(email, `Joined ${formatDate(member.createdAt)}`)
      }
      actions={<SuspensionButton member={member} />}
    >
      {suspensionReason && (
        <Notice
          icon={IoLockClosed}
          tone="danger"
          title={suspensionReason}
          subtitle="The reason that this member sees"
        />
      )}
      {!isDeleted && (
        <SectionCard title="Profile">
          {bio ? <UserText>{bio}</UserText> : <Text c="dimmed">They haven't written a bio.</Text>}
          <PhotoGrid
            memberId={id}
            items={photos.map((photo) => ({ photo, sourceKey: photo.key, isRemovable: true }))}
          />
        </SectionCard>
      )}
      <ReportHistory member={member} />
      {!isDeleted && !suspensionReason && (
        <Section title={`Events by ${member.firstName}`}>
          <EventList filter={{ hostId: id }} emptyMessage="They aren't hosting anything at the moment." />
        </Section>
      )}
    </Page>
  );
}

export function MemberPage() {
  const { id = '' } = useParams();
  const query = useQuery({ queryKey: ['getMember', id], queryFn: () => getMember({ path: { id } }) });
  return <QueryView query={query}>{(member) => <MemberContent key={id} member={member} />}</QueryView>;
}
