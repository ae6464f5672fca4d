import type { Context } from '../../context.ts';
import { getRoundedDistanceKm, type Coordinates } from '../../lib/geo.ts';
import { serializePhoto } from '../media/media.serializer.ts';
import type { GoingPlaceRow } from './map.queries.ts';
import type { ClusterMarker, MapPlace, PlaceCard, PlaceMarker } from './map.schemas.ts';
import type { GroupFrame } from './markerLayout.ts';
import type { Viewport } from './viewport.ts';

export function serializePlaceMarker(place: MapPlace, hasLabel: boolean): PlaceMarker {
  const { id, name, category, lat, lng, goingCount } = place;
  return { id, name, category, lat, lng, goingCount, hasLabel };
}

export function serializePlaceCard(context: Context, place: GoingPlaceRow, origin: Coordinates): PlaceCard {
  const { id, name, category, lat, lng, goingCount, offerTitle } = place;
  const distanceKm = getRoundedDistanceKm(origin, place);
  const previewPhotos = place.photoKeys.map((key) => serializePhoto(context, key));
  return { id, name, category, lat, lng, goingCount, offerTitle, distanceKm, previewPhotos };
}

export function serializeClusterMarker(viewport: Viewport, frame: GroupFrame): ClusterMarker {
  const { id, placeCount, bounds } = frame;
  const { lat, lng } = viewport.unprojectPoint(frame);
  return { id, lat, lng, placeCount, bounds, zoomTarget: viewport.canZoomIn ? viewport.getZoomTarget(bounds) : null };
}
