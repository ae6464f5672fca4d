import { parseDatabaseUrl } from '../config.ts';
import { runWithDatabase, type Database } from '../db/database.ts';
import { OperatorError } from '../lib/operatorError.ts';
import { models } from '../modules/index.ts';

/** Runs an entry point. An `OperatorError` ends the process with its message and exit code 1. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Runs an operator's command, which needs only `DATABASE_URL`. */
export function runDatabaseCommand(command: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(() => runWithDatabase(parseDatabaseUrl(process.env), models, command));
}
