import { CRS, latLng, Util, type LatLng, type Map as LeafletMap } from 'leaflet';
import type { MapCamera, MapViewport, MapViewProps } from '@/platform/mapView';

type Padding = NonNullable<MapViewProps['padding']>;

const wrapLongitude = (lng: number) => Util.wrapNum(lng, [-180, 180], true);

/** Returns the centre of the whole map that puts `center` in the middle of the uncovered area. */
export function getMapCenter({ center, zoom }: MapCamera, { top, bottom }: Padding): LatLng {
  const point = CRS.EPSG3857.latLngToPoint(latLng(center.lat, center.lng), zoom);
  return CRS.EPSG3857.pointToLatLng(point.add([0, (bottom - top) / 2]), zoom);
}

export function getViewport(map: LeafletMap, { top, bottom }: Padding): MapViewport {
  const { x: width, y: height } = map.getSize();
  const northWest = map.containerPointToLatLng([0, top]);
  const southEast = map.containerPointToLatLng([width, height - bottom]);
  const { lat, lng } = map.containerPointToLatLng([width / 2, (top + height - bottom) / 2]).wrap();
  return {
    center: { lat, lng },
    zoom: map.getZoom(),
    bounds: {
      west: wrapLongitude(northWest.lng),
      south: southEast.lat,
      east: wrapLongitude(southEast.lng),
      north: northWest.lat,
    },
  };
}
