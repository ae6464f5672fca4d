import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { STORAGE_KEYS, type DeviceState } from '../../dev/preview/deviceState.ts';
import { ROOT_DIRECTORY } from './previewExport.ts';

/** Gives a new page its device state and session. A restart keeps whatever the app has stored since. */
export async function initializeDevice(page: Page, state: Partial<DeviceState>, token?: string): Promise<void> {
  await page.addInitScript(
    ({ keys, state, token }) => {
      if (location.protocol === 'about:' || sessionStorage.getItem(keys.device)) return;
      sessionStorage.setItem(keys.device, JSON.stringify(state));
      if (token) sessionStorage.setItem(keys.token, token);
    },
    { keys: STORAGE_KEYS, state, token },
  );
}

export function updateDevice(page: Page, changes: Partial<DeviceState>): Promise<void> {
  return page.evaluate(
    ({ key, changes }) => {
      sessionStorage.setItem(key, JSON.stringify({ ...JSON.parse(sessionStorage.getItem(key) ?? '{}'), ...changes }));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    { key: STORAGE_KEYS.device, changes },
  );
}

function readDevice(page: Page): Promise<Partial<DeviceState>> {
  return page.evaluate((key) => JSON.parse(sessionStorage.getItem(key) ?? '{}'), STORAGE_KEYS.device);
}

export function setPosition(page: Page, { lat, lng }: DeviceState['position']): Promise<void> {
  return updateDevice(page, { position: { lat, lng } });
}

/** Unlike the browser's offline mode, this lets `restartApp` load the app, as a phone does. */
export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return updateDevice(page, { isOffline });
}

/** A cold start that keeps the device's storage. */
export async function restartApp(page: Page, deepLinkPath = '/'): Promise<void> {
  await page.goto(deepLinkPath);
}

export async function getDeviceLog(page: Page): Promise<DeviceState['log']> {
  return (await readDevice(page)).log ?? [];
}

export async function getReminders(page: Page): Promise<DeviceState['reminders']> {
  return (await readDevice(page)).reminders ?? [];
}

/** Presses `field` and picks `value` (`YYYY-MM-DD` or `HH:mm`) in the picker that opens. */
export async function pickDateTime(field: Locator, value: string): Promise<void> {
  await field.click();
  const input = field.page().getByLabel(/^Selected (date|time)$/);
  await input.fill(value);
  await input.locator('..').getByRole('button', { name: 'Done' }).click();
}

/** Presses `button` and picks `count` photos (at most 6) in the library that opens. */
export async function pickPhotos(button: Locator, count = 1): Promise<void> {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(
    Array.from({ length: count }, (_, index) => path.join(ROOT_DIRECTORY, `assets/portraits/portrait${index + 1}.png`)),
  );
}
