import type { Context } from '../../context.ts';
import { buildBoundedPage } from '../../http/boundedPage.ts';
import type { Page } from '../../http/pagination.ts';
import { Viewport } from '../map/viewport.ts';
import { getPublishedPlace } from '../places/place.service.ts';
import { getViewerOrigin, type Viewer } from '../profiles/viewer.ts';
import type { EventListQuery, EventSummary, OwnEventQuery } from './event.schemas.ts';
import { serializeEventSummary } from './event.serializer.ts';
import {
  buildNearbyFilter,
  buildOwnFilter,
  buildPlaceFilter,
  buildSharedFilter,
  selectEventRows,
  type EventFilter,
} from './eventList.queries.ts';
import { selectEventMarkers } from './eventMarker.queries.ts';
import type { EventMarker, EventMarkerQuery } from './eventMarker.schemas.ts';

async function listEvents(
  context: Context,
  viewer: Viewer,
  filter: EventFilter,
  query: EventListQuery,
): Promise<Page<EventSummary>> {
  const origin = getViewerOrigin(viewer, query);
  const rows = await selectEventRows(context, viewer.id, filter, query.cursor);
  const events = rows.map((row) => serializeEventSummary(context, row, viewer, origin));
  return buildBoundedPage(events, ({ startsAt, id }) => ({ time: startsAt, id }));
}

export function listNearbyEvents(context: Context, viewer: Viewer, query: EventListQuery) {
  return listEvents(context, viewer, buildNearbyFilter(getViewerOrigin(viewer, query)), query);
}

export function listOwnEvents(context: Context, viewer: Viewer, query: OwnEventQuery) {
  return listEvents(context, viewer, buildOwnFilter(query), query);
}

export async function listPlaceEvents(context: Context, viewer: Viewer, placeId: string, query: EventListQuery) {
  const place = await getPublishedPlace(placeId);
  return listEvents(context, viewer, buildPlaceFilter(place.id), query);
}

export async function listEventMarkers(
  context: Context,
  viewerId: string,
  query: EventMarkerQuery,
): Promise<EventMarker[]> {
  if (new Viewport(query.bbox).isBeyondCity) return [];
  const rows = await selectEventMarkers(context, viewerId, query);
  return rows.map((row) => ({ ...row, startsAt: row.startsAt.toISOString() }));
}

/** The active events that both the viewer and the member host or have joined. */
export function listSharedEvents(context: Context, viewer: Viewer, memberId: string, query: EventListQuery) {
  return listEvents(context, viewer, buildSharedFilter(memberId), query);
}
