import { z } from 'zod';
import type { Coordinates } from '../../lib/geo.ts';
import { coordinatesSchema } from '../../lib/schemas.ts';

const { lat: latSchema, lng: lngSchema } = coordinatesSchema.shape;

export const boundingBoxSchema = z
  .object({ west: lngSchema, south: latSchema, east: lngSchema, north: latSchema })
  .refine(({ south, north }) => south <= north, 'south must not exceed north')
  .meta({ id: 'BoundingBox', description: 'It crosses the antimeridian when `west` exceeds `east`.' });
export type BoundingBox = z.output<typeof boundingBoxSchema>;

/** The `bbox` query parameter. */
export const bboxSchema = z
  .string()
  .regex(/^[^,\s]+(,[^,\s]+){3}$/, 'must be west,south,east,north')
  .transform((text) => {
    const [west, south, east, north] = text.split(',').map(Number);
    return { west, south, east, north };
  })
  .pipe(boundingBoxSchema)
  .meta({ description: '`west,south,east,north` in degrees. It crosses the antimeridian when west exceeds east.' });

export function getLngSpan({ west, east }: BoundingBox): number {
  return west <= east ? Math.abs(east - west) : east - west + 360;
}

/** Brings a longitude that is less than one turn out of range back into -180 to 180. */
export function wrapLng(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - Math.sign(lng) * 360;
}

export function getBoundingBoxCenter(box: BoundingBox): Coordinates {
  return { lat: (box.south + box.north) / 2, lng: wrapLng(box.west + getLngSpan(box) / 2) };
}

/** One box, or one on each side of the antimeridian: PostgreSQL reorders the corners of a box that crosses it. */
export function splitBoundingBox(box: BoundingBox): BoundingBox[] {
  if (box.west <= box.east) return [box];
  return [
    { ...box, east: 180 },
    { ...box, west: -180 },
  ];
}

export function containsPosition(box: BoundingBox, { lat, lng }: Coordinates): boolean {
  return (
    lat >= box.south && lat <= box.north && splitBoundingBox(box).some(({ west, east }) => lng >= west && lng <= east)
  );
}

/** The smallest box around two nearby boxes, which may lie on opposite sides of the antimeridian. */
export function mergeBoundingBoxes(first: BoundingBox, second: BoundingBox): BoundingBox {
  return {
    west: wrapLng(second.west - first.west) < 0 ? second.west : first.west,
    south: Math.min(first.south, second.south),
    east: wrapLng(second.east - first.east) > 0 ? second.east : first.east,
    north: Math.max(first.north, second.north),
  };
}

/** The text form of PostgreSQL's `box` type. */
function formatSqlBox({ west, south, east, north }: BoundingBox): string {
  return `(${west},${south}),(${east},${north})`;
}

/** The `lat` and `lng` of the row at `alias` are in `box`. The statement must bind `buildBoundingBoxBindings(box)`. */
export function buildBoundingBoxCondition(alias: string, box: BoundingBox): string {
  const conditions = splitBoundingBox(box).map((_, index) => `point(${alias}.lng, ${alias}.lat) <@ $box${index}::box`);
  return `(${conditions.join(' OR ')})`;
}

export function buildBoundingBoxBindings(box: BoundingBox): Record<string, string> {
  return Object.fromEntries(splitBoundingBox(box).map((part, index) => [`box${index}`, formatSqlBox(part)]));
}
