import type { Module } from '../module.ts';
import { likeErrors } from './like.errors.ts';
import { likeUpdateEvent, newLikeEvent } from './like.events.ts';
import { likeModel } from './like.model.ts';
import { likeRoutes } from './like.routes.ts';

export const likesModule: Module = {
  models: [likeModel],
  routes: likeRoutes,
  errors: likeErrors,
  serverEvents: [newLikeEvent, likeUpdateEvent],
};
