import { Anchor, Box, Group, Text } from '@mantine/core';
import { IoTime } from 'react-icons/io5';
import { Link } from 'react-router';
import { listAuditEntries, type AuditLogEntry } from '../../api/generated';
import { usePagedQuery } from '../../api/usePagedQuery.ts';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/List.tsx';
import { Page } from '../../components/Page.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { getColor } from '../../design/colors.ts';
import { formatDateTime } from '../../lib/dates.ts';
import { AUDIT_ACTION_STYLES } from './auditActions.ts';

function SubjectLink({ path, label }: { path: string; label: string }) {
  return (
    <Anchor component={Link} to={path} size="sm">
      {label}
    </Anchor>
  );
}

function AuditRow({ entry }: { entry: AuditLogEntry }) {
  const { label, icon, tone } = AUDIT_ACTION_STYLES[entry.action];
  const { subjectName, member, place, reportId } = entry;
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={label}
      subtitle={
        <Group gap="0 0.75rem">
          {subjectName && <span>{subjectName}</span>}
          {member && <SubjectLink path={`/members/${member.id}`} label={member.name} />}
          {place && <SubjectLink path={`/places/${place.id}`} label={place.name} />}
          {reportId && <SubjectLink path={`/reports/${reportId}`} label="View report" />}
        </Group>
      }
      trailing={
        <Box ta="end">
          <Text size="sm" c={getColor('text')}>
            {entry.actorEmail ?? 'Server operator'}
          </Text>
          {formatDateTime(entry.createdAt)}
        </Box>
      }
    />
  );
}

export function AuditLogPage() {
  const entries = usePagedQuery(['listAuditEntries'], (cursor) => listAuditEntries({ query: { cursor } }));
  return (
    <Page title="Audit log" subtitle="Every action by a moderator or partner, newest first.">
      <PagedList
        query={entries}
        emptyState={{ icon: IoTime, title: 'No actions yet', message: 'Everything that staff do is recorded here.' }}
        renderItem={(entry) => <AuditRow entry={entry} />}
      />
    </Page>
  );
}
