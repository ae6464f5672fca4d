import { useNavigation } from '@react-navigation/native';
import type { MapPlace } from '@/api/generated';
import { useMapFilters } from '../mapFilters';

/** Opens a place under the map's filters, so that its Going list is as long as its marker says. */
export function useOpenPlace(): (place: MapPlace) => void {
  const navigation = useNavigation();
  const { date, intent } = useMapFilters();
  return ({ id }) =>
    navigation.navigate('PlaceDetail', { placeId: id, ...(date && { date }), ...(intent && { intent }) });
}
