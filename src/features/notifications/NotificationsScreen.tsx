import { useBadgeCounts } from '@/api/badgeCountsQuery';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonRows } from '@/components/Skeleton';
import { useExploreMapAction } from '@/features/map/useExploreMapAction';
import { useMarkNotificationsRead, useNotifications } from './notificationQueries';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen() {
  const exploreMapAction = useExploreMapAction();
  const query = useNotifications();
  const { unreadNotificationCount } = useBadgeCounts();
  const { mutate: markRead } = useMarkNotificationsRead();
  const openNotification = useOpenNotification();

  return (
    <Screen>
      <ScreenHeader title="Notifications">
        {unreadNotificationCount > 0 && (
          <IconButton icon="checkmark-done" label="Mark all as read" onPress={() => markRead(undefined)} />
        )}
      </ScreenHeader>
      <PagedList
        query={query}
        gap="lg"
        keyExtractor={({ id }) => id}
        renderItem={(notification, previousNotification) => (
          <NotificationRow
            notification={notification}
            previousNotification={previousNotification}
            onPress={() => openNotification(notification)}
          />
        )}
        skeleton={<SkeletonRows count={8} />}
        emptyState={
          <EmptyState
            icon="notifications"
            title="Nothing new yet"
            message="Likes, matches and news about your meetups will show up here."
            action={exploreMapAction}
          />
        }
      />
    </Screen>
  );
}
