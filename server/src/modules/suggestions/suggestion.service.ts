import { Op } from 'sequelize';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, getCreationSortKey, PAGE_SIZE, type Page, type TimeCursor } from '../../http/pagination.ts';
import type { PlaceFields } from '../places/place.schemas.ts';
import { createPlace } from '../places/place.service.ts';
import { PlaceSuggestion } from './placeSuggestion.model.ts';
import { suggestionErrors } from './suggestion.errors.ts';
import type { Suggestion, SuggestionCreation, SuggestionStatus } from './suggestion.schemas.ts';
import { serializeSuggestion } from './suggestion.serializer.ts';

/** A retry returns the pending suggestion instead of adding another to the moderators' queue. */
export async function createSuggestion(
  { clock }: Context,
  profileId: string,
  creation: SuggestionCreation,
): Promise<Suggestion> {
  const fields = { ...creation, profileId, status: 'pending' as const };
  const suggestion =
    (await PlaceSuggestion.findOne({ where: fields })) ??
    (await PlaceSuggestion.create({ ...fields, createdAt: clock.now() }));
  return serializeSuggestion(suggestion);
}

/** Oldest first. */
export async function listSuggestions(status: SuggestionStatus, cursor?: TimeCursor): Promise<Page<Suggestion>> {
  const afterCursor = cursor && {
    createdAt: { [Op.gte]: cursor.time },
    [Op.or]: [{ createdAt: { [Op.gt]: cursor.time } }, { id: { [Op.gt]: cursor.id } }],
  };
  const suggestions = await PlaceSuggestion.findAll({
    where: { status, ...afterCursor },
    order: ['createdAt', 'id'],
    limit: PAGE_SIZE + 1,
  });
  return buildPage(suggestions.map(serializeSuggestion), getCreationSortKey);
}

async function lockPendingSuggestion(suggestionId: string): Promise<PlaceSuggestion> {
  const suggestion = await PlaceSuggestion.findByPk(suggestionId, { lock: true });
  if (!suggestion) throw createNotFoundError('suggestion');
  if (suggestion.status !== 'pending') {
    throw suggestionErrors.create('suggestion_reviewed', `status (${suggestion.status}) is not pending`);
  }
  return suggestion;
}

/** Publishes a place with `fields`, the suggestion as the moderator corrected it, and returns the place's id. */
export function approveSuggestion(context: Context, suggestionId: string, fields: PlaceFields): Promise<string> {
  return context.database.runInTransaction(async () => {
    const suggestion = await lockPendingSuggestion(suggestionId);
    const { id: placeId } = await createPlace(context, fields);
    await suggestion.update({ status: 'approved', placeId });
    return placeId;
  });
}

export function rejectSuggestion({ database }: Context, suggestionId: string): Promise<void> {
  return database.runInTransaction(async () => {
    const suggestion = await lockPendingSuggestion(suggestionId);
    await suggestion.update({ status: 'rejected' });
  });
}
