import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getData } from '@/api/client';
import {
  getNotificationSettings,
  listNotifications,
  markNotificationsRead,
  updateNotificationSettings,
  type MemberNotification,
  type NotificationSettingsUpdate,
} from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';
import type { OperationId } from '@/api/queryClient';
import { useIsOnline } from '@/api/useIsOnline';

export const NOTIFICATION_OPERATIONS: OperationId[] = ['listNotifications', 'getBadgeCounts'];

const settingsQuery = queryOptions({
  queryKey: ['getNotificationSettings'],
  queryFn: () => getData(getNotificationSettings()),
});

export function useNotifications() {
  return usePagedQuery({
    queryKey: ['listNotifications'],
    fetchPage: (cursor) => listNotifications({ query: { cursor } }),
    meta: { isPersisted: true },
  });
}

/** Mutating without `ids` marks every notification. */
export function useMarkNotificationsRead() {
  return useMutation({
    mutationFn: (ids: string[] | undefined) => markNotificationsRead({ body: { ids } }),
    meta: { invalidates: NOTIFICATION_OPERATIONS },
  });
}

/** Returns a function that marks one notification as read, if the server stores it: a message's is only pushed. */
export function useMarkNotificationSeen() {
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMarkNotificationsRead();
  return ({ id, kind, isRead }: MemberNotification) => {
    if (isOnline && !isRead && kind !== 'message') markRead([id]);
  };
}

export function useNotificationSettings() {
  return useQuery(settingsQuery);
}

export function useUpdateNotificationSettings() {
  const queryClient = useQueryClient();
  return useMutation({
    // Updates run one at a time, so that the last response holds all of them.
    scope: { id: 'updateNotificationSettings' },
    mutationFn: (body: NotificationSettingsUpdate) => getData(updateNotificationSettings({ body })),
    onSuccess: (settings) => queryClient.setQueryData(settingsQuery.queryKey, settings),
  });
}
