import { View } from 'react-native';
import type { MemberNotification } from '@/api/generated';
import { Column } from '@/components/layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { formatInstantDay, formatTime } from '@/lib/dates';
import { NotificationSummary } from './NotificationSummary';

interface NotificationRowProps {
  notification: MemberNotification;
  previousNotification: MemberNotification | undefined;
  onPress: () => void;
}

/** The first row of each day carries that day's heading. */
export function NotificationRow({ notification, previousNotification, onPress }: NotificationRowProps) {
  const styles = useStyles();
  const day = formatInstantDay(notification.createdAt);
  const isFirstOfDay = !previousNotification || formatInstantDay(previousNotification.createdAt) !== day;
  return (
    <Column gap="md">
      {isFirstOfDay && <SectionHeader title={day} />}
      <Touchable onPress={onPress}>
        <NotificationSummary notification={notification}>
          <Column gap="xxs" align="flex-end">
            <Text variant="caption" color="textSecondary">
              {formatTime(notification.createdAt)}
            </Text>
            {!notification.isRead && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
          </Column>
        </NotificationSummary>
      </Touchable>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  unreadDot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.brand },
}));
