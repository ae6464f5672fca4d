import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './harness/fixtures.ts';
import { loadScenes } from './harness/scene.ts';
import { test, waitUntilReady } from './harness/sceneFixtures.ts';

for (const scene of await loadScenes()) {
  test(`${scene.name} has no serious or critical axe violation`, async ({ openScene }) => {
    const page = await openScene(scene);
    await waitUntilReady(page, scene);

    // Legacy mode opens no second page, and differs only for cross-origin frames, which no scene has.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .exclude('.system-bars')
      .analyze();

    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
    expect(findings).toEqual([]);
  });
}
