import { expect, type Page, type Request } from '@playwright/test';

const QUIET_PERIOD_MS = 250;

const pendingRequestsByPage = new WeakMap<Page, Set<Request>>();

export function trackRequests(page: Page): void {
  const pendingRequests = new Set<Request>();
  pendingRequestsByPage.set(page, pendingRequests);
  // A scene may hold a write on purpose, to show its progress.
  page.on('request', (request) => request.method() === 'GET' && pendingRequests.add(request));
  page.on('response', (response) => pendingRequests.delete(response.request()));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
}

/** Keeps `waitUntilStable` from waiting for a request that is held on purpose. */
export function ignoreRequest(page: Page, request: Request): void {
  pendingRequestsByPage.get(page)?.delete(request);
}

/** Waits until no read is pending and the document has stopped changing. */
export async function waitUntilStable(page: Page): Promise<void> {
  let previousHtml: string | undefined;
  async function isStable() {
    const html = pendingRequestsByPage.get(page)?.size ? undefined : await page.locator('body').innerHTML();
    const isUnchanged = html !== undefined && html === previousHtml;
    previousHtml = html;
    return isUnchanged;
  }
  await expect.poll(isStable, { message: 'page is stable', intervals: [QUIET_PERIOD_MS] }).toBe(true);
}
