import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../http/pagination.ts';
import { idSchema, originQuerySchema } from '../../lib/schemas.ts';
import { photoSchema } from '../media/media.schemas.ts';
import { placeCategorySchema, placeSummarySchema } from '../places/place.schemas.ts';
import { goingFiltersSchema } from '../plans/going.schemas.ts';
import { bboxSchema, boundingBoxSchema } from './boundingBox.ts';
import { Viewport } from './viewport.ts';

const mapFiltersSchema = goingFiltersSchema
  .pick({ date: true, intent: true })
  .extend({ bbox: bboxSchema, category: placeCategorySchema.optional() });
export type MapFilters = z.output<typeof mapFiltersSchema>;

export const mapQuerySchema = mapFiltersSchema.extend(originQuerySchema.shape);
export type MapQuery = z.output<typeof mapQuerySchema>;

export const areaPlaceQuerySchema = mapFiltersSchema.extend({
  bbox: bboxSchema.refine((box) => !new Viewport(box).isBeyondCity, 'must not be larger than a city'),
  cursor: createCursorSchema(idSchema),
});
export type AreaPlaceQuery = z.output<typeof areaPlaceQuerySchema>;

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
    description: 'A tap fits the map to `zoomTarget`. When that is null, pass `bounds` to `listAreaPlaces`.',
  });
export type ClusterMarker = z.output<typeof clusterMarkerSchema>;

const placeCardSchema = mapPlaceSchema
  .extend({ distanceKm: z.number(), previewPhotos: z.array(photoSchema), offerTitle: z.string().nullable() })
  .meta({ id: 'PlaceCard' });
export type PlaceCard = z.output<typeof placeCardSchema>;

export const mapContentSchema = z
  .object({
    places: z.array(placeMarkerSchema).meta({ description: 'Those that a busier place covers come last.' }),
    clusters: z.array(clusterMarkerSchema),
    busiestPlaces: z.array(placeCardSchema),
    goingCount: z.int().meta({ description: 'Members going to places in the viewport, each counted once.' }),
    isGoingCountPartial: z.boolean().meta({ description: 'Only the busiest places were counted.' }),
    cityName: z.string().nullable(),
    timeZone: z.string().nullable().meta({ description: "The city's zone, which decides the date of today there." }),
    isBeyondCity: z.boolean().meta({ description: 'The viewport is larger than a city, so it has only clusters.' }),
  })
  .meta({ id: 'MapContent' });
export type MapContent = z.output<typeof mapContentSchema>;
