import { Group } from '@mantine/core';
import { IoPeople } from 'react-icons/io5';
import { searchMembers } from '../../api/generated';
import { usePagedQuery } from '../../api/usePagedQuery.ts';
import { ChoiceChips } from '../../components/ChoiceChips.tsx';
import { ListRow } from '../../components/List.tsx';
import { Page } from '../../components/Page.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { SearchInput } from '../../components/SearchInput.tsx';
import { formatDate } from '../../lib/dates.ts';
import { useFilter, useSearchParam } from '../../lib/searchParams.ts';
import { formatMemberName, MemberAvatar, MemberTags } from './MemberIdentity.tsx';

const FILTER_LABELS = { all: 'Everyone', suspended: 'Suspended' };
const EMPTY_MESSAGES = { all: 'Members appear here once they have made a profile.', suspended: 'Nobody is suspended.' };

export function MembersPage() {
  const [searchText, setSearchText] = useSearchParam('q');
  const filter = useFilter(FILTER_LABELS, 'all');
  const query = { q: searchText, filter: filter.value };
  const members = usePagedQuery(['searchMembers', query], (cursor) => searchMembers({ query: { ...query, cursor } }));
  const emptyMessage = searchText ? 'Try the start of a first name or an email address.' : EMPTY_MESSAGES[filter.value];

  return (
    <Page title="Members" subtitle="Everyone with a profile, newest first.">
      <Group gap="sm">
        <SearchInput label="Search by name or email" value={searchText} onChange={setSearchText} />
        <ChoiceChips {...filter} />
      </Group>
      <PagedList
        query={members}
        emptyState={{ icon: IoPeople, title: 'No members found', message: emptyMessage }}
        renderItem={(member) => (
          <ListRow
            path={`/members/${member.id}`}
            leading={<MemberAvatar member={member} />}
            title={formatMemberName(member)}
            tags={<MemberTags member={member} />}
            subtitle={member.email}
            trailing={!member.isDeleted && `Joined ${formatDate(member.createdAt)}`}
          />
        )}
      />
    </Page>
  );
}
