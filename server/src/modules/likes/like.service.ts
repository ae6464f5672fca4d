import type { Context } from '../../context.ts';
import { buildBoundedPage } from '../../http/boundedPage.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { Page, TimeCursor } from '../../http/pagination.ts';
import { activateMatch, getMatch } from '../matches/match.service.ts';
import { createNotification } from '../notifications/notification.service.ts';
import { getPublishedPlace } from '../places/place.service.ts';
import type { ProfileCardRow } from '../profileCards/profileCard.queries.ts';
import { getProfileInContext } from '../profileCards/profileCard.service.ts';
import type { SingleIntent } from '../profiles/profile.schemas.ts';
import { lockProfiles } from '../profiles/profile.service.ts';
import type { Viewer } from '../profiles/viewer.ts';
import { likeErrors } from './like.errors.ts';
import { likeUpdateEvent, newLikeEvent } from './like.events.ts';
import { Like } from './like.model.ts';
import { isListedInInterested, selectInterested } from './like.queries.ts';
import type { LikeCreation, LikeResult, ReceivedLike } from './like.schemas.ts';
import { serializeReceivedLike } from './like.serializer.ts';
import { isOpenToIntent } from './likeIntents.ts';

const PASS_FIELDS = { kind: 'pass', intent: null } as const;

export async function listInterested(
  context: Context,
  viewer: Viewer,
  cursor: TimeCursor,
): Promise<Page<ReceivedLike>> {
  const rows = await selectInterested(context, viewer.id, cursor);
  const likes = rows.map((row) => serializeReceivedLike(context, row, viewer));
  return buildBoundedPage(likes, ({ createdAt, profile }) => ({ time: createdAt, id: profile.id }));
}

async function announceLike(context: Context, { fromId, toId, placeId }: Like): Promise<void> {
  if (!(await isListedInInterested(context, toId, fromId))) return;
  context.realtime.emit(newLikeEvent, [toId], { profileId: fromId });
  await createNotification(context, { kind: 'like', recipientIds: [toId], actorId: fromId, placeId });
}

async function saveLike(
  context: Context,
  fromId: string,
  card: ProfileCardRow,
  { intent, placeId }: { intent: SingleIntent; placeId?: string },
): Promise<Like> {
  if (!isOpenToIntent(card.viewerIntent, intent)) {
    const message = `intent (${intent}) does not fit the caller's intent (${card.viewerIntent})`;
    throw likeErrors.create('like_intent_not_allowed', message);
  }
  const place = placeId ? await getPublishedPlace(placeId) : card.sharedPlans[0]?.place;
  const [like] = await Like.upsert({
    fromId,
    toId: card.summary.id,
    kind: 'like',
    intent,
    placeId: place?.id ?? null,
    isConcealed: !card.isDiscoverable,
    createdAt: context.clock.now(),
  });
  return like;
}

/** Matches the two members if `like` is mutual, and otherwise announces it. */
async function resolveLike(context: Context, like: Like): Promise<LikeResult> {
  const reverseLike = await Like.findOne({ where: { fromId: like.toId, toId: like.fromId, kind: 'like' } });
  if (!reverseLike) {
    await announceLike(context, like);
    return { match: null };
  }
  const match = await activateMatch(context, {
    actorId: like.fromId,
    partnerId: like.toId,
    intent: like.intent === 'dating' && reverseLike.intent === 'dating' ? 'dating' : 'friends',
    placeId: reverseLike.placeId ?? like.placeId,
  });
  return { match };
}

/** Records a like or a pass. The profile locks make simultaneous likes see each other. */
export function createLike(context: Context, viewerId: string, creation: LikeCreation): Promise<LikeResult> {
  const { profileId } = creation;
  return context.database.runInTransaction(async () => {
    if (profileId === viewerId) throw createNotFoundError('profile');
    await lockProfiles([viewerId, profileId]);
    const card = await getProfileInContext(context, viewerId, profileId);
    if (card.match) {
      if (creation.kind === 'pass') throw likeErrors.create('already_matched', 'a pass cannot end a match');
      return { match: await getMatch(context, viewerId, card.match.id) };
    }

    context.realtime.emit(likeUpdateEvent, [viewerId], { profileId });
    if (creation.kind === 'like') return resolveLike(context, await saveLike(context, viewerId, card, creation));
    await Like.upsert({ ...PASS_FIELDS, fromId: viewerId, toId: profileId, createdAt: context.clock.now() });
    return { match: null };
  });
}

/** Turns the actor's like into a pass and deletes the other member's like, so a new match needs two new likes. */
export async function retractLikes(actorId: string, otherId: string): Promise<void> {
  await Like.update(PASS_FIELDS, { where: { fromId: actorId, toId: otherId } });
  await Like.destroy({ where: { fromId: otherId, toId: actorId, kind: 'like' } });
}

export async function convertDatingLikesToFriends(fromId: string): Promise<void> {
  await Like.update({ intent: 'friends' }, { where: { fromId, intent: 'dating' } });
}
