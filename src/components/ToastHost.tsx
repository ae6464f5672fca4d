import { useEffect } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { createThemedStyles } from '@/design/theme';
import { FLOATING_SHADOW, MOTION_DURATION_MS, radii, SCREEN_GUTTER, sizes, spacing } from '@/design/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;
const HEADER_HEIGHT = spacing.sm + sizes.touchTarget + spacing.md;

const useToast = create<{ message: string; isError: boolean } | null>(() => null);

export function showToast(message: string): void {
  useToast.setState({ message, isError: false }, true);
}

export function showErrorToast(message: string): void {
  useToast.setState({ message, isError: true }, true);
}

/** Shows the latest toast below the header's buttons, where the keyboard does not cover it. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToast();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToast.setState(null, true),
      toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      accessible
      role="alert"
      pointerEvents="none"
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      style={[styles.toast, { top: insets.top + HEADER_HEIGHT }]}
    >
      <Icon
        name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
        color={toast.isError ? 'brandTextOnInverse' : 'textOnFill'}
      />
      <Text variant="smallBold" color="textOnFill">
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceInverse,
    boxShadow: FLOATING_SHADOW,
  },
}));
