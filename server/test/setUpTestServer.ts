import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { FakeMailer } from './FakeMailer.ts';
import { connectTestSocket } from './sockets.ts';
import { startTemporaryServer, type TemporaryServer } from './temporaryServer.ts';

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
    connectSocket: (caller: { token: string }) => connectTestSocket(server.url, caller.token),
    runScheduledJob: (name: string) => server.runScheduledJob(name),
    hasPendingEvents: () => server.hasPendingEvents(),
    runQueuedJobs: () => server.runQueuedJobs(),
  };
}
