import BottomSheet from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { MapContent } from '@/api/generated';
import { Column } from '@/components/layout';
import type { QueryState } from '@/components/QueryView';
import { SheetBackground, SheetHandle } from '@/components/SheetParts';
import { MOTION_DURATION_MS, SCREEN_GUTTER, spacing } from '@/design/tokens';
import type { AreaQuery } from '../mapQueries';
import { AreaLists } from './AreaLists';
import { AreaPrompt } from './AreaPrompt';
import { MapSheetHeader } from './MapSheetHeader';
import { PlaceCarousel, type HighlightProps } from './PlaceCarousel';
import { useCollapsedSheetHeight } from './sheetLayout';
import { useSheetExpansion } from './useSheetExpansion';

/** A swipe along the carousel must not drag the sheet. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-10, 10];
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

interface MapSheetProps extends HighlightProps {
  area: AreaQuery | undefined;
  contentQuery: QueryState<MapContent>;
  /** The expanded sheet ends here, which leaves the filters in reach. */
  topInset: number;
  onZoomOut: () => void;
}

export function MapSheet({ area, contentQuery, topInset, onZoomOut, ...highlight }: MapSheetProps) {
  const collapsedHeight = useCollapsedSheetHeight();
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  const { sheetRef, animatedIndex, isExpanded, snapSheet } = useSheetExpansion();
  const content = contentQuery.data;
  const busiestPlaces = content?.busiestPlaces ?? [];

  const summary =
    busiestPlaces.length > 0 ? (
      <PlaceCarousel places={busiestPlaces} {...highlight} />
    ) : (
      <Column isFlexible style={styles.prompt}>
        <AreaPrompt contentQuery={contentQuery} onBrowse={() => snapSheet(true)} onZoomOut={onZoomOut} />
      </Column>
    );

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={snapPoints}
      topInset={topInset}
      animatedIndex={animatedIndex}
      animateOnMount={false}
      animationConfigs={ANIMATION_CONFIG}
      activeOffsetY={DRAG_ACTIVATION_OFFSETS}
      enableDynamicSizing={false}
      backgroundComponent={SheetBackground}
      handleComponent={null}
    >
      <Column isFlexible={isExpanded} style={!isExpanded && { height: collapsedHeight, paddingBottom: spacing.md }}>
        <SheetHandle />
        <MapSheetHeader content={content} isExpanded={isExpanded} onToggle={() => snapSheet(!isExpanded)} />
        {isExpanded && area ? <AreaLists area={area} content={content} /> : summary}
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: SCREEN_GUTTER },
});
