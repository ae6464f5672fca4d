import path from 'node:path';
import type { Page, Route } from '@playwright/test';
import { LARGE_FONT_SCALE } from '../dev/preview/deviceState.ts';
import { buildHomeFields } from '../server/src/modules/ownProfile/home.ts';
import { createTestProfile } from '../server/test/factories/profiles.ts';
import { setOffline } from './harness/device.ts';
import { applyLongestTexts } from './harness/longestTexts.ts';
import { ROOT_DIRECTORY } from './harness/previewExport.ts';
import { loadScenes, type Scene } from './harness/scene.ts';
import { test, waitUntilReady } from './harness/sceneFixtures.ts';
import { ignoreRequest, waitUntilStable } from './harness/stability.ts';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const TAMPERE = { lat: 61.5, lng: 23.79 };
/** Every API path but those that the app needs before it shows any screen. */
const SCREEN_DATA_PATTERN = /^(?!\/(me|rules)$)/;
const SERVER_ERROR = { status: 500, json: { code: 'internal_error', message: 'simulated failure' } };

async function captureState(
  page: Page,
  scene: Scene,
  state: string,
  colorSchemes: ('light' | 'dark')[] = ['light', 'dark'],
): Promise<void> {
  await page.mouse.move(0, 0);
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page);
    const filePath = path.join(ROOT_DIRECTORY, 'screenshots', `${scene.name}.${state}.${colorScheme}.png`);
    await page.screenshot({ path: filePath, animations: 'disabled' });
  }
}

function interceptReads(page: Page, { loadsData }: Scene, handleRead: (route: Route) => unknown) {
  const pattern = loadsData instanceof RegExp ? loadsData : SCREEN_DATA_PATTERN;
  return page.route(
    ({ pathname }) => pattern.test(pathname),
    (route, request) => {
      const isRead = request.method() === 'GET' && ['xhr', 'fetch'].includes(request.resourceType());
      return isRead ? handleRead(route) : route.fallback();
    },
  );
}

function defineDataStateTests(scene: Scene): void {
  test(`${scene.name} loading`, async ({ openScene }) => {
    const beforeLoad = (page: Page) => interceptReads(page, scene, (route) => ignoreRequest(page, route.request()));
    await captureState(await openScene(scene, { beforeLoad }), scene, 'loading');
  });

  test(`${scene.name} error`, async ({ openScene }) => {
    const beforeLoad = (page: Page) => interceptReads(page, scene, (route) => route.fulfill(SERVER_ERROR));
    await captureState(await openScene(scene, { beforeLoad }), scene, 'error');
  });
}

for (const scene of await loadScenes()) {
  test(`${scene.name} loaded`, async ({ openScene }) => {
    const page = await openScene(scene);
    await waitUntilReady(page, scene);
    await captureState(page, scene, 'loaded');
    if (scene.isWebPage || !scene.loadsData) return;
    await setOffline(page, true);
    await captureState(page, scene, 'offline');
  });

  if (scene.loadsData) defineDataStateTests(scene);

  if (scene.hasEmptyState) {
    test(`${scene.name} empty`, async ({ openScene, server }) => {
      const member = await createTestProfile(server, await buildHomeFields(server.context, TAMPERE));
      await captureState(await openScene(scene, { member, position: TAMPERE }), scene, 'empty');
    });
  }

  if (!scene.isWebPage) {
    test(`${scene.name} small`, async ({ openScene, server }) => {
      await applyLongestTexts(server.context.database);
      const page = await openScene(scene, { viewport: SMALL_VIEWPORT });
      await waitUntilReady(page, scene);
      await captureState(page, scene, 'small');
    });

    test(`${scene.name} large-text`, async ({ openScene }) => {
      const page = await openScene(scene, { fontScale: LARGE_FONT_SCALE });
      await waitUntilReady(page, scene);
      await captureState(page, scene, 'large-text', ['light']);
    });
  }
}
