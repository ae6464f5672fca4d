import { findViolations, injectAxe } from './harness/axe.ts';
import { expect } from './harness/fixtures.ts';
import { loadScenes } from './harness/scene.ts';
import { test, waitUntilReady } from './harness/sceneFixtures.ts';
import { waitUntilStable } from './harness/stability.ts';

for (const scene of await loadScenes()) {
  test(`${scene.name} has no serious or critical axe violation`, async ({ openScene }) => {
    const page = await openScene(scene);
    await waitUntilReady(page, scene);
    await injectAxe(page);

    const light = await findViolations(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await waitUntilStable(page);
    // No other rule depends on the colour scheme.
    const dark = await findViolations(page, { runOnly: ['color-contrast', 'link-in-text-block'] });

    expect({ light, dark }).toEqual({ light: [], dark: [] });
  });
}
