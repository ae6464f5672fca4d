import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent, useState } from 'react';
import type { MemberNotification } from '@/api/generated';
import { invalidateOperations } from '@/api/queryClient';
import { useSocketInvalidation } from '@/api/useSocketInvalidation';
import { useServices } from '@/platform/services';
import { NotificationBanner } from './NotificationBanner';
import { NOTIFICATION_OPERATIONS } from './notificationQueries';
import { useOpenNotification } from './useOpenNotification';
import { usePushRegistration } from './usePushRegistration';
import { useReminderLinks } from './useReminderLinks';

const BANNER_DURATION_MS = 5000;

/** Shows each pushed notification as a banner, unless the screen that it is about is open. */
export function NotificationHost() {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const navigationContainer = use(NavigationContainerRefContext);
  const openNotification = useOpenNotification();
  const [notification, setNotification] = useState<MemberNotification | null>(null);
  usePushRegistration();
  useReminderLinks();
  useSocketInvalidation('notification:update', NOTIFICATION_OPERATIONS);

  const handleNotification = useEffectEvent((received: MemberNotification) => {
    if (received.kind !== 'message') void invalidateOperations(queryClient, NOTIFICATION_OPERATIONS);
    const params: { threadId?: string; meetupId?: string } = navigationContainer?.getCurrentRoute()?.params ?? {};
    if (params.threadId !== received.threadId && params.meetupId !== received.meetupId) setNotification(received);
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
