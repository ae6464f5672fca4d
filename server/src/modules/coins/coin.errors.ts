import { defineErrors } from '../../http/errors.ts';

export const coinErrors = defineErrors({ insufficient_coins: 409 });
