import type { Module } from '../module.ts';
import { placeSuggestionModel } from './placeSuggestion.model.ts';
import { suggestionErrors } from './suggestion.errors.ts';
import { suggestionRoutes } from './suggestion.routes.ts';

export const suggestionsModule: Module = {
  models: [placeSuggestionModel],
  routes: suggestionRoutes,
  errors: suggestionErrors,
};
