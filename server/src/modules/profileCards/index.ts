import type { Module } from '../module.ts';
import { profileCardRoutes } from './profileCard.routes.ts';

export const profileCardsModule: Module = { routes: profileCardRoutes };
