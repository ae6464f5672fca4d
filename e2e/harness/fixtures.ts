import { expect, test as base, type BrowserContextOptions, type Page, type ViewportSize } from '@playwright/test';
import type { DeviceState } from '../../dev/preview/deviceState.ts';
import { createTemporaryDatabase, dropDatabase } from '../../server/dev/databaseAdmin.ts';
import { applyMigrations } from '../../server/src/db/migrator.ts';
import { startSmtpInbox, type SmtpInbox } from '../../server/test/smtpInbox.ts';
import type { TemporaryServer } from '../../server/test/temporaryServer.ts';
import { initializeDevice } from './device.ts';
import { startApiServer, startPreviewServer } from './servers.ts';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const TIMER_FLUSH_MS = 60_000;

export interface AppOptions extends Partial<DeviceState> {
  /** Signed out when absent. */
  member?: { token: string };
  /** A deep-link path, such as `/place/<id>`. */
  path?: string;
  viewport?: ViewportSize;
  /** Runs before the app loads, such as to intercept its first requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

export interface TestFixtures {
  /** The real server, with empty tables and its clock at `INITIAL_TEST_TIME`. */
  server: TemporaryServer;
  /** A blank page in its own browser context, at the server's time. Relative addresses go to the server. */
  openPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** Starts the app on a new phone. */
  openApp: (options?: AppOptions) => Promise<Page>;
  /** Waits for a code sent to `email` that has not been read yet. */
  readEmailedCode: (email: string) => Promise<string>;
  /** Moves the clocks of the server and of every page. */
  setTime: (time: Date | string) => Promise<void>;
}

interface WorkerFixtures {
  previewUrl: string;
  inbox: SmtpInbox;
  emptyTemplateUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
    async ({}, provide) => {
      if (process.env.PREVIEW_URL) return provide(process.env.PREVIEW_URL);
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      await previewServer.close();
    },
    { scope: 'worker' },
  ],
  inbox: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
    async ({}, provide) => {
      const inbox = await startSmtpInbox();
      await provide(inbox);
      await inbox.close();
    },
    { scope: 'worker' },
  ],
  emptyTemplateUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
    async ({}, provide) => {
      const databaseUrl = await createTemporaryDatabase();
      await applyMigrations(databaseUrl);
      await provide(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    { scope: 'worker' },
  ],

  // Not shared between tests, because a request can still be writing after its page has closed.
  async server({ emptyTemplateUrl, previewUrl, inbox }, provide) {
    const server = await startApiServer(previewUrl, inbox.url, emptyTemplateUrl);
    await provide(server);
    await server.close();
  },

  async openPage({ browser, server, inbox }, provide) {
    const pageErrors: Error[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL: server.url, reducedMotion: 'reduce', ...options });
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await context.clock.install({ time: server.clock.now() });
      return context.newPage();
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    inbox.codeByEmail.clear();
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  async openApp({ openPage, previewUrl, server }, provide) {
    await provide(async ({ member, path = '/', viewport = PHONE_VIEWPORT, beforeLoad, ...device } = {}) => {
      const page = await openPage({ baseURL: previewUrl, viewport });
      // A model instance, such as a place, keeps its attributes in getters, which are not serialized.
      if (device.position) device.position = { lat: device.position.lat, lng: device.position.lng };
      await initializeDevice(page, { apiUrl: server.url, hasSystemBars: true, ...device }, member?.token);
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });
  },

  async readEmailedCode({ inbox: { codeByEmail } }, provide) {
    await provide(async (email) => {
      await expect.poll(() => [...codeByEmail.keys()], 'addresses with an unread code').toContain(email);
      const code = codeByEmail.get(email) ?? '';
      codeByEmail.delete(email);
      return code;
    });
  },

  async setTime({ browser, server }, provide) {
    await provide(async (time) => {
      server.clock.setTime(time);
      for (const { clock } of browser.contexts()) {
        // Fast-forwarding the last part fires the timers that update times on screen.
        await clock.setSystemTime(server.clock.now().getTime() - TIMER_FLUSH_MS);
        await clock.fastForward(TIMER_FLUSH_MS);
      }
    });
  },
});

export { expect };
