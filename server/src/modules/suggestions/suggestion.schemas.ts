import { z } from 'zod';
import { createSingleLineSchema, idSchema, timestampSchema } from '../../lib/schemas.ts';
import { placeFieldsSchema, placeSummarySchema } from '../places/place.schemas.ts';
import { LIMITS } from '../rules/rules.constants.ts';

export const suggestionStatusSchema = z.enum(['pending', 'approved', 'rejected']).meta({ id: 'SuggestionStatus' });
export type SuggestionStatus = z.output<typeof suggestionStatusSchema>;

export const suggestionCreationSchema = placeFieldsSchema
  .omit({ address: true })
  .extend({ name: createSingleLineSchema({ min: 1, max: LIMITS.placeNameMaxLength }) })
  .meta({ id: 'PlaceSuggestionCreation' });
export type SuggestionCreation = z.output<typeof suggestionCreationSchema>;

export const suggestionSchema = placeSummarySchema
  .pick({ id: true, name: true, category: true, lat: true, lng: true })
  .extend({ status: suggestionStatusSchema, placeId: idSchema.nullable(), createdAt: timestampSchema })
  .meta({ id: 'PlaceSuggestion' });
export type Suggestion = z.output<typeof suggestionSchema>;
