import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databaseAdmin.ts';
import { runWithDatabase } from '../../src/db/database.ts';
import { applyMigrations } from '../../src/db/migrator.ts';
import { getProfile } from '../../src/modules/profiles/profile.service.ts';
import { FakeMailer } from '../FakeMailer.ts';
import { createTestAccount } from '../factories/profiles.ts';
import { connectTestSocket } from '../sockets.ts';
import { startTemporaryServer, type TemporaryServer } from '../temporaryServer.ts';
import { fetchBody, RECORD_DIRECTORY, RECORD_ENVIRONMENT, type ReleaseRecord } from './releaseRecord.ts';

/** A migration may rebuild or drop these tables, because triggers derive them from others. */
const DERIVED_TABLE_NAMES = ['place_cells', 'planned_places'];

const VERSIONS = readdirSync(RECORD_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .map((fileName) => path.basename(fileName, '.sql'));

const readRecordFile = (fileName: string) => readFileSync(path.join(RECORD_DIRECTORY, fileName), 'utf8');

/** Omits the map's `previewPhotos`, whose choice and order the API leaves open. */
function readRecord(version: string): ReleaseRecord {
  const omitPreviewPhotos = (key: string, value: unknown) => (key === 'previewPhotos' ? undefined : value);
  return JSON.parse(readRecordFile(`${version}.json`), omitPreviewPhotos) as ReleaseRecord;
}

function selectAllRows(databaseUrl: string): Promise<{ tableName: string; columns: object }[]> {
  return runWithDatabase(databaseUrl, [], async (database) => {
    const tables = await database.selectRows<{ name: string }>(
      "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($excludedNames)",
      { excludedNames: DERIVED_TABLE_NAMES },
    );
    const selects = tables.map(
      ({ name }) => `SELECT '${name}' AS "tableName", to_json(${name}) AS columns FROM ${name}`,
    );
    return database.selectRows(selects.join(' UNION ALL '), {});
  });
}

describe.each(VERSIONS)('a database that release %s wrote', (version) => {
  const record = readRecord(version);
  let databaseUrl: string;
  let releasedRows: Awaited<ReturnType<typeof selectAllRows>>;
  let server: TemporaryServer;

  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase();
    await runWithDatabase(databaseUrl, [], ({ sequelize }) => sequelize.query(readRecordFile(`${version}.sql`)));
    releasedRows = await selectAllRows(databaseUrl);
    await applyMigrations(databaseUrl);
  });
  afterAll(() => dropDatabase(databaseUrl));

  /** Starts `server` on a copy of the migrated database, and returns the function that stops it. */
  async function startUpgradedServer() {
    const options = { templateDatabaseUrl: databaseUrl, environment: RECORD_ENVIRONMENT };
    server = await startTemporaryServer({ ...options, createMailer: () => new FakeMailer() });
    server.clock.setTime(record.time);
    return () => server.close();
  }

  it('keeps every value of every row through the migrations', async () => {
    const migratedRows = await selectAllRows(databaseUrl);

    for (const { tableName, columns } of releasedRows) {
      const tableRows = migratedRows.filter((row) => row.tableName === tableName);
      expect(tableRows).toContainEqual({ tableName, columns: expect.objectContaining(columns) });
    }
  });

  describe('reads', () => {
    beforeAll(startUpgradedServer);

    it.each(record.reads)("answers $path with all of the release's response", async (read) => {
      expect(await fetchBody(server.url, read)).toMatchObject(read.body);
    });
  });

  describe('writes', () => {
    const { token, threadId, eventId } = record.owner;

    beforeAll(startUpgradedServer);

    it('appends a message to a stored chat', async () => {
      const socket = await connectTestSocket(server.url, token);

      await socket.emitWithAck('message:send', { threadId, clientId: randomUUID(), body: 'Still here' });

      const thread = await fetchBody(server.url, { token, path: `/threads/${threadId}` });
      expect(thread).toMatchObject({ lastMessage: { body: 'Still here' } });
    });

    it('refunds a stored join', async () => {
      await supertest(server.url).post(`/events/${eventId}/cancel`).auth(token, { type: 'bearer' }).expect(200);

      const wallet = await fetchBody(server.url, { token: record.attendeeToken, path: '/wallet' });
      expect(wallet).toMatchObject({ balance: 100 });
    });

    it('applies a stored suspension to a new alias of its mailbox', async () => {
      const alias = await createTestAccount(server, record.suspendedEmail.replace('@', '+new@'));

      expect(await fetchBody(server.url, { token: alias.token, path: '/me' })).toMatchObject({
        suspensionReason: 'Spam',
      });
    });

    it('runs a queued purge', async () => {
      // The queue runs on the database's clock, which can be earlier than the time of the recording.
      await server.context.database.executeStatement(
        'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
        {},
      );

      await server.runQueuedJobs();

      expect((await getProfile(record.deletedProfileId)).firstName).toBe('Deleted user');
    });
  });
});
