import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../http/pagination.ts';
import { coordinatesSchema, dateSchema, idSchema, originQuerySchema } from '../../lib/schemas.ts';
import { placeCategorySchema, placeSummarySchema } from '../places/place.schemas.ts';

const offerSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    details: z.string(),
    validFrom: dateSchema,
    validTo: dateSchema,
    remainingDayCount: z.int().meta({ description: "Days from today to `validTo` in the place's time zone." }),
  })
  .meta({ id: 'Offer' });
export type ActiveOffer = z.output<typeof offerSchema>;

const nearbyOfferSchema = z
  .object({ ...offerSchema.shape, place: placeSummarySchema, distanceKm: z.number() })
  .meta({ id: 'NearbyOffer' });
export type NearbyOffer = z.output<typeof nearbyOfferSchema>;

export const offerPageSchema = createPageSchema(offerSchema).meta({ id: 'OfferPage' });
export const nearbyOfferPageSchema = createPageSchema(nearbyOfferSchema).meta({ id: 'NearbyOfferPage' });

export const nearbyOfferQuerySchema = originQuerySchema.extend({
  category: placeCategorySchema.optional(),
  cursor: createCursorSchema(z.object({ ...coordinatesSchema.shape, id: idSchema })),
});
export type NearbyOfferQuery = z.output<typeof nearbyOfferQuerySchema>;

export const placeOfferQuerySchema = z.object({
  cursor: createCursorSchema(z.object({ validTo: dateSchema, id: idSchema })),
});
export type PlaceOfferQuery = z.output<typeof placeOfferQuerySchema>;
