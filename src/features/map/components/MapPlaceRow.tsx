import type { MapPlace } from '@/api/generated';
import { CategoryTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { CATEGORY_STYLES } from '@/design/categories';
import { joinDetails } from '@/lib/text';
import { formatGoingCount } from '../mapLabels';

export function MapPlaceRow({ place, onPress }: { place: MapPlace; onPress: (place: MapPlace) => void }) {
  const { name, category, goingCount } = place;
  return (
    <ListRow
      leading={<CategoryTile category={category} />}
      title={name}
      subtitle={joinDetails(CATEGORY_STYLES[category].label, goingCount > 0 && formatGoingCount(goingCount))}
      onPress={() => onPress(place)}
    />
  );
}
