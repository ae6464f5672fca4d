import type { Module } from '../module.ts';
import { createPageRouter } from './page.routes.ts';

export const pagesModule: Module = { createPageRouter };
