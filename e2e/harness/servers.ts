import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { createSmtpMailer } from '../../server/src/mail/mailer.ts';
import { startTemporaryServer } from '../../server/test/temporaryServer.ts';
import { EXPORT_DIRECTORY } from './previewExport.ts';

const CACHE_LIFETIME_SECONDS = 3600;

/** Each phone has its own HTTP cache, which serves its restarts. */
export async function startPreviewServer() {
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, maxAge: CACHE_LIFETIME_SECONDS }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => once(server.close(), 'close') };
}

export function startApiServer(previewUrl: string, smtpUrl: string, templateDatabaseUrl: string) {
  return startTemporaryServer({
    createMailer: createSmtpMailer,
    templateDatabaseUrl,
    // The server reads only the protocol of PUBLIC_URL.
    environment: { PUBLIC_URL: 'http://127.0.0.1', SMTP_URL: smtpUrl, CORS_ORIGINS: previewUrl },
  });
}
