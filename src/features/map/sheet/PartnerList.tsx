import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import type { ActivityType, Partner } from '@/api/generated';
import { Chip, ChipScroller } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { SkeletonCards } from '@/components/Skeleton';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { GoingMemberCard } from '@/features/places/GoingMemberCard';
import { ACTIVITY_STYLES, ACTIVITY_TYPES } from '@/features/plans/planLabels';
import { formatDistance, joinDetails } from '@/lib/text';
import { updateMapFilters } from '../mapFilters';
import { usePartners, type AreaQuery } from '../mapQueries';
import { useDistanceOrigin } from '../useDistanceOrigin';
import { useListSelection } from './listSelection';

function renderPartner(partner: Partner) {
  const { activityType, place, distanceKm } = partner;
  const detail = joinDetails(`${ACTIVITY_STYLES[activityType].label} at ${place.name}`, formatDistance(distanceKm));
  return <GoingMemberCard member={partner} place={place} detail={detail} />;
}

function ActivityChips() {
  const { activityType } = useListSelection();
  const selectActivity = (value?: ActivityType) => useListSelection.setState({ activityType: value });
  return (
    <Column role="radiogroup" aria-label="Activity" style={styles.activities}>
      <ChipScroller>
        <Chip role="radio" label="Anything" isSelected={!activityType} onPress={() => selectActivity()} />
        {ACTIVITY_TYPES.map((type) => (
          <Chip
            key={type}
            role="radio"
            {...ACTIVITY_STYLES[type]}
            isSelected={type === activityType}
            onPress={() => selectActivity(type)}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}

/** Who has a plan in `area`, by activity. The map's own date filter, above the sheet, selects the day. */
export function PartnerList({ area }: { area: AreaQuery }) {
  const { activityType } = useListSelection();
  const query = usePartners({ ...area, ...useDistanceOrigin(), activityType });
  const SheetScrollView = useBottomSheetScrollableCreator();
  const emptyAction = area.date
    ? { label: 'Try any day', onPress: () => updateMapFilters({ date: undefined }) }
    : { label: 'Pick a place', onPress: () => useListSelection.setState({ listName: 'places' }) };

  return (
    <PagedList
      query={query}
      header={<ActivityChips />}
      keyExtractor={({ profile }) => profile.id}
      renderItem={renderPartner}
      renderScrollComponent={SheetScrollView}
      skeleton={<SkeletonCards height={104} />}
      emptyState={
        <EmptyState
          isCompact
          icon={activityType ? ACTIVITY_STYLES[activityType].icon : 'people'}
          title="No one here yet"
          message="Make a plan of your own, and people up for the same will find you."
          action={emptyAction}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  activities: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.xs },
});
