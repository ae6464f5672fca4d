import { defineConfig } from '@playwright/test';
import which from 'which';

/** The headless shell comes first, because the full browser starts a window for each context. */
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(', ')}. Set CHROMIUM_PATH.`);
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: ['./e2e/harness/previewExport.ts', './e2e/harness/consoleBuild.ts'],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    locale: 'en-GB',
    timezoneId: 'Europe/Helsinki',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.capture.ts', use: { deviceScaleFactor: 2 } },
  ],
});
