import type { Database } from '../../db/database.ts';
import { splitBoundingBox, type BoundingBox } from './boundingBox.ts';
import { buildAreaBindings, buildAreaCondition, buildCategoryCondition, type MapArea } from './mapArea.ts';

/** The last zoom in `place_cells`. A closer viewport holds few enough places to group them on each request. */
const MAX_PRECOMPUTED_ZOOM = 18;

export interface Cell {
  id: string;
  placeCount: number;
  latSum: number;
  lngSum: number;
  bounds: BoundingBox;
}

export type CellRow = [
  x: number,
  y: number,
  placeCount: number,
  latSum: number,
  lngSum: number,
  west: number,
  south: number,
  east: number,
  north: number,
];

/** Each column of the grid is one index range, so the cost depends on the number of cells, not of places. */
function buildPrecomputedSource(area: MapArea): string {
  const parts = splitBoundingBox(area.bbox);
  const overlapConditions = parts.map((_, index) => `box(point(west, south), point(east, north)) && $box${index}::box`);
  return `
    SELECT * FROM place_cells cell
    WHERE zoom = $zoom
      AND x = ANY (ARRAY(
        SELECT generate_series(get_cell_x(part.west, $zoom), get_cell_x(part.east, $zoom))
        FROM json_to_recordset($parts) part (west float8, east float8)
      ))
      AND y BETWEEN get_cell_y($north, $zoom) AND get_cell_y($south, $zoom)
      AND (${overlapConditions.join(' OR ')}) AND ${buildCategoryCondition('cell', area)}`;
}

function buildPlaceSource(area: MapArea): string {
  return `
    SELECT get_cell_x(lng, $zoom) AS x, get_cell_y(lat, $zoom) AS y, 1 AS place_count, lat AS lat_sum, lng AS lng_sum,
      lng AS west, lat AS south, lng AS east, lat AS north
    FROM places place WHERE status = 'published' AND ${buildAreaCondition('place', area)}`;
}

/** SQL that selects the area's cells, with their categories added up. The statement must bind `buildCellBindings`. */
export function buildCellQuery(area: MapArea, zoom: number): string {
  return `
    SELECT x, y, sum(place_count) AS place_count, sum(lat_sum) AS lat_sum, sum(lng_sum) AS lng_sum,
      min(west) AS west, min(south) AS south, max(east) AS east, max(north) AS north
    FROM (${zoom <= MAX_PRECOMPUTED_ZOOM ? buildPrecomputedSource(area) : buildPlaceSource(area)}) cell
    GROUP BY x, y ORDER BY x, y`;
}

/** SQL for a JSON array of `CellRow`. The statement must name `buildCellQuery` as `cell`. */
export const CELLS_JSON =
  'to_json(ARRAY(SELECT ARRAY[x, y, place_count, lat_sum, lng_sum, west, south, east, north] FROM cell))';

export function buildCellBindings(area: MapArea, zoom: number) {
  return { ...buildAreaBindings(area), ...area.bbox, zoom, parts: JSON.stringify(splitBoundingBox(area.bbox)) };
}

export function parseCells(rows: CellRow[], zoom: number): Cell[] {
  return rows.map(([x, y, placeCount, latSum, lngSum, west, south, east, north]) => ({
    id: `${zoom}/${x}/${y}`,
    placeCount,
    latSum,
    lngSum,
    bounds: { west, south, east, north },
  }));
}

export async function selectCells(database: Database, area: MapArea, zoom: number): Promise<Cell[]> {
  const sql = `WITH cell AS (${buildCellQuery(area, zoom)}) SELECT ${CELLS_JSON} AS cells`;
  const [row] = await database.selectPreparedRows<{ cells: CellRow[] }>(sql, buildCellBindings(area, zoom));
  return parseCells(row?.cells ?? [], zoom);
}
