import { Router } from 'express';
import { collectDefaultMetrics } from 'prom-client';
import type { Context } from '../../context.ts';
import { commonErrors } from '../../http/errors.ts';
import { hashToken } from '../../lib/crypto.ts';
import { getBearerToken } from '../auth/auth.guards.ts';

/** Without `METRICS_TOKEN` the route does not exist. */
export function createMetricsRouter({ config, metrics: { registry } }: Context): Router {
  if (!config.METRICS_TOKEN) return Router();
  // Comparing hashes keeps the comparison's duration independent of the token.
  const expectedHash = hashToken(config.METRICS_TOKEN);
  collectDefaultMetrics({ register: registry });

  return Router().get('/metrics', async (request, response) => {
    if (hashToken(getBearerToken(request)) !== expectedHash) {
      throw commonErrors.create('unauthorized', 'bearer token is not METRICS_TOKEN');
    }
    response.set({ 'Content-Type': registry.contentType, 'Cache-Control': 'no-store' }).send(await registry.metrics());
  });
}
