import type { Module } from '../module.ts';
import { walletRoutes } from './wallet.routes.ts';

export const walletModule: Module = { routes: walletRoutes };
