import { defineErrors } from '../../http/errors.ts';

export const offerErrors = defineErrors({ offer_ended: 409, offer_end_in_past: 422 });
