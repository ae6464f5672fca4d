import { useNavigation } from '@react-navigation/native';
import type { MemberNotification } from '@/api/generated';
import { useIsOnline } from '@/api/useIsOnline';
import { useMarkNotificationsRead } from './notificationQueries';

/** Returns a function that marks a notification as read and opens the screen that it is about. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMarkNotificationsRead();

  function openTarget({ kind, threadId, meetupId, eventId }: MemberNotification) {
    if (kind === 'message' && threadId) navigation.navigate('Chat', { threadId });
    else if (eventId) navigation.navigate('EventDetail', { eventId });
    else if (meetupId) navigation.navigate('MeetupDetail', { meetupId });
    else if (threadId) navigation.navigate('Chat', { threadId });
    else navigation.navigate('Tabs', { screen: 'Interested' }, { pop: true });
  }

  return (notification: MemberNotification) => {
    if (isOnline && !notification.isRead && notification.kind !== 'message') markRead([notification.id]);
    openTarget(notification);
  };
}
