import { defineErrors } from '../../http/errors.ts';

export const proposalErrors = defineErrors({
  proposal_already_pending: 409,
  proposal_not_pending: 409,
  proposal_too_soon: 422,
  proposal_too_far_ahead: 422,
});
