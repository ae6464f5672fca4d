import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer.ts';
import { createLibraryPool } from '../db/libraryPool.ts';
import { AdapterPool } from './adapterPool.ts';

const server = setUpTestServer();

it('frees the pool slot of a lost connection', async () => {
  const pool = createLibraryPool(server.context.config.DATABASE_URL, server.context.logger);
  onTestFinished(() => pool.end());
  const adapterPool = new AdapterPool(pool);
  const client = await adapterPool.connect();

  await Promise.allSettled([
    once(adapterPool, 'unsubscribed'),
    client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  ]);

  expect(pool.totalCount).toBe(0);
});
