import type { MapStyleElement } from 'react-native-maps';
import type { Colors } from '@/design/colors';

/** A muted Google Maps style. Google's own places are hidden, so that the app's markers are the only ones. */
export function buildMapStyle(colors: Colors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: colors.borderStrong }] },
    { featureType: 'landscape.man_made', elementType: 'geometry.stroke', stylers: [{ color: colors.mapBuilding }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.mapPark }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mapRoad }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: colors.mapRail }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  ];
}
