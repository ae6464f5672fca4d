import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

/** A ref for the `PagedList` or `ScrollBody` of a tab, which scrolls to the top when the tab is pressed again. */
export function useTabScrollRef() {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  return scrollRef;
}
