import { defineErrors } from '../../http/errors.ts';

export const staffErrors = defineErrors({ staff_access_required: 403, staff_exists: 409, last_moderator: 409 });
