import { beforeEach } from 'vitest';
import type { AuditLogEntry } from '../src/modules/staff/audit.schemas.ts';
import { listAuditEntries } from '../src/modules/staff/audit.service.ts';
import type { FactoryTarget } from './factories/factoryTarget.ts';
import { createTestModerator, type TestStaff } from './factories/staff.ts';
import { requestAsStaff } from './staffRequests.ts';

/** Signs a new moderator in before each test. */
export function setUpModerator(server: FactoryTarget & { url: string }) {
  let account: TestStaff;
  beforeEach(async () => {
    account = await createTestModerator(server);
  });
  return {
    get account() {
      return account;
    },
    request: () => requestAsStaff(server, account),
  };
}

export async function getLatestAuditEntry({ context }: FactoryTarget): Promise<AuditLogEntry | undefined> {
  return (await listAuditEntries(context, undefined)).items[0];
}
