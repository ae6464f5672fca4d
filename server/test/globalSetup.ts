import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../dev/databaseAdmin.ts';
import { applyMigrations } from '../src/db/migrator.ts';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database, which each test file copies. */
export default async function setUpTemplateDatabase(project: TestProject) {
  const databaseUrl = await createTemporaryDatabase();
  await applyMigrations(databaseUrl);
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
