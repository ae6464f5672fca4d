import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChipScroller } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { LoadFailureNotice } from '@/components/LoadFailureNotice';
import { OfflineBanner } from '@/components/OfflineBanner';
import type { QueryState } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles } from '@/design/theme';
import { FLOATING_SHADOW, radii, SCREEN_GUTTER, sizes, spacing } from '@/design/tokens';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { CoinPill } from '@/features/wallet/CoinPill';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { updateMapFilters, useHasIntentFilter, useMapFilters } from '../mapFilters';
import { AREA_FAILURE_TITLE, formatSnapshotAge, SEARCH_LABEL } from '../mapLabels';
import { useMapSnapshot } from '../mapSnapshot';
import { CategoryChips } from './CategoryChips';
import { DateFilter } from './DateFilter';
import { IntentFilter } from './IntentFilter';

/** Below the status bar and without a banner. */
export const MAP_HEADER_HEIGHT = sizes.input + sizes.touchTarget + 3 * spacing.xs;

interface MapHeaderProps {
  contentQuery: QueryState<unknown>;
  onHeightChange: (height: number) => void;
}

export function MapHeader({ contentQuery, onHeightChange }: MapHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const filters = useMapFilters();
  const hasIntentFilter = useHasIntentFilter();
  const snapshot = useMapSnapshot();
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <Column
      gap="xs"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.header, { paddingTop: insets.top + spacing.xs }]}
    >
      <Row gap="xs">
        <Touchable aria-label={SEARCH_LABEL} onPress={() => navigation.navigate('Search')} style={styles.searchBar}>
          <Icon name="search" size={18} color="textSecondary" />
          <Text color="textSecondary" numberOfLines={1}>
            {isNarrowLayout ? 'Search' : SEARCH_LABEL}
          </Text>
        </Touchable>
        <CoinPill isFloating />
        <NotificationBell isFloating />
      </Row>
      <ChipScroller>
        <DateFilter value={filters.date} onChange={(date) => updateMapFilters({ date })} />
        {hasIntentFilter && <IntentFilter value={filters.intent} onChange={(intent) => updateMapFilters({ intent })} />}
        <CategoryChips value={filters.category} onChange={(category) => updateMapFilters({ category })} />
      </ChipScroller>
      {snapshot && (
        <>
          <OfflineBanner detail={formatSnapshotAge(snapshot.loadedAt)} />
          <LoadFailureNotice query={contentQuery} title={AREA_FAILURE_TITLE} />
        </>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.xs, pointerEvents: 'box-none' },
  searchBar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.input,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
