import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { parseDatabaseUrl } from '../src/config.ts';
import { runWithDatabase, type Database } from '../src/db/database.ts';
import { loadDevEnvironment } from './environment.ts';

const MAINTENANCE_DATABASE_NAME = 'postgres';

const getDatabaseName = (databaseUrl: string) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
const quoteDatabaseName = (databaseUrl: string) => pg.escapeIdentifier(getDatabaseName(databaseUrl));

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runOnCluster(databaseUrl: string, callback: (database: Database) => Promise<unknown>): Promise<void> {
  await runWithDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), [], callback);
}

/** Creates the database at `databaseUrl` unless it exists, optionally as a copy of `templateUrl`. */
export function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  return runOnCluster(databaseUrl, async (database) => {
    const name = getDatabaseName(databaseUrl);
    const existingRows = await database.selectRows('SELECT oid FROM pg_database WHERE datname = $name', { name });
    if (existingRows.length > 0) return;
    const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
    await database.sequelize.query(
      `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template} ENCODING 'UTF8'`,
    );
  });
}

/** Creates a uniquely named database on the cluster of `DATABASE_URL` and returns its address. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `samespot_temporary_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(parseDatabaseUrl(loadDevEnvironment()), name);
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnCluster(databaseUrl, ({ sequelize }) =>
    sequelize.query(`DROP DATABASE ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`),
  );
}
