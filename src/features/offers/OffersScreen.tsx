import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceCategory } from '@/api/generated';
import { Chip, ChipScroller } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonCards } from '@/components/Skeleton';
import { CATEGORY_STYLES } from '@/design/categories';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { PLACE_CATEGORIES } from '@/features/map/components/CategoryChips';
import { useExploredArea } from '@/features/map/exploredArea';
import { OfferCard } from './OfferCard';
import { useNearbyOffers } from './offerQueries';

interface CategoryFilterProps {
  category: PlaceCategory | undefined;
  onChange: (category: PlaceCategory | undefined) => void;
}

function CategoryFilter({ category, onChange }: CategoryFilterProps) {
  return (
    <View role="radiogroup" aria-label="Category" style={styles.filter}>
      <ChipScroller>
        <Chip role="radio" label="All" isSelected={!category} onPress={() => onChange(undefined)} />
        {PLACE_CATEGORIES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={CATEGORY_STYLES[option].pluralLabel}
            icon={CATEGORY_STYLES[option].icon}
            isSelected={option === category}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

function OffersEmptyState({ category, onChange }: CategoryFilterProps) {
  const navigation = useNavigation();
  return category ? (
    <EmptyState
      icon={CATEGORY_STYLES[category].icon}
      title="No offers of this kind"
      message="Other places nearby may have something for you."
      action={{ label: 'Show all offers', onPress: () => onChange(undefined) }}
    />
  ) : (
    <EmptyState
      icon="pricetag"
      title="No offers here yet"
      message="When a café, restaurant or venue nearby has a deal, you'll find it here."
      action={{
        label: 'Explore the map',
        icon: 'map',
        onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
      }}
    />
  );
}

export function OffersScreen() {
  const { cityName } = useExploredArea();
  const [category, setCategory] = useState<PlaceCategory>();
  const offers = useNearbyOffers(category);
  return (
    <Screen>
      <ScreenHeader title={cityName ? `Offers in ${cityName}` : 'Offers near you'} />
      <CategoryFilter category={category} onChange={setCategory} />
      <PagedList
        key={category}
        query={offers}
        keyExtractor={({ id }) => id}
        renderItem={(offer) => <OfferCard offer={offer} />}
        skeleton={<SkeletonCards count={4} height={138} />}
        emptyState={<OffersEmptyState category={category} onChange={setCategory} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.sm } });
