import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '../../server/dev/databaseAdmin.ts';
import { createDemoData } from '../../server/dev/demo/demoData.ts';
import { loadDevEnvironment } from '../../server/dev/environment.ts';
import { parseConfig } from '../../server/src/config.ts';
import { applyMigrations } from '../../server/src/db/migrator.ts';
import { createLogger } from '../../server/src/logger.ts';
import { seedBundledData } from '../../server/src/modules/placeImport/bundledData.service.ts';
import { startServer } from '../../server/src/server.ts';
import { FakeMailer } from '../../server/test/FakeMailer.ts';
import { TestClock } from '../../server/test/TestClock.ts';

export type DemoTemplate = Awaited<ReturnType<typeof createDemoTemplate>>;

/** A database and media directory with the bundled and demo data at `INITIAL_TEST_TIME`, for tests to copy. */
export async function createDemoTemplate() {
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'samespot-demo-media-'));
  const config = parseConfig({
    ...loadDevEnvironment(),
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
  });
  await applyMigrations(databaseUrl);

  const logger = createLogger('error');
  const server = await startServer({ config, logger, clock: new TestClock(), mailer: new FakeMailer() });
  try {
    await seedBundledData(server.context.database);
    return {
      databaseUrl,
      mediaDirectory,
      demo: await createDemoData(server.context),
      remove: () => Promise.all([dropDatabase(databaseUrl), rm(mediaDirectory, { recursive: true })]),
    };
  } finally {
    await server.close();
  }
}
