import type { Router } from 'express';
import type { Context } from '../context.ts';
import type { ModelDefinition } from '../db/model.ts';
import type { Route } from '../http/route.ts';
import type { Job } from '../jobs/job.ts';
import type { ServerEvent } from '../realtime/realtime.ts';
import type { SocketHandler } from '../realtime/socketHandler.ts';

/** What a module contributes to the server. Each module exports one from its `index.ts`. */
export interface Module {
  models?: ModelDefinition[];
  routes?: Route[];
  errors?: { codes: string[] };
  serverEvents?: ServerEvent[];
  socketHandlers?: SocketHandler[];
  jobs?: Job[];
  /** Web pages and static files, which are not part of the OpenAPI document. */
  createPageRouter?: (context: Context) => Router;
}
