import { useNavigation } from '@react-navigation/native';
import type { ThreadSummary } from '@/api/generated';
import { CountBadge } from '@/components/CountBadge';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/design/colors';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { formatLastMessage, formatRecentTime, getThreadTitle } from '../chatLabels';
import { useDraft } from '../draftStore';
import { useOutboxMessages } from '../outbox/outboxStore';
import { ThreadAvatar } from '../ThreadAvatar';
import { useTypingLabel } from '../typing';

export const THREAD_AVATAR_SIZE = 56;

function useThreadPreview(thread: ThreadSummary): { text: string; color: ColorName } {
  const lastMessageText = formatLastMessage(thread, useOwnProfile().id);
  const typingLabel = useTypingLabel(thread.id);
  const draft = useDraft(thread.id).trim();
  const outbox = useOutboxMessages(thread.id);
  const failedMessage = outbox.find(({ failureReason }) => failureReason !== null);
  const pendingMessage = outbox.at(-1);

  if (typingLabel) return { text: typingLabel, color: 'brandText' };
  if (thread.unreadCount > 0) return { text: lastMessageText, color: 'text' };
  if (failedMessage) return { text: `Not sent: ${failedMessage.body}`, color: 'dangerText' };
  if (draft) return { text: `Draft: ${draft}`, color: 'brandText' };
  return { text: pendingMessage ? `Sending: ${pendingMessage.body}` : lastMessageText, color: 'textSecondary' };
}

export function ThreadRow({ thread }: { thread: ThreadSummary }) {
  const navigation = useNavigation();
  const preview = useThreadPreview(thread);
  const title = getThreadTitle(thread);
  const time = formatRecentTime(thread.lastActivityAt);
  const isUnread = thread.unreadCount > 0;

  return (
    <Touchable
      aria-label={[title, isUnread && `${thread.unreadCount} unread`, preview.text, time].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Chat', { threadId: thread.id })}
    >
      <Row style={{ gap: 12 }}>
        <ThreadAvatar thread={thread} size={THREAD_AVATAR_SIZE} />
        <Column isFlexible style={{ gap: 2 }}>
          <Row gap="xs" justify="space-between">
            <Text variant="bodyBold" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color={isUnread ? 'brandText' : 'textSecondary'} style={{ flexShrink: 0 }}>
              {time}
            </Text>
          </Row>
          <Row gap="xs" justify="space-between">
            <Text variant={isUnread ? 'smallBold' : 'small'} color={preview.color} numberOfLines={1}>
              {preview.text}
            </Text>
            <CountBadge count={thread.unreadCount} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}
