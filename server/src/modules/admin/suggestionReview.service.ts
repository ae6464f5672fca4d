import type { Context } from '../../context.ts';
import type { PlaceFields } from '../places/place.schemas.ts';
import { recordAction } from '../staff/audit.service.ts';
import { approveSuggestion, rejectSuggestion } from '../suggestions/suggestion.service.ts';

export function approvePlaceSuggestion(context: Context, staffId: string, suggestionId: string, fields: PlaceFields) {
  return context.database.runInTransaction(async () => {
    const placeId = await approveSuggestion(context, suggestionId, fields);
    await recordAction(context, staffId, 'approve_suggestion', { placeId });
  });
}

export function rejectPlaceSuggestion(context: Context, staffId: string, suggestionId: string): Promise<void> {
  return context.database.runInTransaction(async () => {
    await rejectSuggestion(context, suggestionId);
    await recordAction(context, staffId, 'reject_suggestion', { suggestionId });
  });
}
