import type { ErrorMessages } from '@/api/errorMessages';

export const PLAN_ERROR_MESSAGES = {
  plan_in_past: 'That time has passed. Choose a later one.',
  plan_too_far_ahead: "That's too far ahead. Choose an earlier day.",
  plan_too_long: "That's too long for one plan. Choose an earlier end.",
  plan_limit_reached: "You can't have more plans at once. Delete one to add this.",
} satisfies ErrorMessages;
