import { defineErrors } from '../../http/errors.ts';

export const planErrors = defineErrors({
  plan_in_past: 422,
  plan_too_far_ahead: 422,
  plan_too_long: 422,
  plan_limit_reached: 409,
});
