import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { invalidateOperations } from '@/api/queryClient';
import { Column } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SkeletonRows } from '@/components/Skeleton';
import { useTabScrollRef } from '@/components/useTabScrollRef';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { NextMeetupCard } from '@/features/meetups/NextMeetupCard';
import { CoinPill } from '@/features/wallet/CoinPill';
import { EmptyThreadList, type ThreadFilter } from './list/EmptyThreadList';
import { NewMatches } from './list/NewMatches';
import { THREAD_AVATAR_SIZE, ThreadRow } from './list/ThreadRow';
import { useChatPrefetch } from './list/useChatPrefetch';
import { useThreads } from './threadQueries';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'match', label: 'Matches' },
  { value: 'event', label: 'Events' },
] as const;

export function ChatsScreen() {
  const queryClient = useQueryClient();
  const listRef = useTabScrollRef();
  const [filter, setFilter] = useState<ThreadFilter>('all');
  const threads = useThreads({ lockState: 'unlocked', kind: filter === 'all' ? undefined : filter });
  const newMatches = useThreads({ lockState: 'locked' });
  useChatPrefetch(threads.data);

  return (
    <Screen>
      <TabHeader title="Chats" subtitle="Matches and event groups">
        <CoinPill />
      </TabHeader>
      <PagedList
        ref={listRef}
        query={threads}
        keyExtractor={({ id }) => id}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        gap="lg"
        header={
          <Column gap="lg" style={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.lg }}>
            <NextMeetupCard />
            {!threads.isLoadingError && <NewMatches query={newMatches} />}
            <SegmentedControl label="Show chats" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          </Column>
        }
        skeleton={<SkeletonRows leadingSize={THREAD_AVATAR_SIZE} />}
        emptyState={<EmptyThreadList filter={filter} newMatch={newMatches.data?.[0]} />}
        onRefresh={() => invalidateOperations(queryClient, ['listThreads', 'listUpcomingMeetups', 'getBadgeCounts'])}
      />
    </Screen>
  );
}
