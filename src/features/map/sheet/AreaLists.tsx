import { StyleSheet } from 'react-native';
import type { MapContent } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { PlaceAttribution } from '../components/PlaceAttribution';
import type { AreaQuery } from '../mapQueries';
import { AreaPlaceList } from './AreaPlaceList';
import { useOverviewPrompt } from './areaPrompts';
import { useListSelection } from './listSelection';
import { PartnerList } from './PartnerList';

const LIST_OPTIONS = [
  { value: 'places', label: 'Places' },
  { value: 'people', label: 'People' },
] as const;

export function AreaLists({ area, content }: { area: AreaQuery; content: MapContent | undefined }) {
  const { listName } = useListSelection();
  const overviewPrompt = useOverviewPrompt();
  if (content?.isBeyondCity) return <EmptyState isCompact {...overviewPrompt} />;

  return (
    <Column isFlexible>
      <Column style={styles.switcher}>
        <SegmentedControl
          label="List"
          options={LIST_OPTIONS}
          value={listName}
          onChange={(value) => useListSelection.setState({ listName: value })}
        />
      </Column>
      {listName === 'places' ? (
        <AreaPlaceList area={area} busiestPlaces={content?.busiestPlaces ?? []} />
      ) : (
        <PartnerList area={area} />
      )}
      <Column style={styles.attribution}>
        <PlaceAttribution />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.sm },
  attribution: { paddingVertical: spacing.xxs },
});
