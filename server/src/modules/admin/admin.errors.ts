import { defineErrors } from '../../http/errors.ts';

/** `action_unavailable`: the target has changed since the moderator loaded it, usually by a colleague's action. */
export const adminErrors = defineErrors({ action_unavailable: 409 });
