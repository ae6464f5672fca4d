import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { createTestProfile } from '../../test/factories/profiles.ts';
import { setUpTestServer } from '../../test/setUpTestServer.ts';
import { recordSocketEvents } from '../../test/socketRecorder.ts';
import { waitForEvent } from '../../test/sockets.ts';
import { Session } from '../modules/auth/session.model.ts';
import { SESSION_CHECK_INTERVAL_MS } from '../server.ts';
import { defineServerEvent } from './realtime.ts';

beforeAll(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterAll(() => void vi.useRealTimers());

const server = setUpTestServer();
const testEvent = defineServerEvent('test:event', z.string());

/** Emits in a transaction that then runs `sql`, and returns what the member received. */
async function emitInTransaction(sql) {
  const { database, realtime } = server.context;
  const member = await createTestProfile(server);
  const listPayloads = await recordSocketEvents(server, member);
  const [{ status }] = await Promise.allSettled([
    database.runInTransaction(async () => {
      realtime.emit(testEvent, [member.id], 'payload');
      await database.sequelize.query(sql);
    }),
  ]);
  return { status, payloads: await listPayloads(testEvent.name) };
}

it('emits after a commit', async () => {
  expect(await emitInTransaction('SELECT 1')).toEqual({ status: 'fulfilled', payloads: ['payload'] });
});

it('emits nothing after a rollback', async () => {
  expect(await emitInTransaction('SELECT 1 / 0')).toEqual({ status: 'rejected', payloads: [] });
});

it('emits nothing when COMMIT fails', async () => {
  const warningSpy = vi.spyOn(console, 'warn').mockReturnValue();
  onTestFinished(() => warningSpy.mockRestore());

  const result = await emitInTransaction(`
    CREATE TEMPORARY TABLE deferred_keys (id integer UNIQUE DEFERRABLE INITIALLY DEFERRED);
    INSERT INTO deferred_keys VALUES (1), (1)`);

  expect(warningSpy).toHaveBeenCalledWith(expect.stringContaining('Committing transaction'));
  expect(result).toEqual({ status: 'rejected', payloads: [] });
});

it('still delivers to its own sockets when publishing to other instances fails', async () => {
  const { database, realtime } = server.context;
  const member = await createTestProfile(server);
  const payload = waitForEvent(await server.connectSocket(member), testEvent.name);
  // A payload over 8,000 bytes is published through this table.
  await database.sequelize.query('ALTER TABLE socket_io_attachments ADD CONSTRAINT no_rows CHECK (false)');
  onTestFinished(() => database.sequelize.query('ALTER TABLE socket_io_attachments DROP CONSTRAINT no_rows'));

  realtime.emit(testEvent, [member.id], 'a'.repeat(9000));

  expect(await payload).toHaveLength(9000);
});

it('disconnects only the socket of a session whose revocation was never published', async () => {
  const [revokedMember, otherMember] = [await createTestProfile(server), await createTestProfile(server)];
  const disconnection = waitForEvent(await server.connectSocket(revokedMember), 'disconnect');
  const otherSocket = await server.connectSocket(otherMember);
  await Session.destroy({ where: { accountId: revokedMember.accountId } });

  vi.advanceTimersByTime(SESSION_CHECK_INTERVAL_MS);

  expect(await disconnection).toBe('io server disconnect');
  expect(await otherSocket.emitWithAck('chat:typing', {})).toMatchObject({ error: { code: 'validation_failed' } });
});
