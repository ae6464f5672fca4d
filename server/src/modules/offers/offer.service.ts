import type { Context } from '../../context.ts';
import { buildBoundedPage } from '../../http/boundedPage.ts';
import type { Page } from '../../http/pagination.ts';
import { getRoundedDistanceKm } from '../../lib/geo.ts';
import { getPublishedPlace } from '../places/place.service.ts';
import { getViewerOrigin, type Viewer } from '../profiles/viewer.ts';
import { selectNearbyOffers, selectPlaceOffers } from './offer.queries.ts';
import type { ActiveOffer, NearbyOffer, NearbyOfferQuery, PlaceOfferQuery } from './offer.schemas.ts';

export async function listNearbyOffers(
  context: Context,
  viewer: Viewer,
  query: NearbyOfferQuery,
): Promise<Page<NearbyOffer>> {
  const origin = getViewerOrigin(viewer, query);
  const rows = await selectNearbyOffers(context, origin, query);
  const offers = rows.map((offer) => ({ ...offer, distanceKm: getRoundedDistanceKm(origin, offer.place) }));
  return buildBoundedPage(offers, ({ id, place }) => ({ id, lat: place.lat, lng: place.lng }));
}

export async function listPlaceOffers(
  context: Context,
  placeId: string,
  query: PlaceOfferQuery,
): Promise<Page<ActiveOffer>> {
  const place = await getPublishedPlace(placeId);
  const rows = await selectPlaceOffers(context, place.id, query);
  return buildBoundedPage(rows, ({ validTo, id }) => ({ validTo, id }));
}
