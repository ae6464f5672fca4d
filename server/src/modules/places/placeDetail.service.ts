import type { Context } from '../../context.ts';
import { getRoundedDistanceKm } from '../../lib/geo.ts';
import { selectGoingCounts } from '../plans/going.queries.ts';
import { listOwnPlans } from '../plans/plan.service.ts';
import { DEFAULT_ACTIVITY_TYPES } from '../plans/planFields.ts';
import { getPlanDateRange } from '../plans/planWindow.ts';
import { getViewerOrigin, type Viewer } from '../profiles/viewer.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import { serializePlaceSummary } from './place.serializer.ts';
import { getPublishedPlace } from './place.service.ts';
import type { PlaceDetail, PlaceDetailQuery } from './placeDetail.schemas.ts';

export async function getPlaceDetail(
  context: Context,
  viewer: Viewer,
  placeId: string,
  query: PlaceDetailQuery,
): Promise<PlaceDetail> {
  const place = await getPublishedPlace(placeId, { include: 'city' });
  const [goingCounts, activePlans] = await Promise.all([
    selectGoingCounts(context, viewer.id, placeId, query),
    listOwnPlans(context, viewer.id),
  ]);
  return {
    ...serializePlaceSummary(place),
    ...goingCounts,
    ...getPlanDateRange(context.clock.now(), place.timeZone),
    cityName: place.city?.name ?? null,
    distanceKm: getRoundedDistanceKm(getViewerOrigin(viewer, query), place),
    ownPlans: activePlans.filter((plan) => plan.place.id === placeId),
    defaultActivityType: DEFAULT_ACTIVITY_TYPES[place.category],
    canCreatePlan: activePlans.length < LIMITS.maxActivePlanCount,
  };
}
