import { defineErrors } from '../../http/errors.ts';

export const ownProfileErrors = defineErrors({ profile_exists: 409, underage: 422, invalid_invite_code: 422 });
