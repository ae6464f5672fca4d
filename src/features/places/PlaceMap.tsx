import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Coordinates, PlaceSummary } from '@/api/generated';
import { CategoryPin } from '@/components/CategoryPin';
import { HERO_OVERLAP } from '@/components/HeroPanel';
import { buildPositionMarker } from '@/features/map/markers/markerVariants';
import { useServices } from '@/platform/services';

const PLACE_ZOOM = 16.5;
/** Fits a circle of the check-in radius. */
const CIRCLE_ZOOM = 15.2;
const PIN_SIZE = 46;

interface PlaceMapProps {
  place: PlaceSummary;
  radiusMeters?: number;
  ownPosition?: Coordinates;
}

/** A static map of one place, as the hero of a `HeroPanel`. */
export function PlaceMap({ place, radiusMeters, ownPosition }: PlaceMapProps) {
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const center = { lat: place.lat, lng: place.lng };
  const marker = {
    id: place.id,
    position: center,
    accessibilityLabel: `${place.name} on the map`,
    content: <CategoryPin category={place.category} size={PIN_SIZE} />,
    contentKey: place.category,
  };

  return (
    <MapView
      isStatic
      initialCamera={{ center, zoom: radiusMeters ? CIRCLE_ZOOM : PLACE_ZOOM }}
      markers={ownPosition ? [marker, buildPositionMarker(ownPosition)] : [marker]}
      circle={radiusMeters ? { center, radiusMeters } : undefined}
      padding={{ top: insets.top, bottom: HERO_OVERLAP }}
    />
  );
}
