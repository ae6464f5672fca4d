import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceCategory } from '@/api/generated';
import { ChipRadioGroup } from '@/components/ChipRadioGroup';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonCards } from '@/components/Skeleton';
import { CATEGORY_STYLES, PLACE_CATEGORIES } from '@/design/categories';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { useExploredArea } from '@/features/map/exploredArea';
import { useExploreMapAction } from '@/features/map/useExploreMapAction';
import { useNearbyOrigin } from '@/features/map/useNearbyOrigin';
import { OfferCard } from './OfferCard';
import { useNearbyOffers } from './offerQueries';

const CATEGORY_OPTIONS = [
  { value: undefined, label: 'All' },
  ...PLACE_CATEGORIES.map((value) => ({
    value,
    label: CATEGORY_STYLES[value].pluralLabel,
    icon: CATEGORY_STYLES[value].icon,
  })),
];

function OffersEmptyState({ category, onShowAll }: { category: PlaceCategory | undefined; onShowAll: () => void }) {
  const exploreMapAction = useExploreMapAction();
  return category ? (
    <EmptyState
      icon={CATEGORY_STYLES[category].icon}
      title="No offers of this kind"
      message="Other places nearby may have something for you."
      action={{ label: 'Show all offers', onPress: onShowAll }}
    />
  ) : (
    <EmptyState
      icon="pricetag"
      title="No offers here yet"
      message="When a café, restaurant or venue nearby has a deal, you'll find it here."
      action={exploreMapAction}
    />
  );
}

export function OffersScreen() {
  const { cityName } = useExploredArea();
  const { isOwnPosition } = useNearbyOrigin();
  const [category, setCategory] = useState<PlaceCategory>();
  const offers = useNearbyOffers(category);
  return (
    <Screen>
      <ScreenHeader title={cityName ? `Offers in ${cityName}` : 'Offers near you'} />
      <View style={styles.filter}>
        <ChipRadioGroup label="Category" options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
      </View>
      <PagedList
        key={category}
        query={offers}
        keyExtractor={({ id }) => id}
        renderItem={(offer) => <OfferCard offer={offer} hasDistance={isOwnPosition} />}
        skeleton={<SkeletonCards count={4} height={138} />}
        emptyState={<OffersEmptyState category={category} onShowAll={() => setCategory(undefined)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.sm } });
