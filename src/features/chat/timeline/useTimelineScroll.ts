import { useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { TimelineItem } from './timelineItems';

/** Within this distance of the newest message, in points, the timeline follows new ones. */
const END_THRESHOLD = 120;

/** Tracks the inverted list's position, and returns to its end when `lastQueuedId` changes. */
export function useTimelineScroll(lastQueuedId: string | undefined) {
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const keyboardInset = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const isMotionReduced = useReducedMotion();

  const scrollToEnd = useCallback(() => {
    listRef.current?.scrollToOffset({ offset: -keyboardInset.current, animated: !isMotionReduced });
  }, [isMotionReduced]);

  const trackInsets = useCallback(({ top }: { top: number }) => {
    keyboardInset.current = top;
  }, []);

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsAtEnd(nativeEvent.contentOffset.y + keyboardInset.current <= END_THRESHOLD);
  }

  useEffect(() => {
    if (lastQueuedId) scrollToEnd();
  }, [lastQueuedId, scrollToEnd]);

  return { listRef, isAtEnd, scrollToEnd, trackScroll, trackInsets };
}
