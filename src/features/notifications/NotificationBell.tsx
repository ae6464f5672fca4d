import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useBadgeCounts } from '@/api/badgeCountsQuery';
import { CountBadge } from '@/components/CountBadge';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/design/tokens';

export function NotificationBell({ isFloating }: { isFloating?: boolean }) {
  const navigation = useNavigation();
  const { unreadNotificationCount } = useBadgeCounts();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadNotificationCount > 0 ? `Notifications, ${unreadNotificationCount} new` : 'Notifications'}
        isFloating={isFloating}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadNotificationCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs, pointerEvents: 'none' },
});
