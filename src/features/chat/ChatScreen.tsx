import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '@/api/apiError';
import { Column } from '@/components/layout';
import { getVisibleData, QueryPlaceholder } from '@/components/QueryView';
import { ScrollBody } from '@/components/ScrollBody';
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

  const thread = getVisibleData(query);

  function renderBody() {
    if (thread?.isLocked) return <LockedChat thread={thread} />;
    if (thread) return <Conversation thread={thread} shouldPropose={shouldPropose} />;
    if (hasErrorCode(query.error, 'not_found')) return <EndedChat />;
    return (
      <ScrollBody>
        <QueryPlaceholder query={query} skeleton={<TimelineSkeleton />} />
      </ScrollBody>
    );
  }

  return (
    <Column isFlexible style={{ backgroundColor: colors.background }}>
      <ChatHeader thread={thread} />
      {renderBody()}
    </Column>
  );
}
