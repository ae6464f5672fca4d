import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export type SmtpInbox = Awaited<ReturnType<typeof startSmtpInbox>>;

/** An SMTP server on a free loopback port that keeps the latest code sent to each address. */
export async function startSmtpInbox() {
  const codeByEmail = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      text(stream).then((message) => {
        const code = /^Subject: .*(\d{6})/m.exec(message)?.[1];
        if (code) for (const { address } of envelope.rcptTo) codeByEmail.set(address, code);
        acknowledge();
      }, acknowledge);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    codeByEmail,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
