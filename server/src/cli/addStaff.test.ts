import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer.ts';
import { findStaffMember } from '../modules/staff/staff.service.ts';

const server = setUpTestServer();

function runAddStaff(email: string) {
  const env = { DATABASE_URL: server.context.config.DATABASE_URL };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'addStaff.ts', email], {
    cwd: import.meta.dirname,
    env,
  });
}

describe('staff:add', () => {
  it('adds a moderator with only DATABASE_URL set', async () => {
    await runAddStaff('First@Example.com');

    expect((await findStaffMember('first@example.com'))?.role).toBe('moderator');
  });

  it('prints the usage for an invalid address', async () => {
    await expect(runAddStaff('first')).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('Usage:') });
  });
});
