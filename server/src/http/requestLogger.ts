import type { Logger, SerializedRequest, SerializedResponse } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the method, path and status only: headers hold tokens, and query strings hold coordinates. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp({
    logger,
    serializers: {
      req: ({ method, url }: SerializedRequest) => ({ method, path: url.split('?')[0] }),
      res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
    },
  });
}
