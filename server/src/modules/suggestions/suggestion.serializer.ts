import type { PlaceSuggestion } from './placeSuggestion.model.ts';
import type { Suggestion } from './suggestion.schemas.ts';

export function serializeSuggestion(suggestion: PlaceSuggestion): Suggestion {
  const { id, name, category, lat, lng, status, placeId, createdAt } = suggestion;
  return { id, name, category, lat, lng, status, placeId, createdAt: createdAt.toISOString() };
}
