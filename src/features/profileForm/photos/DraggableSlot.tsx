import * as Haptics from 'expo-haptics';
import type { PropsWithChildren } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '@/design/tokens';
import type { Point, SlotFrame } from './photoLayout';

const HOLD_DURATION_MS = 350;
const DRAGGED_OPACITY = 0.85;
const TIMING = { duration: MOTION_DURATION_MS };

interface DraggableSlotProps {
  frame: SlotFrame;
  /** Receives the finger's last position, in the coordinates of `frame`. */
  onDrop: (point: Point) => void;
}

function playHaptic(): void {
  void Haptics.selectionAsync();
}

/** Animates to `frame`, and follows the finger after a long press. */
export function DraggableSlot({ frame, onDrop, children }: PropsWithChildren<DraggableSlotProps>) {
  const isDragged = useSharedValue(false);
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(({ x, y }) => {
      isDragged.set(true);
      startPoint.set({ x: frame.left + x, y: frame.top + y });
      scheduleOnRN(playHaptic);
    })
    .onUpdate(({ translationX, translationY }) => {
      translateX.set(translationX);
      translateY.set(translationY);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const { x, y } = startPoint.get();
      if (isCompleted) scheduleOnRN(onDrop, { x: x + translationX, y: y + translationY });
      isDragged.set(false);
      translateX.set(withTiming(0, TIMING));
      translateY.set(withTiming(0, TIMING));
    });

  const frameStyle = useAnimatedStyle(() => ({
    left: withTiming(frame.left, TIMING),
    top: withTiming(frame.top, TIMING),
    width: withTiming(frame.width, TIMING),
    height: withTiming(frame.height, TIMING),
  }));
  const dragStyle = useAnimatedStyle(() => ({
    zIndex: isDragged.get() ? 2 : 1,
    opacity: isDragged.get() ? DRAGGED_OPACITY : 1,
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }],
  }));

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[{ position: 'absolute' }, frameStyle, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
