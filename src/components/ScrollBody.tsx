import type { PropsWithChildren, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  useReanimatedKeyboardAnimation,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { useRefreshControl } from './useRefreshControl';

/** Keeps a focused input, and the error below it, above the action bar. */
const FOCUSED_INPUT_OFFSET = 120;

/**
 * `Screen` already ends above the keyboard, and the scroll view adds an inset of the keyboard's height as well.
 * Extending it by that height, out of sight, keeps the inset from showing as blank space.
 */
function KeyboardInsetClip({ children }: PropsWithChildren) {
  const { height: negativeKeyboardHeight } = useReanimatedKeyboardAnimation();
  const extension = useAnimatedStyle(() => ({ marginBottom: negativeKeyboardHeight.value }));
  return (
    <View style={{ flex: 1, overflow: 'hidden' }}>
      <Animated.View style={[{ flex: 1 }, extension]}>{children}</Animated.View>
    </View>
  );
}

interface ScrollBodyProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling content of a screen, inside the gutter and with even gaps. */
export function ScrollBody({ ref, onRefresh, children }: PropsWithChildren<ScrollBodyProps>) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardInsetClip>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={FOCUSED_INPUT_OFFSET}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={{
          flexGrow: 1,
          gap: spacing.lg,
          paddingHorizontal: SCREEN_GUTTER,
          paddingBottom: insets.bottom + spacing.lg,
        }}
      >
        {children}
      </KeyboardAwareScrollView>
    </KeyboardInsetClip>
  );
}
