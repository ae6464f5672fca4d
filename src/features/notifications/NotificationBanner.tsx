import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MemberNotification } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/components/useAnnouncement';
import { createThemedStyles } from '@/design/theme';
import { FLOATING_SHADOW, MOTION_DURATION_MS, radii, spacing } from '@/design/tokens';
import { describeNotification } from './describeNotification';
import { NotificationSummary } from './NotificationSummary';

interface NotificationBannerProps {
  notification: MemberNotification;
  onPress: () => void;
  onDismiss: () => void;
}

export function NotificationBanner({ notification, onPress, onDismiss }: NotificationBannerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, detail } = describeNotification(notification);
  useAnnouncement(`${title}. ${detail}`);

  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      style={[styles.banner, { top: insets.top + spacing.xxs }]}
    >
      <Touchable aria-label="Open notification" accessibilityHint={title} onPress={onPress} style={styles.content}>
        <NotificationSummary notification={notification} />
      </Touchable>
      <IconButton icon="close" label="Dismiss notification" color="textSecondary" onPress={onDismiss} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  content: { flex: 1, padding: spacing.md },
}));
