import type { Geometry } from 'geojson';
import convertOsmToGeoJson from 'osm2geojson-lite';
import type { OsmElement, OsmMember, OsmPoint } from './osm.schemas.ts';
import type { OsmFeature } from './osmReader.ts';

type ElementsById = ReadonlyMap<string, OsmElement>;

/** A node or way with the coordinates that the file holds for it. */
interface Part {
  role: string;
  points: OsmPoint[];
}

export function formatSourceId(type: string, id: number): string {
  return `${type}/${id}`;
}

/** Omits missing nodes, because an extract clips the ways at its edge. */
function listPoints({ lat, lon, geometry, nodes = [] }: Partial<OsmElement>, elementsById: ElementsById): OsmPoint[] {
  if (lat !== undefined && lon !== undefined) return [{ lat, lon }];
  if (geometry) return geometry.filter((point) => point !== null);
  return nodes.flatMap((id) => listPoints(elementsById.get(formatSourceId('node', id)) ?? {}, elementsById));
}

/** Flattens nested relations. `visitedIds` ends a cycle. */
function listParts(members: OsmMember[], elementsById: ElementsById, visitedIds = new Set<string>()): Part[] {
  return members.flatMap((member) => {
    const sourceId = formatSourceId(member.type, member.ref);
    if (visitedIds.has(sourceId)) return [];
    visitedIds.add(sourceId);
    const element = elementsById.get(sourceId);
    if (element?.members) return listParts(element.members, elementsById, visitedIds);
    return [{ role: member.role, points: listPoints({ ...element, ...member }, elementsById) }];
  });
}

/** Joins ways at their ends: into polygons if one has the role `outer`, and otherwise into lines. */
function joinWays(ways: Part[]): Geometry | undefined {
  const members = ways.map(({ role, points }, index) => ({ type: 'way', ref: index, role, geometry: points }));
  const collection = convertOsmToGeoJson(
    { elements: [{ type: 'relation', id: 0, members }] },
    { completeFeature: true },
  );
  return collection.features[0]?.geometry;
}

function buildPoint(point: OsmPoint | undefined): Geometry | undefined {
  return point && { type: 'Point', coordinates: [point.lon, point.lat] };
}

/** Closed rings give an area. An open or clipped outline gives lines, and a single node a point. */
function buildGeometry(parts: Part[]): Geometry | undefined {
  const ways = parts.filter(({ points }) => points.length > 1);
  return (
    joinWays(ways.map(({ role, points }) => ({ role: role === 'inner' ? role : 'outer', points }))) ??
    joinWays(ways.map(({ points }) => ({ role: '', points }))) ??
    buildPoint(parts.flatMap(({ points }) => points)[0])
  );
}

/** Takes coordinates from the element itself, or from the elements that it refers to. */
export function buildFeature(element: OsmElement, elementsById: ElementsById): OsmFeature {
  const parts = element.members
    ? listParts(element.members, elementsById)
    : [{ role: 'outer', points: listPoints(element, elementsById) }];
  return {
    sourceId: formatSourceId(element.type, element.id),
    tags: element.tags ?? {},
    geometry: buildPoint(element.center) ?? buildGeometry(parts),
  };
}
