import type { Context } from '../../context.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import type { Coordinates } from '../../lib/geo.ts';
import { buildNearbyBindings, buildNearbyCondition, NEARBY_RADIUS_DEGREES } from '../../lib/nearby.ts';
import { buildPlaceSummaryJson } from '../places/place.serializer.ts';
import type { ActiveOffer, NearbyOffer, NearbyOfferQuery, PlaceOfferQuery } from './offer.schemas.ts';

/** No time zone is further behind UTC. */
const EARLIEST_LOCAL_DATE = "(SELECT ($now::timestamptz AT TIME ZONE 'UTC' - interval '12 hours')::date)";

function buildLocalDateExpression(place: string): string {
  return `($now::timestamptz AT TIME ZONE ${place}.time_zone)::date`;
}

/** The `offers` row at `offer` is valid today in the time zone of its `place`. The statement must bind `$now`. */
export function buildActiveOfferCondition(offer: string, place: string): string {
  return `(
    ${offer}.ended_at IS NULL AND ${buildLocalDateExpression(place)} BETWEEN ${offer}.valid_from AND ${offer}.valid_to
  )`;
}

const OFFER_COLUMNS = `
  offer.id, offer.title, offer.details, offer.valid_from::text AS "validFrom", offer.valid_to::text AS "validTo",
  offer.valid_to - ${buildLocalDateExpression('place')} AS "remainingDayCount"`;

const ACTIVE_AT_PLACE_CONDITION = `
  place.id = offer.place_id AND place.status = 'published' AND ${buildActiveOfferCondition('offer', 'place')}`;

/** SQL for the chord from the origin on the unit sphere, by which the index of offers sorts. */
function buildChordExpression(lat: string, lng: string): string {
  return `get_unit_vector(${lat}, ${lng}) <-> get_unit_vector($originLat, $originLng)`;
}

/** Ends the index scan at the nearby radius. Without it, a category with few offers would read those of the whole world. */
const NEARBY_INDEX_CONDITION = `get_unit_vector(offer.lat, offer.lng)
  && cube_enlarge(get_unit_vector($originLat, $originLng), radians(${NEARBY_RADIUS_DEGREES}), 0)`;

/** The index cannot also sort by id, so the subquery keeps every offer that is as near as its last. */
export function selectNearbyOffers(
  { database, clock }: Context,
  origin: Coordinates,
  { category, cursor }: NearbyOfferQuery,
) {
  const chord = buildChordExpression('offer.lat', 'offer.lng');
  return database.selectPreparedRows<Omit<NearbyOffer, 'distanceKm'>>(
    `SELECT ${OFFER_COLUMNS}, ${buildPlaceSummaryJson('place')} AS place
     FROM (
       SELECT offer.*, ${chord} AS chord FROM offers offer JOIN places place ON ${ACTIVE_AT_PLACE_CONDITION}
       WHERE valid_to >= ${EARLIEST_LOCAL_DATE} AND ${NEARBY_INDEX_CONDITION}
         ${category ? 'AND place_category = $category' : ''}
         ${cursor ? `AND (${chord}, offer.id) > (${buildChordExpression('$lat', '$lng')}, $id)` : ''}
       ORDER BY chord FETCH FIRST ${PAGE_SIZE + 1} ROWS WITH TIES
     ) offer JOIN places place ON place.id = offer.place_id
     WHERE ${buildNearbyCondition('point(offer.lng, offer.lat)')}
     ORDER BY offer.chord, offer.id
     LIMIT ${PAGE_SIZE + 1}`,
    { now: clock.now(), category, ...cursor, ...buildNearbyBindings(origin) },
  );
}

export function selectPlaceOffers({ database, clock }: Context, placeId: string, { cursor }: PlaceOfferQuery) {
  return database.selectPreparedRows<ActiveOffer>(
    `SELECT ${OFFER_COLUMNS}
     FROM offers offer JOIN places place ON ${ACTIVE_AT_PLACE_CONDITION}
     WHERE offer.place_id = $placeId ${cursor ? 'AND (offer.valid_to, offer.id) > ($validTo, $id)' : ''}
     ORDER BY offer.valid_to, offer.id
     LIMIT ${PAGE_SIZE + 1}`,
    { now: clock.now(), placeId, ...cursor },
  );
}
