import supertest from 'supertest';
import { resolveServerPath } from '../../src/lib/paths.ts';
import { SESSION_COOKIE_NAME } from '../../src/modules/staff/sessionCookie.ts';

/** Holds `<version>.sql`, a dump of the database that a release wrote, and `<version>.json`, its `ReleaseRecord`. */
export const RECORD_DIRECTORY = resolveServerPath('test/releases/records');

/** The stored email hashes and the signed image URLs depend on the secret. */
export const RECORD_ENVIRONMENT = { APP_SECRET: 'the-secret-of-the-recorded-releases' };

export interface Read {
  /** A member's bearer token or a staff member's cookie. */
  token: string;
  path: string;
}

export interface ReleaseRecord {
  time: string;
  reads: (Read & { body: object })[];
  owner: { token: string; threadId: string; eventId: string };
  attendeeToken: string;
  suspendedEmail: string;
  /** The dump holds the queued purge of this profile. */
  deletedProfileId: string;
}

export async function fetchBody(serverUrl: string, { token, path }: Read): Promise<object> {
  const headers = { Authorization: `Bearer ${token}`, Cookie: `${SESSION_COOKIE_NAME}=${token}` };
  return (await supertest(serverUrl).get(path).set(headers).expect(200)).body as object;
}
