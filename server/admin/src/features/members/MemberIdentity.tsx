import { Anchor, Avatar, Group, Text } from '@mantine/core';
import { Link } from 'react-router';
import type { MemberSummary } from '../../api/generated';
import { Tag } from '../../components/Tag.tsx';

export function formatMemberName({ firstName, age }: MemberSummary): string {
  return age === null ? firstName : `${firstName}, ${age}`;
}

export function MemberAvatar({ member, size = 48 }: { member: MemberSummary; size?: number }) {
  return <Avatar src={member.photo?.thumbnailUrl} alt="" size={size} radius={size / 3} />;
}

export function MemberTags({ member }: { member: MemberSummary }) {
  return (
    <>
      {member.isMinor && <Tag tone="accent" label="Under 18" />}
      {member.isSuspended && <Tag tone="danger" label="Suspended" />}
    </>
  );
}

export function MemberIdentity({ member }: { member: MemberSummary }) {
  return (
    <Group gap="sm" wrap="nowrap">
      <MemberAvatar member={member} />
      <div>
        <Group gap="xs">
          <Anchor component={Link} to={`/members/${member.id}`}>
            {formatMemberName(member)}
          </Anchor>
          <MemberTags member={member} />
        </Group>
        <Text size="sm" c="dimmed">
          {member.email}
        </Text>
      </div>
    </Group>
  );
}
