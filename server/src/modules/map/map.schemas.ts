import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../http/pagination.ts';
import { idSchema, originQuerySchema } from '../../lib/schemas.ts';
import { photoSchema } from '../media/media.schemas.ts';
import { placeCategorySchema, placeSummarySchema } from '../places/place.schemas.ts';
import { goingFiltersSchema } from '../plans/going.schemas.ts';
import { bboxSchema, boundingBoxSchema, getLngSpan } from './boundingBox.ts';

const MAX_CLUSTER_SPAN_DEGREES = 0.02;

const mapFiltersSchema = goingFiltersSchema
  .pick({ date: true, intent: true })
  .extend({ bbox: bboxSchema, category: placeCategorySchema.optional() });
export type MapFilters = z.output<typeof mapFiltersSchema>;

export const mapQuerySchema = mapFiltersSchema.extend(originQuerySchema.shape);
export type MapQuery = z.output<typeof mapQuerySchema>;

export const clusterQuerySchema = mapFiltersSchema.extend({
  bbox: bboxSchema.refine(
    (box) => Math.max(getLngSpan(box), box.north - box.south) <= MAX_CLUSTER_SPAN_DEGREES,
    `must not span more than ${MAX_CLUSTER_SPAN_DEGREES} degrees`,
  ),
  cursor: createCursorSchema(idSchema),
});
export type ClusterQuery = z.output<typeof clusterQuerySchema>;

const mapPlaceSchema = placeSummarySchema
  .pick({ id: true, name: true, category: true, lat: true, lng: true })
  .extend({ goingCount: z.int().meta({ description: 'The length of the Going list under the same filters.' }) })
  .meta({ id: 'MapPlace' });
export type MapPlace = z.output<typeof mapPlaceSchema>;

export const mapPlacePageSchema = createPageSchema(mapPlaceSchema);

const placeMarkerSchema = mapPlaceSchema
  .extend({ hasLabel: z.boolean().meta({ description: 'There is room for the wide "5 going" marker.' }) })
  .meta({ id: 'PlaceMarker' });
export type PlaceMarker = z.output<typeof placeMarkerSchema>;

const clusterMarkerSchema = z
  .object({
    id: z.string().meta({ description: 'Stays the same while the map pans.' }),
    lat: z.number(),
    lng: z.number(),
    placeCount: z.int(),
    bounds: boundingBoxSchema,
    zoomTarget: boundingBoxSchema.or(z.null()),
  })
  .meta({
    id: 'ClusterMarker',
    description: 'A tap fits the map to `zoomTarget`. When that is null, pass `bounds` to `listClusterPlaces`.',
  });
export type ClusterMarker = z.output<typeof clusterMarkerSchema>;

const placeCardSchema = mapPlaceSchema
  .extend({ distanceKm: z.number(), previewPhotos: z.array(photoSchema), offerTitle: z.string().nullable() })
  .meta({ id: 'PlaceCard' });
export type PlaceCard = z.output<typeof placeCardSchema>;

export const mapContentSchema = z
  .object({
    places: z.array(placeMarkerSchema),
    clusters: z.array(clusterMarkerSchema),
    busiestPlaces: z.array(placeCardSchema).meta({ description: 'One that a busier place covers has no marker.' }),
    goingCount: z.int().meta({ description: 'Members going to places in the viewport, each counted once.' }),
    isGoingCountPartial: z.boolean().meta({ description: 'Only the busiest places were counted.' }),
    cityName: z.string().nullable(),
    isBeyondCity: z.boolean().meta({ description: 'The viewport is larger than a city, so it has only clusters.' }),
  })
  .meta({ id: 'MapContent' });
export type MapContent = z.output<typeof mapContentSchema>;
