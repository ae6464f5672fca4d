import { runCommand } from '../src/cli/runCommand.ts';
import { parseDatabaseUrl } from '../src/config.ts';
import { createDatabase } from './databaseAdmin.ts';
import { loadDevEnvironment } from './environment.ts';

// `tsx watch` outlives a failed start, so `npm run dev` runs this first to exit when PostgreSQL is unreachable.
await runCommand(() => createDatabase(parseDatabaseUrl(loadDevEnvironment())));
