import type { Page } from '@playwright/test';

/** Approximates a phone's 200% text size, with the caps of `getMaxFontScale` and of the tab bar. */
export function applyLargeText(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[style*="Manrope"]')) {
      if (element.closest('[role=tablist]')) continue;
      const { fontSize, lineHeight } = element.style;
      const scale = parseFloat(fontSize) >= 22 ? 1.4 : 2;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight) element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  });
}
