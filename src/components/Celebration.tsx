import * as Haptics from 'expo-haptics';
import { useEffect, type PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const INITIAL_SCALE = 0.5;

/** Springs `children` in with a haptic, for a match, a check-in or a reward. Reanimated honours Reduce Motion. */
export function Celebration({ children }: PropsWithChildren) {
  const scale = useSharedValue(INITIAL_SCALE);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 250, dampingRatio: 0.5 }));
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, [scale]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
