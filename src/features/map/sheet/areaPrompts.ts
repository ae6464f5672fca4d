import { useNavigation } from '@react-navigation/native';
import type { EmptyStateProps } from '@/components/EmptyState';
import { CATEGORY_STYLES } from '@/design/categories';
import { updateMapFilters, useMapFilters } from '../mapFilters';

/** What to say, and to offer, when the viewport has no places. */
export function useEmptyAreaPrompt(): EmptyStateProps {
  const navigation = useNavigation();
  const { category } = useMapFilters();
  if (category) {
    const { icon, pluralLabel } = CATEGORY_STYLES[category];
    return {
      icon,
      title: `Nothing under ${pluralLabel}`,
      message: 'Zoom out, or clear the filter.',
      action: { label: 'Show all places', onPress: () => updateMapFilters({ category: undefined }) },
    };
  }
  return {
    icon: 'location',
    title: 'Know a good spot?',
    message: 'Help put this area on the map.',
    action: { label: 'Suggest a place', icon: 'add-circle', onPress: () => navigation.navigate('SuggestPlace') },
  };
}

/** For a viewport larger than a city, where only places are counted. */
export function useOverviewPrompt(): EmptyStateProps {
  const navigation = useNavigation();
  return {
    icon: 'earth',
    title: 'Zoom in for people and events',
    message: 'Tap a number, or jump to a city.',
    action: { label: 'Find a city', icon: 'search', onPress: () => navigation.navigate('Search') },
  };
}
