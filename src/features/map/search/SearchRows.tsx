import type { City, PlaceSearchResult } from '@/api/generated';
import { CategoryTile, IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { CATEGORY_STYLES } from '@/design/categories';
import { joinDetails } from '@/lib/text';

export interface SearchHandlers {
  onPlacePress: (place: PlaceSearchResult) => void;
  onCityPress: (city: City) => void;
}

export function PlaceResultRow({
  place,
  onPress,
}: {
  place: PlaceSearchResult;
  onPress: SearchHandlers['onPlacePress'];
}) {
  return (
    <ListRow
      leading={<CategoryTile category={place.category} />}
      title={place.name}
      subtitle={joinDetails(CATEGORY_STYLES[place.category].label, place.address, place.cityName)}
      onPress={() => onPress(place)}
    />
  );
}

export function CityResultRow({ city, onPress }: { city: City; onPress: SearchHandlers['onCityPress'] }) {
  return (
    <ListRow
      leading={<IconTile icon="business" />}
      title={city.name}
      subtitle={joinDetails(city.region, city.country)}
      onPress={() => onPress(city)}
    />
  );
}
