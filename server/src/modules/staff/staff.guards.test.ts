import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestModerator, createTestPartner } from '../../../test/factories/staff.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { requestAsStaff } from '../../../test/staffRequests.ts';
import { routes } from '../index.ts';

const PUBLIC_OPERATIONS = ['createStaffSession', 'requestStaffCode'];
const SESSION_OPERATIONS = ['deleteStaffSession', 'getStaffSession'];
const PARTNER_OPERATIONS = ['createOffer', 'endOffer', 'listPartnerOffers', 'listWeeklyTotals', 'updateOffer'];

const server = setUpTestServer();

/** Calls each console operation as a new staff member, since one of them signs out. */
async function callAllOperations(createStaff?: typeof createTestModerator) {
  const allowed: string[] = [];
  const denied: string[] = [];
  for (const { method, path, operationId } of routes.filter((route) => route.path.startsWith('/admin/'))) {
    const client = createStaff ? requestAsStaff(server, await createStaff(server)) : server.request();
    const { status } = await client[method](path.replaceAll(/:\w+/g, randomUUID()));
    (status === 401 || status === 403 ? denied : allowed).push(operationId);
  }
  return { allowed: allowed.sort(), denied: denied.sort() };
}

describe('console guards', () => {
  it('allow an anonymous caller only to sign in', async () => {
    const { allowed } = await callAllOperations();

    expect(allowed).toEqual(PUBLIC_OPERATIONS);
  });

  it('deny a partner every moderator operation', async () => {
    const { allowed } = await callAllOperations(createTestPartner);

    expect(allowed).toEqual([...PUBLIC_OPERATIONS, ...SESSION_OPERATIONS, ...PARTNER_OPERATIONS].sort());
  });

  it('deny a moderator only the partner operations', async () => {
    const { denied } = await callAllOperations(createTestModerator);

    expect(denied).toEqual(PARTNER_OPERATIONS);
  });
});
