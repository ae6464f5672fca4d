import { useNavigation } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';
import type { ThreadDetail } from '@/api/generated';
import { useSocketEvent } from '@/api/socket';
import { formatLastMessage } from '../chatLabels';

/** Has a screen reader speak each message that arrives in the open chat, where no banner appears. */
export function useMessageAnnouncements(thread: ThreadDetail, viewerId: string): void {
  const navigation = useNavigation();
  useSocketEvent('message:new', (message) => {
    if (message.threadId !== thread.id || message.sender?.id === viewerId || !navigation.isFocused()) return;
    AccessibilityInfo.announceForAccessibility(formatLastMessage({ ...thread, lastMessage: message }, viewerId));
  });
}
