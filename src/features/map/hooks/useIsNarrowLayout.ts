import { useWindowDimensions } from 'react-native';

/** In points, at the default text size. */
const MIN_REGULAR_WIDTH = 360;

/** Whether a small phone or large text leaves no room for the map's full labels. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
