import { defineErrors } from '../../http/errors.ts';

export const activityErrors = defineErrors({ activity_incomplete: 409 });
