import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '../../server/dev/databaseAdmin.ts';
import { createDemoData } from '../../server/dev/demo/demoData.ts';
import { loadDevEnvironment } from '../../server/dev/environment.ts';
import { seedDatabase } from '../../server/dev/seeding.ts';
import { parseConfig } from '../../server/src/config.ts';
import { applyMigrations } from '../../server/src/db/migrator.ts';
import { TestClock } from '../../server/test/TestClock.ts';

export type DemoTemplate = Awaited<ReturnType<typeof createDemoTemplate>>;

/** A database and media directory with the bundled and demo data at `INITIAL_TEST_TIME`, for tests to copy. */
export async function createDemoTemplate() {
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'samespot-demo-media-'));
  const config = parseConfig({ ...loadDevEnvironment(), DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory });
  const remove = () => Promise.all([dropDatabase(databaseUrl), rm(mediaDirectory, { recursive: true })]);
  try {
    await applyMigrations(databaseUrl);
    return { databaseUrl, mediaDirectory, remove, demo: await seedDatabase(config, new TestClock(), createDemoData) };
  } catch (error) {
    await remove();
    throw error;
  }
}
