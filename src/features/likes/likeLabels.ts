import type { ProfileCard, SingleIntent } from '@/api/generated';
import type { IconName } from '@/design/icons';

interface LikeButtonStyle {
  label: string;
  icon: IconName;
}

export const LIKE_BUTTON_STYLES: Record<SingleIntent, LikeButtonStyle> = {
  friends: { label: 'Like as a friend', icon: 'hand-left' },
  dating: { label: 'Like as a date', icon: 'heart' },
};

const LIKE_PHRASES: Record<SingleIntent, string> = { friends: 'as a friend', dating: 'as a date' };
export const MATCH_PHRASES: Record<SingleIntent, string> = { friends: 'as friends', dating: 'for a date' };

/** The intent of a like that leaves the member no choice. */
export function getOnlyIntent(allowedLikeIntents: SingleIntent[]): SingleIntent | undefined {
  return allowedLikeIntents.length === 1 ? allowedLikeIntents[0] : undefined;
}

export function getLikeButtonStyle(allowedLikeIntents: SingleIntent[]): LikeButtonStyle {
  const onlyIntent = getOnlyIntent(allowedLikeIntents);
  return onlyIntent ? LIKE_BUTTON_STYLES[onlyIntent] : { label: 'Like', icon: 'sparkles' };
}

export function describeReceivedLike(firstName: string, intent: SingleIntent): string {
  return `${firstName} liked you ${LIKE_PHRASES[intent]}.`;
}

/** Where the viewer stands with the member of a card. */
export function describeRelation(card: ProfileCard): string | undefined {
  const { firstName, match, ownLike, receivedLikeIntent, allowedActions } = card;
  if (match) return `You and ${firstName} matched ${MATCH_PHRASES[match.intent]}.`;
  if (ownLike?.intent) return `You liked ${firstName} ${LIKE_PHRASES[ownLike.intent]}. If it's mutual, you'll match.`;
  if (!allowedActions.includes('like')) return `You and ${firstName} are here for different things.`;
  if (ownLike) return 'You passed earlier. You can still change your mind.';
  return receivedLikeIntent ? describeReceivedLike(firstName, receivedLikeIntent) : undefined;
}
