import { z } from 'zod';
import { coordinatesSchema } from '../../lib/schemas.ts';

const { lat: latitudeSchema, lng: longitudeSchema } = coordinatesSchema.shape;
const pointSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type OsmPoint = z.output<typeof pointSchema>;

const shapeSchema = pointSchema.partial().extend({
  /** Overpass adds the last two. Any other type would give a known place a new source id. */
  type: z.enum(['node', 'way', 'relation', 'area', 'count']),
  /** `out geom(bbox)` writes null for a point outside the box. */
  geometry: z.array(pointSchema.nullable()).optional(),
});

const memberSchema = shapeSchema.extend({ ref: z.int(), role: z.string() });
export type OsmMember = z.output<typeof memberSchema>;

const elementSchema = shapeSchema.extend({
  id: z.int(),
  tags: z.record(z.string(), z.string()).optional(),
  center: pointSchema.optional(),
  nodes: z.array(z.int()).optional(),
  members: z.array(memberSchema).optional(),
});
export type OsmElement = z.output<typeof elementSchema>;

export const overpassResponseSchema = z.object({ elements: z.array(elementSchema), remark: z.string().optional() });

const positionSchema = z.tuple([longitudeSchema, latitudeSchema], z.number());
const lineSchema = z.array(positionSchema).min(2);
const polygonSchema = z.array(z.array(positionSchema).min(4)).min(1);
const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.array(positionSchema) }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema) }),
]);

export const featureCollectionSchema = z.object({
  features: z.array(
    z.object({
      id: z.string('expected an OpenStreetMap id such as node/123').regex(/^(node|way|relation)\/\d+$/),
      properties: z.record(z.string(), z.unknown()).nullable(),
      geometry: geometrySchema.nullable(),
    }),
  ),
});
