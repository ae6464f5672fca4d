import type { Context } from '../../context.ts';
import { getBoundedPageSize } from '../../http/boundedPage.ts';
import { buildPage, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import { getRoundedDistanceKm } from '../../lib/geo.ts';
import { getPublishedPlace } from '../places/place.service.ts';
import { serializeProfileSummary } from '../profiles/profile.serializer.ts';
import { getViewerOrigin, type Viewer } from '../profiles/viewer.ts';
import { selectPartnerRows, selectPlaceGoingRows, type GoingRow } from './going.queries.ts';
import type { GoingMember, GoingQuery, Partner, PartnerQuery } from './going.schemas.ts';

function buildGoingPage<Item>(rows: GoingRow[], serializeRow: (row: GoingRow) => Item): Page<Item> {
  const items = rows.map(serializeRow);
  const pageSize = getBoundedPageSize(items, PAGE_SIZE);
  const { nextCursor } = buildPage(rows, ({ sortKey, profile }) => ({ sortKey, id: profile.id }), pageSize);
  return { items: items.slice(0, pageSize), nextCursor };
}

function serializeGoingMember(context: Context, row: GoingRow): GoingMember {
  const { date, dayPeriod, activityType, overlap, sharedInterests, relation } = row;
  const profile = serializeProfileSummary(context, row.profile);
  return { profile, date, dayPeriod, activityType, overlap, sharedInterests, relation };
}

export async function listGoingMembers(
  context: Context,
  viewer: Viewer,
  placeId: string,
  query: GoingQuery,
): Promise<Page<GoingMember>> {
  const place = await getPublishedPlace(placeId);
  const rows = await selectPlaceGoingRows(context, viewer.id, place.id, query);
  return buildGoingPage(rows, (row) => serializeGoingMember(context, row));
}

export async function listPartners(context: Context, viewer: Viewer, query: PartnerQuery): Promise<Page<Partner>> {
  const origin = getViewerOrigin(viewer, query);
  const rows = await selectPartnerRows(context, viewer.id, query);
  return buildGoingPage(rows, (row) => ({
    ...serializeGoingMember(context, row),
    place: row.place,
    distanceKm: getRoundedDistanceKm(origin, row.place),
  }));
}
