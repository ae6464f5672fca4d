import { Sheet, type SheetProps } from '@/components/Sheet';
import { useOpenPlace } from '../hooks/useOpenPlace';
import type { AreaQuery } from '../mapQueries';
import { ClusterPlaceList } from './ClusterPlaceList';

export function ClusterSheet({ area, ...sheet }: Pick<SheetProps, 'isOpen' | 'onClose'> & { area?: AreaQuery }) {
  const openPlace = useOpenPlace();
  return (
    <Sheet {...sheet} title="Places at this spot">
      {area && (
        <ClusterPlaceList
          area={area}
          onPlacePress={(place) => {
            sheet.onClose();
            openPlace(place);
          }}
        />
      )}
    </Sheet>
  );
}
