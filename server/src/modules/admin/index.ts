import type { Module } from '../module.ts';
import { adminErrors } from './admin.errors.ts';
import { createConsoleRouter } from './console.routes.ts';
import { managedEventRoutes } from './managedEvent.routes.ts';
import { managedPlaceRoutes } from './managedPlace.routes.ts';
import { memberRoutes } from './member.routes.ts';
import { reportReviewRoutes } from './reportReview.routes.ts';
import { suggestionReviewRoutes } from './suggestionReview.routes.ts';
import { weeklyTotalRoutes } from './weeklyTotal.routes.ts';

export const adminModule: Module = {
  routes: [
    ...reportReviewRoutes,
    ...memberRoutes,
    ...managedEventRoutes,
    ...suggestionReviewRoutes,
    ...managedPlaceRoutes,
    ...weeklyTotalRoutes,
  ],
  errors: adminErrors,
  createPageRouter: createConsoleRouter,
};
