import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent, useState } from 'react';
import type { MemberNotification } from '@/api/generated';
import { invalidateOperations } from '@/api/queryClient';
import { useIsAppActive } from '@/api/useIsAppActive';
import { useSocketInvalidation } from '@/api/useSocketInvalidation';
import { useServices } from '@/platform/services';
import { NotificationBanner } from './NotificationBanner';
import { NOTIFICATION_OPERATIONS, useMarkNotificationSeen } from './notificationQueries';
import { useOpenNotification } from './useOpenNotification';
import { usePushRegistration } from './usePushRegistration';
import { useReminderLinks } from './useReminderLinks';

const BANNER_DURATION_MS = 5000;

/** Shows each pushed notification as a banner. One about the screen in view is marked as read instead. */
export function NotificationHost() {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const navigationContainer = use(NavigationContainerRefContext);
  const openNotification = useOpenNotification();
  const markSeen = useMarkNotificationSeen();
  const isAppActive = useIsAppActive();
  const [notification, setNotification] = useState<MemberNotification | null>(null);
  usePushRegistration();
  useReminderLinks();
  useSocketInvalidation('notification:update', NOTIFICATION_OPERATIONS);

  const handleNotification = useEffectEvent((received: MemberNotification) => {
    if (received.kind !== 'message') void invalidateOperations(queryClient, NOTIFICATION_OPERATIONS);
    const params: { threadId?: string; meetupId?: string } = navigationContainer?.getCurrentRoute()?.params ?? {};
    const isAboutOpenScreen = params.threadId === received.threadId || params.meetupId === received.meetupId;
    if (isAppActive && isAboutOpenScreen) markSeen(received);
    else setNotification(received);
  });
  useEffect(() => pushGateway.onReceive((received) => handleNotification(received)), [pushGateway]);

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <NotificationBanner
      notification={notification}
      onDismiss={() => setNotification(null)}
      onPress={() => {
        setNotification(null);
        openNotification(notification);
      }}
    />
  );
}
