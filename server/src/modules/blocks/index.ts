import type { Module } from '../module.ts';
import { blockModel } from './block.model.ts';
import { blockRoutes } from './block.routes.ts';

export const blocksModule: Module = { models: [blockModel], routes: blockRoutes };
