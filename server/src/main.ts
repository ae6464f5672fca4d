import { runCommand } from './cli/runCommand.ts';
import { parseConfig } from './config.ts';
import { assertMigrationsApplied } from './db/migrator.ts';
import { runServer } from './runServer.ts';

await runCommand(async () => {
  const config = parseConfig(process.env);
  await assertMigrationsApplied(config.DATABASE_URL);
  await runServer(config);
});
