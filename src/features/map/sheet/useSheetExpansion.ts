import type BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHardwareBack } from '@/components/useHardwareBack';

/** The list replaces the carousel early in a drag, so that the rising sheet is never bare. */
const EXPANSION_THRESHOLD = 0.1;

/** Whether the map's sheet shows its list. A drag or a button changes that, and Android's back button collapses it. */
export function useSheetExpansion() {
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(0);
  const isFocused = useIsFocused();
  const [isExpanded, setIsExpanded] = useState(false);

  function snapSheet(shouldExpand: boolean) {
    setIsExpanded(shouldExpand);
    sheetRef.current?.snapToIndex(shouldExpand ? 1 : 0);
  }

  useAnimatedReaction(
    () => animatedIndex.get() > EXPANSION_THRESHOLD,
    (isRaised, wasRaised) => {
      if (isRaised !== wasRaised) scheduleOnRN(setIsExpanded, isRaised);
    },
  );

  useHardwareBack(isExpanded && isFocused, () => snapSheet(false));

  return { sheetRef, animatedIndex, isExpanded, snapSheet };
}
