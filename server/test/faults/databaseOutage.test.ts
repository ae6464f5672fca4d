import { randomUUID } from 'node:crypto';
import { afterEach, expect, it } from 'vitest';
import { purgeJob } from '../../src/modules/account/purge.service.ts';
import { CoinLedgerEntry } from '../../src/modules/coins/coinLedgerEntry.model.ts';
import { createTestMatch } from '../factories/matches.ts';
import { createTestProfile } from '../factories/profiles.ts';
import { connectTestSocket, waitForEvent } from '../sockets.ts';
import { waitUntil } from '../waitUntil.ts';
import { setUpCluster, waitUntilReady } from './setUpCluster.ts';
import { lockTable } from './tableLock.ts';

const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'service_unavailable' } };

const { server, first, second } = setUpCluster();
const instances = [first, second];

function cutDatabase() {
  for (const { databaseProxy } of instances) databaseProxy.cutConnections();
}

async function restoreDatabase() {
  for (const { databaseProxy } of instances) databaseProxy.restoreConnections();
  await Promise.all(instances.map(({ process }) => waitUntilReady(process)));
}

afterEach(async () => {
  for (const { process } of instances) await process.request().get('/health').expect(200);
});

it('answers 503 to readiness checks, reads and writes while connections are cut', async () => {
  const request = first.process.request(await createTestProfile(server));

  cutDatabase();

  expect(await request.get('/ready')).toMatchObject(UNAVAILABLE_RESPONSE);
  expect(await request.get('/wallet')).toMatchObject(UNAVAILABLE_RESPONSE);
  expect(await request.post('/auth/code').send({ email: 'aino@example.com' })).toMatchObject(UNAVAILABLE_RESPONSE);
  expect(await request.get(`/link/place/${randomUUID()}`)).toMatchObject(UNAVAILABLE_RESPONSE);
});

it('answers 503 when the database stops responding', async () => {
  const member = await createTestProfile(server);

  first.databaseProxy.stallConnections();

  expect(await first.process.request(member).get('/wallet')).toMatchObject(UNAVAILABLE_RESPONSE);
});

it('answers 503 and charges nothing when a transaction loses its connection', async () => {
  const { id, members } = await createTestMatch(server);
  const lock = await lockTable(server, CoinLedgerEntry.tableName);

  const [response] = await Promise.all([
    first.process.request(members[0]).post(`/matches/${id}/unlock`),
    lock.waitForBlockedStatement().then(first.databaseProxy.cutConnections),
  ]);
  await lock.release();

  expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
  expect((await second.process.request(members[0]).get('/wallet')).body.balance).toBe(20);
});

it('delivers messages between instances after the outage', async () => {
  const { id: threadId, members } = await createTestMatch(server, { isUnlocked: true });
  cutDatabase();
  await first.process.request().get('/ready').expect(503);
  await restoreDatabase();

  const socket = await connectTestSocket(first.process.url, members[0].token);
  const message = waitForEvent(await connectTestSocket(second.process.url, members[1].token), 'message:new');
  socket.emit('message:send', { threadId, clientId: randomUUID(), body: 'Still on?' });

  expect(await message).toMatchObject({ body: 'Still on?' });
});

it('keeps no socket of a session that was revoked while its instance was cut off', async () => {
  const member = await createTestProfile(server);
  const connectSocket = () => connectTestSocket(first.process.url, member.token);
  const disconnection = waitForEvent(await connectSocket(), 'disconnect');

  first.databaseProxy.cutConnections();
  await second.process.request(member).delete('/auth/session').expect(204);

  expect(await disconnection).toBe('transport close');
  await expect(connectSocket()).rejects.toMatchObject({ data: { code: 'service_unavailable' } });
  await restoreDatabase();
  await expect(connectSocket()).rejects.toMatchObject({ data: { code: 'unauthorized' } });
});

it('completes a job that the outage interrupted', async () => {
  const listPurgeJobs = () =>
    server.context.database.selectRows('SELECT id FROM graphile_worker.jobs WHERE task_identifier = $name', {
      name: purgeJob.name,
    });
  const lock = await lockTable(server, 'media_files');
  await purgeJob.enqueue(server.context, { profileId: null });
  await lock.waitForBlockedStatement();

  cutDatabase();
  await waitUntil(() => instances.some(({ process }) => process.getOutput().includes('job runner failed')));
  await lock.release();
  expect(await listPurgeJobs()).toHaveLength(1);
  await restoreDatabase();

  await waitUntil(async () => (await listPurgeJobs()).length === 0);
});
