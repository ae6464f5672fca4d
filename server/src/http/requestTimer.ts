import type { IRoute, RequestHandler } from 'express';
import type { Metrics } from '../metrics.ts';

/** Labels a request with its route's pattern, never its path, which holds ids and is unbounded. */
export function createRequestTimer({ requestDuration }: Metrics): RequestHandler {
  return (request, response, next) => {
    const stopTimer = requestDuration.startTimer();
    response.once('finish', () => {
      const route = (request.route as IRoute | undefined)?.path ?? 'other';
      stopTimer({ method: request.method, route, status: response.statusCode });
    });
    next();
  };
}
