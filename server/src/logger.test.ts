import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createTestProfile } from '../test/factories/profiles.ts';
import { setUpTestServer } from '../test/setUpTestServer.ts';
import { createApp } from './app.ts';
import { createLogger } from './logger.ts';

const LATITUDE = '60.123456';

const server = setUpTestServer();

function createRecordingLogger() {
  const lines: string[] = [];
  return { lines, logger: createLogger('debug', { write: (line) => lines.push(line) }) };
}

it('logs a request without its token and coordinates', async () => {
  const { lines, logger } = createRecordingLogger();
  const { token } = await createTestProfile(server);

  await supertest(createApp({ ...server.context, logger }))
    .get(`/offers?lat=${LATITUDE}&lng=24.9`)
    .set({ Authorization: `Bearer ${token}`, Cookie: `staff_session=${token}` });

  expect(lines.map((line) => JSON.parse(line))).toMatchObject([{ req: { path: '/offers' }, res: { statusCode: 200 } }]);
  expect(lines[0]).not.toContain(token);
  expect(lines[0]).not.toContain(LATITUDE);
});

it('logs a database error without its bound parameters', async () => {
  const { lines, logger } = createRecordingLogger();

  await server.context.database
    .selectRows('SELECT $lat::float / 0', { lat: LATITUDE })
    .catch((error) => logger.error({ error }));

  expect(lines[0]).toContain('division by zero');
  expect(lines[0]).not.toContain(LATITUDE);
});
