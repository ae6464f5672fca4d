import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { Config } from '../../src/config.ts';
import { startServerProcess, type ServerProcess } from '../serverProcess.ts';
import { setUpTestServer } from '../setUpTestServer.ts';
import { startSmtpInbox, type SmtpInbox } from '../smtpInbox.ts';
import { waitUntil } from '../waitUntil.ts';
import { startTcpProxy, type TcpProxy } from './tcpProxy.ts';

const POSTGRESQL_PORT = 5432;

export function waitUntilReady({ request }: ServerProcess) {
  return waitUntil(async () => (await request().get('/ready')).ok);
}

/** A server process behind its own proxies. Each test begins with it running and connected. */
function setUpInstance(getConfig: () => Config, getSmtpUrl: () => string) {
  const instance = {} as { databaseProxy: TcpProxy; smtpProxy: TcpProxy; process?: ServerProcess };

  beforeAll(async () => {
    instance.databaseProxy = await startTcpProxy(getConfig().DATABASE_URL, POSTGRESQL_PORT);
    instance.smtpProxy = await startTcpProxy(getSmtpUrl());
  });
  afterAll(async () => {
    await instance.process?.stop('SIGKILL');
    await Promise.all([instance.databaseProxy.close(), instance.smtpProxy.close()]);
  });

  async function resetInstance() {
    instance.databaseProxy.restoreConnections();
    instance.smtpProxy.restoreConnections();
    if (!instance.process?.isRunning()) {
      instance.process = await startServerProcess({
        DATABASE_URL: instance.databaseProxy.url,
        SMTP_URL: instance.smtpProxy.url,
        MEDIA_DIRECTORY: getConfig().MEDIA_DIRECTORY,
        // Leaves room for other test files within PostgreSQL's default of 100 connections.
        DATABASE_POOL_SIZE: '4',
      });
    }
    await waitUntilReady(instance.process);
  }
  return { instance: instance as Required<typeof instance>, resetInstance };
}

/** Two server processes that share one database and media directory. `server` is only the target of factories. */
export function setUpCluster() {
  const server = setUpTestServer();
  let inbox: SmtpInbox;
  beforeAll(async () => {
    inbox = await startSmtpInbox();
  });
  afterAll(() => inbox.close());

  const getConfig = () => server.context.config;
  const getSmtpUrl = () => inbox.url;
  const first = setUpInstance(getConfig, getSmtpUrl);
  const second = setUpInstance(getConfig, getSmtpUrl);
  beforeEach(async () => {
    server.clock.setTime(new Date());
    await Promise.all([first.resetInstance(), second.resetInstance()]);
  });

  return { server, first: first.instance, second: second.instance };
}
