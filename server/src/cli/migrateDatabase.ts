import { parseDatabaseUrl } from '../config.ts';
import { applyMigrations } from '../db/migrator.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const appliedNames = await applyMigrations(parseDatabaseUrl(process.env));
  console.log(appliedNames.length > 0 ? `Applied ${appliedNames.join(', ')}` : 'The schema is up to date');
});
