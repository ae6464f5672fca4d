import type { Module } from '../module.ts';
import { createLinkRouter } from './link.routes.ts';

export const linksModule: Module = { createPageRouter: createLinkRouter };
