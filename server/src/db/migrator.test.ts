import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databaseAdmin.ts';
import { repeatConcurrently } from '../../test/requests.ts';
import { runWithDatabase } from './database.ts';
import { applyMigrations, assertMigrationsApplied, createMigrator } from './migrator.ts';

async function createEmptyDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

it('applies each migration once when several commands run concurrently', async () => {
  const databaseUrl = await createEmptyDatabase();

  const results = await repeatConcurrently(3, () => applyMigrations(databaseUrl));

  expect(results.filter((appliedNames) => appliedNames.length > 0)).toHaveLength(1);
  await expect(assertMigrationsApplied(databaseUrl)).resolves.toBeUndefined();
});

it('reverts every migration and applies it again', async () => {
  const databaseUrl = await createEmptyDatabase();
  const appliedNames = await applyMigrations(databaseUrl);

  const remainingTables = await runWithDatabase(databaseUrl, [], async (database) => {
    await createMigrator(database).down({ to: 0 });
    return database.selectRows("SELECT tablename FROM pg_tables WHERE schemaname = 'public'", {});
  });

  expect(remainingTables).toEqual([{ tablename: 'schema_migrations' }]);
  expect(await applyMigrations(databaseUrl)).toEqual(appliedNames);
});

it('names the command to run when a migration is pending', async () => {
  await expect(assertMigrationsApplied(await createEmptyDatabase())).rejects.toThrow('npm run db:migrate');
});
