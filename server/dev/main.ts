import { runCommand } from '../src/cli/runCommand.ts';
import { parseConfig } from '../src/config.ts';
import { applyMigrations } from '../src/db/migrator.ts';
import { systemClock } from '../src/lib/clock.ts';
import { runServer } from '../src/runServer.ts';
import { createDatabase } from './databaseAdmin.ts';
import { refreshDemoData } from './demo/demoRefresh.ts';
import { loadDevEnvironment } from './environment.ts';
import { startInbox } from './inbox.ts';
import { seedDatabase } from './seeding.ts';

await runCommand(async () => {
  const environment = loadDevEnvironment();
  const config = parseConfig(environment);
  await createDatabase(config.DATABASE_URL);
  await applyMigrations(config.DATABASE_URL);
  const isForced = environment.RESET_DEMO === '1';
  await seedDatabase(config, systemClock, (context) => refreshDemoData(context, { isForced }));

  await runServer(config);
  const inboxUrl = startInbox(environment.INBOX_SMTP_PORT ?? '1025', environment.INBOX_PORT ?? '1080');
  console.log(`Server ready at ${config.PUBLIC_URL}, mail inbox at ${inboxUrl}`);
});
