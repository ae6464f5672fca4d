import type { Message, ThreadDetail } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { QueryView, type QueryState } from '@/components/QueryView';
import { ScrollBody } from '@/components/ScrollBody';
import { TimelineSkeleton } from './TimelineSkeleton';
import { TypingIndicator } from './TypingIndicator';

const FIRST_MESSAGE_HINTS = {
  match: 'Write a message, or suggest a time and a place.',
  event: 'Everyone who joins the event can read this chat.',
};

/** Replaces the timeline while its history is loading, unavailable or empty. */
export function EmptyTimeline({ thread, query }: { thread: ThreadDetail; query: QueryState<Message[]> }) {
  return (
    <QueryView query={query} skeleton={<TimelineSkeleton />} isCompact>
      {() => (
        <ScrollBody>
          <EmptyState isCompact icon="hand-left" title="Say hello" message={FIRST_MESSAGE_HINTS[thread.kind]} />
          <TypingIndicator threadId={thread.id} />
        </ScrollBody>
      )}
    </QueryView>
  );
}
