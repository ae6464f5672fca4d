import { defineErrors } from '../../http/errors.ts';

export const suggestionErrors = defineErrors({ suggestion_reviewed: 409 });
