import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

const LOOPBACK_ADDRESS = '127.0.0.1';

/**
 * Runs MailDev on loopback until this process exits, and returns the address of its web page.
 * On the main thread, its signal handlers would exit before the server's graceful shutdown ends.
 */
export function startInbox(smtpPort: string, webPort: string): string {
  const executablePath = createRequire(import.meta.url).resolve('maildev/bin/maildev');
  const argv = ['--ip', LOOPBACK_ADDRESS, '--smtp', smtpPort, '--web', webPort, '--silent'];
  new Worker(executablePath, { argv, execArgv: [] }).unref();
  return `http://${LOOPBACK_ADDRESS}:${webPort}`;
}
