import { useWindowDimensions } from 'react-native';
import { getMaxFontScale } from '@/design/typography';

const COLLAPSED_HEIGHT = 208;
/** The part of `COLLAPSED_HEIGHT` that grows with the text size. */
const COLLAPSED_TEXT_HEIGHT = 120;

/** Computed, not measured: it is also the map's padding, which must not change with the sheet's content. */
export function useCollapsedSheetHeight(): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale('body'));
  return COLLAPSED_HEIGHT + Math.max(fontScale - 1, 0) * COLLAPSED_TEXT_HEIGHT;
}
