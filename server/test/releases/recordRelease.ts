import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import packageJson from '../../package.json' with { type: 'json' };
import { FakeMailer } from '../FakeMailer.ts';
import { startTemporaryServer } from '../temporaryServer.ts';
import { createReleaseFixture, listReads } from './releaseFixture.ts';
import { fetchBody, RECORD_DIRECTORY, RECORD_ENVIRONMENT, type ReleaseRecord } from './releaseRecord.ts';

/** Comments, empty lines, and the backslash commands that only psql understands. */
const NON_SQL_LINE_PATTERN = /^(--.*|\\.*)?\n/gm;

const mailer = new FakeMailer();
const server = await startTemporaryServer({ createMailer: () => mailer, environment: RECORD_ENVIRONMENT });
try {
  const fixture = await createReleaseFixture(server, mailer);
  const { tokens, ids, members, deletedProfileId } = fixture;
  const reads = listReads(fixture).map(async (read) => ({ ...read, body: await fetchBody(server.url, read) }));
  const record: ReleaseRecord = {
    time: server.clock.now().toISOString(),
    owner: { token: tokens.owner, threadId: ids.matchId, eventId: ids.eventId },
    attendeeToken: tokens.match,
    suspendedEmail: members.suspended.email,
    deletedProfileId,
    reads: await Promise.all(reads),
  };
  const dump = execFileSync('pg_dump', [
    '--inserts',
    '--no-owner',
    '--no-comments',
    server.context.config.DATABASE_URL,
  ]);

  const basePath = path.join(RECORD_DIRECTORY, packageJson.version);
  // The flag keeps the record of an earlier release from being replaced.
  await writeFile(`${basePath}.sql`, dump.toString().replace(NON_SQL_LINE_PATTERN, ''), { flag: 'wx' });
  await writeFile(`${basePath}.json`, `${JSON.stringify(record, null, 2)}\n`);
} finally {
  await server.close();
}
