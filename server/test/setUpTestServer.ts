import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { FakeMailer } from './FakeMailer.ts';
import { connectTestSocket } from './sockets.ts';
import { startTemporaryServer, type TemporaryServer } from './temporaryServer.ts';
import { waitUntil } from './waitUntil.ts';

/** Starts one server for a test file. Each test begins with empty tables at `INITIAL_TEST_TIME`. */
export function setUpTestServer(environment?: NodeJS.ProcessEnv) {
  const mailer = new FakeMailer();
  let server: TemporaryServer;

  beforeAll(async () => {
    const templateDatabaseUrl = inject('templateDatabaseUrl');
    server = await startTemporaryServer({ createMailer: () => mailer, templateDatabaseUrl, environment });
  });
  beforeEach(async () => {
    mailer.sentMails = [];
    await server.resetState();
  });
  afterAll(() => server.close());

  const waitForPendingEvents = () => waitUntil(() => !server.hasPendingEvents());

  return {
    mailer,
    get context() {
      return server.context;
    },
    get clock() {
      return server.clock;
    },
    get url() {
      return server.url;
    },
    /** An HTTP client that sends the token of `caller`, or none. */
    request(caller?: { token: string }) {
      const agent = supertest.agent(server.url);
      return caller ? agent.auth(caller.token, { type: 'bearer' }) : agent;
    },
    /** The socket receives no event that was emitted before this call. */
    async connectSocket(caller: { token: string }) {
      await waitForPendingEvents();
      return connectTestSocket(server.url, caller.token);
    },
    waitForPendingEvents,
    runScheduledJob: (name: string) => server.runScheduledJob(name),
    runQueuedJobs: () => server.runQueuedJobs(),
  };
}
