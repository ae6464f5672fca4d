import type { ReactNode } from 'react';
import { CategoryTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/List.tsx';
import { Tag } from '../../components/Tag.tsx';
import { formatPlaceDetails, type ListedPlace } from './placeLabels.ts';

/** Without an `action`, the row opens the place. */
export function PlaceRow({ place, action }: { place: ListedPlace; action?: ReactNode }) {
  return (
    <ListRow
      path={action ? undefined : `/places/${place.id}`}
      leading={<CategoryTile category={place.category} />}
      title={place.name}
      tags={place.status === 'hidden' && <Tag tone="accent" label="Hidden" />}
      subtitle={formatPlaceDetails(place)}
      trailing={action}
    />
  );
}
