import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.ts';
import type { Context } from './context.ts';
import { connectDatabase } from './db/database.ts';
import { createLibraryPool } from './db/libraryPool.ts';
import { createHttpServer } from './http/httpServer.ts';
import { RateLimiter } from './http/rateLimiter.ts';
import { runWorker } from './jobs/worker.ts';
import { createMetrics } from './metrics.ts';
import { authenticateMember } from './modules/auth/auth.guards.ts';
import { disconnectRevokedSessions } from './modules/auth/session.service.ts';
import { jobs, models, socketHandlers } from './modules/index.ts';
import { AdapterPool } from './realtime/adapterPool.ts';
import { Realtime } from './realtime/realtime.ts';
import { acceptConnections, createSocketServer } from './realtime/socketServer.ts';
import { FileStorage } from './storage/fileStorage.ts';

export const SESSION_CHECK_INTERVAL_MS = 15_000;
const DRAIN_INTERVAL_MS = 50;

export type ServerDependencies = Pick<Context, 'config' | 'clock' | 'logger' | 'mailer'>;
export type RunningServer = Awaited<ReturnType<typeof startServer>>;

function scheduleSessionChecks(context: Context): NodeJS.Timeout {
  const logFailure = (error: unknown) => context.logger.warn({ error }, 'session check failed');
  return setInterval(() => void disconnectRevokedSessions(context).catch(logFailure), SESSION_CHECK_INTERVAL_MS);
}

/** Connects to the database and serves HTTP and sockets. Background jobs run after `startJobs`. */
export async function startServer(dependencies: ServerDependencies) {
  const { config, logger } = dependencies;
  const database = await connectDatabase(config.DATABASE_URL, models, config.DATABASE_POOL_SIZE);
  const libraryPool = createLibraryPool(config.DATABASE_URL, logger);
  const adapterPool = new AdapterPool(libraryPool);
  const socketServer = createSocketServer(adapterPool, logger);
  await once(adapterPool, 'subscribed');
  const context: Context = {
    ...dependencies,
    database,
    metrics: createMetrics(),
    storage: new FileStorage(config.MEDIA_DIRECTORY),
    realtime: new Realtime(socketServer, adapterPool),
    rateLimiter: new RateLimiter(libraryPool, config.APP_SECRET),
  };

  const httpServer = createHttpServer(createApp(context));
  acceptConnections(context, socketServer, authenticateMember, socketHandlers);
  socketServer.attach(httpServer);
  await once(httpServer.listen(config.PORT, config.LISTEN_ADDRESS), 'listening');
  const sessionCheckTimer = scheduleSessionChecks(context);

  const workerController = new AbortController();
  let workerCompletion: Promise<void> | undefined;
  return {
    context,
    libraryPool,
    port: (httpServer.address() as AddressInfo).port,
    startJobs() {
      workerCompletion = runWorker(context, libraryPool, jobs, workerController.signal);
    },
    /** Stops accepting work, waits for running requests and jobs, then closes the database connections. */
    async close() {
      clearInterval(sessionCheckTimer);
      workerController.abort();
      // Node closes only the connections that are idle now, and would keep the others alive after their responses.
      const drainTimer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_INTERVAL_MS);
      await Promise.all([socketServer.close(), workerCompletion]);
      clearInterval(drainTimer);
      await Promise.all([database.close(), libraryPool.end()]);
    },
  };
}
