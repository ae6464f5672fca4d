import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const AXE_SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Evaluates the source, because the content security policy of the server's pages blocks a script tag. */
export async function injectAxe(page: Page): Promise<void> {
  await page.evaluate(AXE_SOURCE);
}

/** Lists each element with a serious or critical violation. Requires `injectAxe`. */
export function findViolations(page: Page, options: Axe.RunOptions = {}) {
  return page.evaluate(async (runOptions) => {
    const { violations } = await axe.run({ exclude: '.system-bars' }, { ...runOptions, resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
  }, options);
}
