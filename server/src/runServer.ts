import closeWithGrace from 'close-with-grace';
import type { Config } from './config.ts';
import { systemClock } from './lib/clock.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { startServer, type RunningServer } from './server.ts';

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Runs the server and its jobs on the real clock and SMTP, until the process receives a termination signal. */
export async function runServer(config: Config): Promise<RunningServer> {
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer({ config, logger, clock: systemClock, mailer: createSmtpMailer(config) });
  server.startJobs();
  logger.info({ port: server.port }, 'server started');

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
    if (error) logger.error({ error }, 'uncaught error');
    await server.close();
    logger.info('server stopped');
  });
  return server;
}
