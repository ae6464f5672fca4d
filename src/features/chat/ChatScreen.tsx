import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '@/api/apiError';
import { Column } from '@/components/layout';
import { getVisibleData, QueryView } from '@/components/QueryView';
import { useTheme } from '@/design/theme';
import { ChatHeader } from './thread/ChatHeader';
import { Conversation } from './thread/Conversation';
import { EndedChat } from './thread/EndedChat';
import { LockedChat } from './thread/LockedChat';
import { getThreadQuery } from './threadQueries';
import { TimelineSkeleton } from './timeline/TimelineSkeleton';

/**
 * `shouldPropose` opens the proposal form as soon as the chat is unlocked.
 * The root is not a `Screen`, because the timeline and the composer follow the keyboard themselves.
 */
export function ChatScreen({ route }: StaticScreenProps<{ threadId: string; shouldPropose?: boolean }>) {
  const { threadId, shouldPropose = false } = route.params;
  const { colors } = useTheme();
  const query = useQuery(getThreadQuery(threadId));

  return (
    <Column key={threadId} isFlexible style={{ backgroundColor: colors.background }}>
      <ChatHeader thread={getVisibleData(query)} />
      {hasErrorCode(query.error, 'not_found') ? (
        <EndedChat />
      ) : (
        <QueryView query={query} skeleton={<TimelineSkeleton />}>
          {(thread) =>
            thread.isLocked ? (
              <LockedChat thread={thread} />
            ) : (
              <Conversation thread={thread} shouldPropose={shouldPropose} />
            )
          }
        </QueryView>
      )}
    </Column>
  );
}
