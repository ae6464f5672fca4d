import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { createApp } from '../../app.ts';
import { purgeJob } from '../account/purge.service.ts';

const SCRAPER = { token: randomUUID() };

const server = setUpTestServer({ METRICS_TOKEN: SCRAPER.token });

const getMetrics = async () => (await server.request(SCRAPER).get('/metrics').expect(200)).text;

it('returns 401 to the public and to members', async () => {
  const member = await createTestProfile(server);

  await server.request().get('/metrics').expect(401);
  await server.request(member).get('/metrics').expect(401);
});

it('returns 404 without METRICS_TOKEN', async () => {
  const app = createApp({ ...server.context, config: { ...server.context.config, METRICS_TOKEN: undefined } });

  await supertest(app).get('/metrics').expect(404);
});

it('counts requests by route pattern, not by path', async () => {
  const id = randomUUID();
  await server.request().get(`/places/${id}`);
  await server.request().get(`/${id}`);

  const metrics = await getMetrics();

  expect(metrics).toContain('http_request_duration_seconds_count{method="GET",route="/places/:id",status="401"} 1');
  expect(metrics).not.toContain(id);
});

it('counts sockets', async () => {
  await server.connectSocket(await createTestProfile(server));

  const metrics = await getMetrics();

  expect(metrics).toContain('socket_connections 1');
});

it('counts socket events by status', async () => {
  const socket = await server.connectSocket(await createTestProfile(server));
  await socket.emitWithAck('chat:typing', {});

  const metrics = await getMetrics();

  expect(metrics).toContain('socket_event_duration_seconds_count{event="chat:typing",status="400"} 1');
});

it('counts jobs by outcome', async () => {
  await purgeJob.enqueue(server.context, { profileId: null });
  await server.runQueuedJobs();

  expect(await getMetrics()).toContain('job_duration_seconds_count{name="purge_account",outcome="success"} 1');
});
