import { defineErrors } from '../../http/errors.ts';

export const likeErrors = defineErrors({ already_matched: 409, like_intent_not_allowed: 422 });
