import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import type { Partner } from '@/api/generated';
import { ChipRadioGroup } from '@/components/ChipRadioGroup';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { SkeletonCards } from '@/components/Skeleton';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { GoingMemberCard } from '@/features/places/GoingMemberCard';
import { ACTIVITY_OPTIONS, ACTIVITY_STYLES } from '@/features/plans/planLabels';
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
  return (
    <Column style={styles.activities}>
      <ChipRadioGroup
        label="Activity"
        options={[{ value: undefined, label: 'Anything' }, ...ACTIVITY_OPTIONS]}
        value={activityType}
        onChange={(value) => useListSelection.setState({ activityType: value })}
      />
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
