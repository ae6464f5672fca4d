import { defineErrors } from '../../http/errors.ts';

export const authErrors = defineErrors({
  invalid_code: 400,
  profile_required: 403,
  account_suspended: 403,
  mail_unavailable: 503,
});
