import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context.ts';
import { createErrorHandler } from './http/errorHandler.ts';
import { createNotFoundError } from './http/errors.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { createRequestTimer } from './http/requestTimer.ts';
import { pageRouterFactories, routes } from './modules/index.ts';

const MAX_JSON_BODY_SIZE = '32kb';
const CORS_PREFLIGHT_CACHE_SECONDS = 600;

export function createApp(context: Context): Express {
  const { config, logger, metrics } = context;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  // Responses are private and never stored, so an ETag would only cost a hash.
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(createRequestTimer(metrics));
  // Every resource is same-origin, so upgrading protects nothing, and it would break the pages over plain HTTP.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(cors({ origin: config.CORS_ORIGINS, maxAge: CORS_PREFLIGHT_CACHE_SECONDS }));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));

  for (const route of routes) {
    app[route.method](route.path, (request, response) => {
      response.set('Cache-Control', 'no-store');
      return route.handleRequest(context, request, response);
    });
  }
  for (const createPageRouter of pageRouterFactories) app.use(createPageRouter(context));

  app.use(() => {
    throw createNotFoundError('route');
  });
  app.use(createErrorHandler(logger));
  return app;
}
