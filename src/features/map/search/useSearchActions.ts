import { useNavigation } from '@react-navigation/native';
import type { City, PlaceCategory, PlaceSearchResult } from '@/api/generated';
import { exploreArea } from '../cameraRequests';
import type { ExploredArea } from '../exploredArea';
import { updateMapFilters } from '../mapFilters';
import { addRecentSearch } from './recentSearches';

export function useSearchActions() {
  const navigation = useNavigation();
  const returnToMap = () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });

  function showArea(area: ExploredArea) {
    exploreArea(area);
    returnToMap();
  }

  function showCity(city: City) {
    addRecentSearch(city);
    showArea({ center: { lat: city.lat, lng: city.lng }, cityName: city.name });
  }

  function showCategory(category: PlaceCategory) {
    updateMapFilters({ category });
    returnToMap();
  }

  function openPlace(place: PlaceSearchResult) {
    addRecentSearch(place);
    navigation.navigate('PlaceDetail', { placeId: place.id });
  }

  function suggestPlace(name: string) {
    navigation.navigate('SuggestPlace', { name });
  }

  return { showArea, showCity, showCategory, openPlace, suggestPlace };
}
