import { singleIntentSchema, type Intent, type SingleIntent } from '../profiles/profile.schemas.ts';

export function isOpenToIntent(profileIntent: Intent, likeIntent: SingleIntent): boolean {
  return profileIntent === 'both' || profileIntent === likeIntent;
}

/** Depends only on the two public intents, so the choice reveals no private preference. */
export function listLikeIntents(viewerIntent: Intent, memberIntent: Intent): SingleIntent[] {
  return singleIntentSchema.options.filter(
    (intent) => isOpenToIntent(viewerIntent, intent) && isOpenToIntent(memberIntent, intent),
  );
}
