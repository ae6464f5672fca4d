import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { selectProfileCard, type ProfileCardRow } from './profileCard.queries.ts';
import type { ProfileCard } from './profileCard.schemas.ts';
import { serializeProfileCard } from './profileCard.serializer.ts';

/** A profile that is hidden, blocked, missing or out of context gives the same `not_found`. */
export async function getProfileInContext(
  context: Context,
  viewerId: string,
  profileId: string,
): Promise<ProfileCardRow> {
  const row = await selectProfileCard(context, viewerId, profileId);
  if (!row) throw createNotFoundError('profile');
  return row;
}

export async function getProfileCard(context: Context, viewerId: string, profileId: string): Promise<ProfileCard> {
  return serializeProfileCard(context, await getProfileInContext(context, viewerId, profileId), viewerId);
}
