import { cpSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { createTestAccount } from '../../server/test/factories/profiles.ts';
import { createDemoTemplate, type DemoTemplate } from './demoTemplate.ts';
import { expect, test as base, type AppOptions } from './fixtures.ts';
import type { Scene, SceneContext } from './scene.ts';
import { startApiServer } from './servers.ts';
import { trackRequests, waitUntilStable } from './stability.ts';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const TEMPLATE_TIMEOUT_MS = 180_000;

interface SceneFixtures {
  sceneContext: SceneContext;
  /** Runs the set-up and the steps of `scene`, without waiting for its `ready` element. */
  openScene: (scene: Scene, overrides?: AppOptions) => Promise<Page>;
}

/** Here `server` is a new server on a copy of the demo data. */
export const test = base.extend<SceneFixtures, { demoTemplate: DemoTemplate }>({
  demoTemplate: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
    async ({}, provide) => {
      const template = await createDemoTemplate();
      await provide(template);
      await template.remove();
    },
    { scope: 'worker', timeout: TEMPLATE_TIMEOUT_MS },
  ],

  async server({ demoTemplate, previewUrl, inbox }, provide) {
    const server = await startApiServer(previewUrl, inbox.url, demoTemplate.databaseUrl);
    cpSync(demoTemplate.mediaDirectory, server.context.config.MEDIA_DIRECTORY, { recursive: true });
    await provide(server);
    await server.close();
  },

  async sceneContext({ demoTemplate, server, readEmailedCode, setTime }, provide) {
    await provide({ demo: demoTemplate.demo, server, readEmailedCode, setTime });
  },

  async openScene({ sceneContext, openApp, openPage }, provide) {
    const { demo, server } = sceneContext;

    async function openWebPage({ path = '/', viewport = DESKTOP_VIEWPORT, beforeLoad }: AppOptions) {
      const page = await openPage({ viewport });
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    }

    await provide(async ({ member = 'sofia', path, device, isWebPage, setUp, steps }, overrides) => {
      const sceneOptions = (await setUp?.(sceneContext)) ?? {};
      const page = await (isWebPage ? openWebPage : openApp)({
        member: member ? await createTestAccount(server, demo.members[member].email) : undefined,
        path: typeof path === 'function' ? path(demo) : path,
        ...device,
        ...sceneOptions,
        ...overrides,
        async beforeLoad(newPage) {
          trackRequests(newPage);
          await sceneOptions.beforeLoad?.(newPage);
          await overrides?.beforeLoad?.(newPage);
        },
      });
      await steps?.(page, sceneContext);
      return page;
    });
  },
});

export async function waitUntilReady(page: Page, scene: Scene): Promise<void> {
  await expect(scene.ready(page).filter({ visible: true }).first()).toBeVisible();
  await waitUntilStable(page);
}
