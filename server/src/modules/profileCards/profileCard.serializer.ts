import type { Context } from '../../context.ts';
import { listLikeIntents } from '../likes/likeIntents.ts';
import { serializePhoto } from '../media/media.serializer.ts';
import { serializeProfileSummary } from '../profiles/profile.serializer.ts';
import type { ProfileCardRow } from './profileCard.queries.ts';
import type { ProfileAction, ProfileCard } from './profileCard.schemas.ts';

function listProfileActions({ match, ownLike }: ProfileCardRow, canLike: boolean): ProfileAction[] {
  const actions: ProfileAction[] = [];
  if (match) actions.push('open_chat', 'unmatch');
  if (canLike) actions.push('like');
  if (!match && ownLike?.kind !== 'pass') actions.push('pass');
  return [...actions, 'report', 'block'];
}

export function serializeProfileCard(context: Context, row: ProfileCardRow, viewerId: string): ProfileCard {
  const isOwn = row.summary.id === viewerId;
  const hasLiked = row.ownLike?.kind === 'like';
  const allowedLikeIntents = isOwn || hasLiked ? [] : listLikeIntents(row.viewerIntent, row.summary.intent);
  return {
    ...serializeProfileSummary(context, row.summary),
    gender: row.gender,
    bio: row.bio,
    photos: row.photos.map((key) => serializePhoto(context, key)),
    interests: row.interests,
    commonInterests: isOwn ? [] : row.interests.filter((interest) => row.viewerInterests.includes(interest)),
    sharedPlans: row.sharedPlans,
    ownLike: row.ownLike,
    receivedLikeIntent: row.receivedLikeIntent,
    match: row.match,
    allowedLikeIntents,
    allowedActions: isOwn ? [] : listProfileActions(row, allowedLikeIntents.length > 0),
  };
}
