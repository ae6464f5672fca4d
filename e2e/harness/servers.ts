import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { createSmtpMailer } from '../../server/src/mail/mailer.ts';
import { startTemporaryServer } from '../../server/test/temporaryServer.ts';
import { EXPORT_DIRECTORY } from './previewExport.ts';

async function listenOnFreePort(listener?: RequestListener) {
  const server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { port, url: `http://127.0.0.1:${port}`, close: () => once(server.close(), 'close') };
}

export function startPreviewServer() {
  return listenOnFreePort(sirv(EXPORT_DIRECTORY, { single: true }));
}

export async function startApiServer(previewUrl: string, smtpUrl: string, templateDatabaseUrl?: string) {
  // PUBLIC_URL contains the port, so the port is chosen before the server starts.
  const { port, url, close } = await listenOnFreePort();
  await close();
  return startTemporaryServer({
    createMailer: createSmtpMailer,
    templateDatabaseUrl,
    environment: { PORT: String(port), PUBLIC_URL: url, SMTP_URL: smtpUrl, CORS_ORIGINS: previewUrl },
  });
}
