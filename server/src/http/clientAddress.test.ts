import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer.ts';
import { createApp } from '../app.ts';
import { CODE_REQUEST_IP_LIMIT } from '../modules/auth/loginCode.service.ts';

const server = setUpTestServer();

/** Uses up the per-IP limit with one X-Forwarded-For value, then tells whether another value is limited too. */
async function isLimitShared(trustedProxyCount, firstHeader, secondHeader) {
  const { config, database } = server.context;
  const app = createApp({ ...server.context, config: { ...config, TRUSTED_PROXY_COUNT: trustedProxyCount } });
  const requestCode = (header) => supertest(app).post('/auth/code').set('X-Forwarded-For', header);
  await requestCode(firstHeader);
  await database.executeStatement('UPDATE rate_limits SET points = $maxCount', CODE_REQUEST_IP_LIMIT);
  await requestCode(firstHeader).expect(429).expect('Retry-After', /^\d+$/);
  return (await requestCode(secondHeader)).status === 429;
}

describe('TRUSTED_PROXY_COUNT', () => {
  it('ignores X-Forwarded-For at 0', async () => {
    expect(await isLimitShared(0, '192.0.2.1', '192.0.2.2')).toBe(true);
  });

  it('limits the clients behind a proxy separately', async () => {
    expect(await isLimitShared(1, '192.0.2.1', '192.0.2.2')).toBe(false);
  });

  it('ignores the addresses that a client sends to the proxy', async () => {
    expect(await isLimitShared(1, '192.0.2.1', '198.51.100.7, 192.0.2.1')).toBe(true);
  });
});

describe('an IPv6 client', () => {
  it('shares a limit with its /56 prefix', async () => {
    expect(await isLimitShared(1, '2001:db8:0:100::1', '2001:db8:0:1ff::2')).toBe(true);
  });

  it('shares no limit with the next prefix', async () => {
    expect(await isLimitShared(1, '2001:db8:0:1ff::1', '2001:db8:0:200::1')).toBe(false);
  });

  it('counts as an IPv4 client when its address is IPv4-mapped', async () => {
    expect(await isLimitShared(1, '::ffff:192.0.2.1', '::ffff:192.0.2.2')).toBe(false);
  });
});
