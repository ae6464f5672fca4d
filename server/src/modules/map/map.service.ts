import type { Context } from '../../context.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import { getViewerOrigin, type Viewer } from '../profiles/viewer.ts';
import { containsPosition } from './boundingBox.ts';
import { selectCells } from './cell.queries.ts';
import { MAX_CARD_COUNT, selectAreaPlaces, selectCityContent } from './map.queries.ts';
import type { AreaPlaceQuery, MapContent, MapPlace, MapQuery } from './map.schemas.ts';
import { serializeClusterMarker, serializePlaceCard, serializePlaceMarker } from './map.serializer.ts';
import { layOutMarkers, type GroupFrame } from './markerLayout.ts';
import { Viewport } from './viewport.ts';

function isSinglePlace({ placeCount, isDisplaced }: GroupFrame): boolean {
  return placeCount === 1 && !isDisplaced;
}

async function getOverviewContent({ database }: Context, query: MapQuery, viewport: Viewport): Promise<MapContent> {
  const { groupFrames } = layOutMarkers(viewport, await selectCells(database, query, viewport.zoom), []);
  return {
    places: [],
    clusters: groupFrames.map((frame) => serializeClusterMarker(viewport, frame)),
    busiestPlaces: [],
    goingCount: 0,
    isGoingCountPartial: true,
    cityName: null,
    timeZone: null,
    isBeyondCity: true,
  };
}

async function getCityContent(
  context: Context,
  viewer: Viewer,
  query: MapQuery,
  viewport: Viewport,
): Promise<MapContent> {
  const content = await selectCityContent(context, viewer.id, query, viewport.zoom);
  const { goingPlaces, city } = content;
  const { placeFrames, coveredPlaces, groupFrames } = layOutMarkers(viewport, content.cells, goingPlaces);
  const singlePlaces = groupFrames
    .filter(isSinglePlace)
    .flatMap(({ bounds }) => content.singlePlaces.find((place) => containsPosition(bounds, place)) ?? []);
  const origin = getViewerOrigin(viewer, query);
  return {
    places: [
      ...placeFrames.map(({ place, hasLabel }) => serializePlaceMarker(place, hasLabel)),
      ...[...singlePlaces, ...coveredPlaces].map((place) => serializePlaceMarker(place, false)),
    ],
    clusters: groupFrames
      .filter((frame) => !isSinglePlace(frame))
      .map((frame) => serializeClusterMarker(viewport, frame)),
    busiestPlaces: goingPlaces.slice(0, MAX_CARD_COUNT).map((place) => serializePlaceCard(context, place, origin)),
    goingCount: content.goingCount,
    isGoingCountPartial: content.isGoingCountPartial,
    cityName: city?.name ?? null,
    timeZone: city?.timeZone ?? null,
    isBeyondCity: false,
  };
}

export function getMapContent(context: Context, viewer: Viewer, query: MapQuery): Promise<MapContent> {
  const viewport = new Viewport(query.bbox);
  return viewport.isBeyondCity
    ? getOverviewContent(context, query, viewport)
    : getCityContent(context, viewer, query, viewport);
}

export async function listAreaPlaces(context: Context, viewer: Viewer, query: AreaPlaceQuery): Promise<Page<MapPlace>> {
  return buildPage(await selectAreaPlaces(context, viewer.id, query), ({ id }) => id);
}
