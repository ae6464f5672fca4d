import { useNavigation } from '@react-navigation/native';
import type { ButtonProps } from '@/components/Button';

/** The next step of an empty state that has none of its own. */
export function useExploreMapAction(): ButtonProps {
  const navigation = useNavigation();
  return {
    label: 'Explore the map',
    icon: 'map',
    onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
  };
}
