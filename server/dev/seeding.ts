import type { Config } from '../src/config.ts';
import type { Context } from '../src/context.ts';
import type { Clock } from '../src/lib/clock.ts';
import { createLogger } from '../src/logger.ts';
import { createSmtpMailer } from '../src/mail/mailer.ts';
import { seedBundledData } from '../src/modules/placeImport/bundledData.service.ts';
import { startServer } from '../src/server.ts';

/** Loads the bundled data, then runs `addData` on a server without jobs, which would close back-dated meetups. */
export async function seedDatabase<Result>(
  config: Config,
  clock: Clock,
  addData: (context: Context) => Promise<Result>,
): Promise<Result> {
  const mailer = createSmtpMailer(config);
  const server = await startServer({ config: { ...config, PORT: 0 }, clock, mailer, logger: createLogger('error') });
  try {
    await seedBundledData(server.context.database);
    return await addData(server.context);
  } finally {
    await server.close();
  }
}
