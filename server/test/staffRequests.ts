import supertest from 'supertest';
import { SESSION_COOKIE_NAME } from '../src/modules/staff/sessionCookie.ts';
import type { TestStaff } from './factories/staff.ts';

/** An HTTP client that sends the session cookie of `staff`. */
export function requestAsStaff(server: { url: string }, { sessionToken }: Pick<TestStaff, 'sessionToken'>) {
  return supertest.agent(server.url).set('Cookie', `${SESSION_COOKIE_NAME}=${sessionToken}`);
}
