import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { parseConfig, parseDatabaseUrl } from './config.ts';
import { resolveServerPath } from './lib/paths.ts';

const EXAMPLE = parseEnv(readFileSync(resolveServerPath('.env.example'), 'utf8'));

it.each(['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'SUPPORT_EMAIL', 'APP_SECRET', 'MEDIA_DIRECTORY'])(
  'has no default for %s',
  (name) => {
    expect(() => parseConfig({ ...EXAMPLE, [name]: undefined })).toThrow(`${name}: is not set`);
  },
);

it.each([
  ['DATABASE_URL', 'mysql://localhost/samespot'],
  ['SMTP_URL', 'localhost:25'],
  ['PORT', '65536'],
  ['LISTEN_ADDRESS', 'everywhere'],
  ['MINIMUM_AGE', '16'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['METRICS_TOKEN', 'short'],
  ['IOS_APP_ID', 'app.samespot'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig({ ...EXAMPLE, [name]: value })).toThrow(name);
});

it('does not print a rejected secret', () => {
  expect(() => parseConfig({ ...EXAMPLE, APP_SECRET: 'hunter2' })).toThrow(/^(?!.*hunter2).*APP_SECRET/);
});

it('gives an empty variable its default', () => {
  expect(parseConfig({ ...EXAMPLE, PORT: '' }).PORT).toBe(3000);
});

it('needs only DATABASE_URL for database commands', () => {
  expect(parseDatabaseUrl({ DATABASE_URL: EXAMPLE.DATABASE_URL })).toBe(EXAMPLE.DATABASE_URL);
});
