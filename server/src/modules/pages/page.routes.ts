import { createRequire } from 'node:module';
import path from 'node:path';
import express, { Router } from 'express';
import type { Context } from '../../context.ts';
import { resolveServerPath } from '../../lib/paths.ts';
import { SNAPSHOT_RETENTION_DAYS } from '../reports/snapshot.service.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import { createDeletionRouter } from './deletionPage.routes.ts';
import { definePage } from './pageRenderer.ts';

const FONT_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('@fontsource-variable/manrope'));
const STATIC_OPTIONS = { maxAge: '1h', index: false };

const POLICY_PAGES = {
  '/terms': definePage('terms', 'Terms of use'),
  '/privacy': definePage('privacy', 'Privacy'),
  '/child-safety': definePage('childSafety', 'Child safety'),
};

export function createPageRouter(context: Context): Router {
  const router = Router();
  const minimumAge = context.config.MINIMUM_AGE;
  const policyValues = {
    minimumAge,
    admitsMinors: minimumAge < LIMITS.adultAge,
    limits: LIMITS,
    retentionDays: SNAPSHOT_RETENTION_DAYS,
  };

  for (const [pagePath, renderPage] of Object.entries(POLICY_PAGES)) {
    router.get(pagePath, (_request, response) => response.send(renderPage(context, policyValues)));
  }
  router.use('/delete-account', createDeletionRouter(context));
  router.use('/static/manrope', express.static(FONT_DIRECTORY, STATIC_OPTIONS));
  router.use('/static', express.static(resolveServerPath('web/static'), STATIC_OPTIONS));
  return router;
}
