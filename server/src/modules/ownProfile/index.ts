import type { Module } from '../module.ts';
import { ownProfileErrors } from './ownProfile.errors.ts';
import { ownProfileRoutes } from './ownProfile.routes.ts';

export const ownProfileModule: Module = { routes: ownProfileRoutes, errors: ownProfileErrors };
