import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Runner } from 'graphile-worker';
import { createApp } from './app.ts';
import type { Context } from './context.ts';
import { connectDatabase } from './db/database.ts';
import { createLibraryPool } from './db/libraryPool.ts';
import { RateLimiter } from './http/rateLimiter.ts';
import { startWorker } from './jobs/worker.ts';
import { authenticateMember } from './modules/auth/auth.guards.ts';
import { jobs, models, socketHandlers } from './modules/index.ts';
import { Realtime } from './realtime/realtime.ts';
import { acceptConnections, createSocketServer } from './realtime/socketServer.ts';
import { FileStorage } from './storage/fileStorage.ts';

export type ServerDependencies = Pick<Context, 'config' | 'clock' | 'logger' | 'mailer'>;
export type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** Connects to the database and serves HTTP and sockets. Background jobs run after `startJobs`. */
export async function startServer(dependencies: ServerDependencies) {
  const { config, logger } = dependencies;
  const database = await connectDatabase(config.DATABASE_URL, models, config.DATABASE_POOL_SIZE);
  const libraryPool = createLibraryPool(config.DATABASE_URL, logger);
  const socketServer = createSocketServer(libraryPool, logger);
  const context: Context = {
    ...dependencies,
    database,
    storage: new FileStorage(config.MEDIA_DIRECTORY),
    realtime: new Realtime(socketServer),
    rateLimiter: new RateLimiter(libraryPool, config.APP_SECRET),
  };

  const httpServer = createServer(createApp(context));
  acceptConnections(context, socketServer, authenticateMember, socketHandlers);
  socketServer.attach(httpServer);
  await once(httpServer.listen(config.PORT), 'listening');

  let worker: Runner | undefined;
  return {
    context,
    libraryPool,
    port: (httpServer.address() as AddressInfo).port,
    async startJobs() {
      worker = await startWorker(context, libraryPool, jobs);
    },
    /** Stops accepting work, waits for running requests and jobs, then closes the database connections. */
    async close() {
      await Promise.all([socketServer.close(), worker?.stop()]);
      await Promise.all([database.close(), libraryPool.end()]);
    },
  };
}
