import { afterAll, beforeAll, inject } from 'vitest';
import { FakeMailer } from '../FakeMailer.ts';
import { startTemporaryServer, type TemporaryServer } from '../temporaryServer.ts';
import type { CallerName } from './access.ts';
import { createDatabaseSnapshot } from './databaseSnapshot.ts';
import { createFixture, type Fixture } from './fixture.ts';
import { buildMatrix } from './matrix/index.ts';
import type { Input, Operation } from './operations.ts';

/** Starts a server on which every call finds the fixture unchanged. */
export function setUpApi() {
  let server: TemporaryServer;
  let fixture: Fixture;
  let restoreSnapshot: () => Promise<unknown>;

  beforeAll(async () => {
    const mailer = new FakeMailer();
    const templateDatabaseUrl = inject('templateDatabaseUrl');
    server = await startTemporaryServer({ createMailer: () => mailer, templateDatabaseUrl });
    fixture = await createFixture(server, mailer);
    restoreSnapshot = await createDatabaseSnapshot(server.context.database);
  });
  afterAll(() => server.close());

  return {
    get context() {
      return server.context;
    },
    get fixture() {
      return fixture;
    },
    getMatrixEntry({ name }: Operation, callerName?: CallerName) {
      const entry = buildMatrix(callerName === 'blocked' ? { ...fixture, ids: fixture.blockedIds } : fixture)[name];
      if (!entry) throw new Error(`operation (${name}) has no entry in test/api/matrix`);
      const { access, ...input } = entry;
      return { access, input };
    },
    async callOperation(operation: Operation, callerName: CallerName, input: Input) {
      const result = await operation.sendInput(server.url, fixture.tokens[callerName], input);
      if (operation.isWrite && result.outcome === 'ok') await restoreSnapshot();
      return result;
    },
  };
}
