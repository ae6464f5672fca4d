import { useQuery } from '@tanstack/react-query';
import { searchPlacesAndCities, type PlaceSearchResult } from '../../api/generated';

export const PLACE_SEARCH_HINT = 'For a common name, add the city after a comma, like “Espresso House, Helsinki”.';

async function findCityPosition(cityName: string) {
  const { cities } = await searchPlacesAndCities({ query: { q: cityName, kind: 'cities' } });
  return cities[0] && { lat: cities[0].lat, lng: cities[0].lng };
}

/** "Name, city" searches around that city. If there is no such city, the comma is part of the name. */
async function searchPlaces(text: string): Promise<PlaceSearchResult[]> {
  const [, name, cityName] = /^(.*\S)\s*,\s*(\S.*)$/.exec(text) ?? [];
  const origin = cityName && (await findCityPosition(cityName));
  const query = name && origin ? { q: name, ...origin } : { q: text };
  return (await searchPlacesAndCities({ query: { ...query, kind: 'places' } })).places;
}

export function usePlaceSearch(text: string) {
  return useQuery({
    queryKey: ['searchPlacesAndCities', text],
    queryFn: () => searchPlaces(text),
    enabled: text !== '',
  });
}
