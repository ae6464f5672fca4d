import type { Module } from '../module.ts';
import { matchUpdateEvent, newMatchEvent } from './match.events.ts';
import { matchModel } from './match.model.ts';
import { matchRoutes } from './match.routes.ts';

export const matchesModule: Module = {
  models: [matchModel],
  routes: matchRoutes,
  serverEvents: [newMatchEvent, matchUpdateEvent],
};
