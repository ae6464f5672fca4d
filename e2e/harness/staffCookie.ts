import type { Page } from '@playwright/test';
import { SESSION_COOKIE_NAME } from '../../server/src/modules/staff/sessionCookie.ts';
import { createStaffSession } from '../../server/src/modules/staff/staffSession.service.ts';
import type { TemporaryServer } from '../../server/test/temporaryServer.ts';

/** Signs `page` in to the admin console. */
export async function addStaffCookie(page: Page, server: TemporaryServer, staff: { id: string }): Promise<void> {
  const value = await createStaffSession(server.context, staff.id);
  await page.context().addCookies([{ name: SESSION_COOKIE_NAME, value, url: server.url }]);
}
