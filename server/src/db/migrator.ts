import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { SequelizeStorage, Umzug } from 'umzug';
import { OperatorError } from '../lib/operatorError.ts';
import { runWithDatabase, type Database } from './database.ts';

type Direction = 'up' | 'down';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** A migration file exports its `up` and `down` SQL. Its name has no extension, which differs in the build. */
export function createMigrator({ sequelize }: Database) {
  async function runMigration(fileName: string, direction: Direction) {
    const fileUrl = pathToFileURL(path.join(MIGRATIONS_DIRECTORY, fileName));
    const migration = (await import(fileUrl.href)) as Record<Direction, string>;
    await sequelize.query(migration[direction]);
  }

  return new Umzug({
    migrations: {
      glob: ['*.{js,ts}', { cwd: MIGRATIONS_DIRECTORY }],
      resolve: ({ name: fileName }) => ({
        name: path.parse(fileName).name,
        up: () => runMigration(fileName, 'up'),
        down: () => runMigration(fileName, 'down'),
      }),
    },
    storage: new SequelizeStorage({ sequelize, tableName: 'schema_migrations' }),
    logger: undefined,
  });
}

/**
 * Applies the job queue's migrations, then all pending ones in one transaction. Returns the applied names.
 * Concurrent calls run one after another.
 */
export function applyMigrations(databaseUrl: string): Promise<string[]> {
  return runWithDatabase(databaseUrl, [], (database) =>
    database.runInTransaction(async () => {
      await database.acquireAdvisoryLock('migrations');
      await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => undefined) });
      return (await createMigrator(database).up()).map(({ name }) => name);
    }),
  );
}

export async function assertMigrationsApplied(databaseUrl: string): Promise<void> {
  const [migration] = await runWithDatabase(databaseUrl, [], (database) => createMigrator(database).pending());
  if (migration) throw new OperatorError(`Migration ${migration.name} is not applied. Run "npm run db:migrate".`);
}
