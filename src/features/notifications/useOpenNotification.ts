import { useNavigation } from '@react-navigation/native';
import type { MemberNotification } from '@/api/generated';
import { useMarkNotificationSeen } from './notificationQueries';

/** Returns a function that marks a notification as read and opens the screen that it is about. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const markSeen = useMarkNotificationSeen();

  function openTarget({ kind, threadId, meetupId, eventId }: MemberNotification) {
    if (kind === 'message' && threadId) navigation.navigate('Chat', { threadId });
    else if (eventId) navigation.navigate('EventDetail', { eventId });
    else if (meetupId) navigation.navigate('MeetupDetail', { meetupId });
    else if (threadId) navigation.navigate('Chat', { threadId });
    else navigation.navigate('Tabs', { screen: 'Interested' }, { pop: true });
  }

  return (notification: MemberNotification) => {
    markSeen(notification);
    openTarget(notification);
  };
}
