import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform, type FlatList, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDebouncedCallback } from 'use-debounce';
import type { TimelineItem } from './timelineItems';

/** Within this distance of the newest message, in points, the timeline follows new ones. */
const END_THRESHOLD = 120;
/** Only a resting offset counts: on Android, the keyboard's animation scrolls away from the end and back. */
const SCROLL_DEBOUNCE_MS = 100;

/** Tracks the inverted list's position, and returns to its end when `lastQueuedId` changes. */
export function useTimelineScroll(lastQueuedId: string | undefined) {
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const endOffset = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const isMotionReduced = useReducedMotion();

  const scrollToEnd = useCallback(() => {
    listRef.current?.scrollToOffset({ offset: endOffset.current, animated: !isMotionReduced });
  }, [isMotionReduced]);

  // The keyboard's inset lies at negative offsets on iOS. Android translates the content, which still ends at 0.
  const trackInsets = useCallback(({ top }: { top: number }) => {
    if (Platform.OS === 'ios') endOffset.current = -top;
  }, []);

  const trackOffset = useDebouncedCallback(
    (offset: number) => setIsAtEnd(offset - endOffset.current <= END_THRESHOLD),
    SCROLL_DEBOUNCE_MS,
  );

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    trackOffset(nativeEvent.contentOffset.y);
  }

  useEffect(() => {
    if (lastQueuedId) scrollToEnd();
  }, [lastQueuedId, scrollToEnd]);

  return { listRef, isAtEnd, scrollToEnd, trackScroll, trackInsets };
}
