import { defineErrors } from '../../http/errors.ts';

export const profileErrors = defineErrors({ adults_only: 422 });
