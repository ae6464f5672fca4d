import type { Page } from '@playwright/test';
import { pickDateTime, pickPhotos } from '../harness/device.ts';
import type { TestFixtures } from '../harness/fixtures.ts';

const NEW_MEMBER_EMAIL = 'newcomer@example.com';

export async function requestCode(page: Page, email = NEW_MEMBER_EMAIL): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

export async function signIn(page: Page, readEmailedCode: TestFixtures['readEmailedCode'], email = NEW_MEMBER_EMAIL) {
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill(await readEmailedCode(email));
}

export function pressContinue(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Continue' }).click();
}

export async function fillBasics(page: Page, birthDate = '1998-05-20'): Promise<void> {
  await page.getByLabel('First name').fill('Maya');
  await pickDateTime(page.getByRole('button', { name: 'Birth date' }), birthDate);
  await page.getByRole('radio', { name: 'Woman' }).click();
}

export async function addPhoto(page: Page): Promise<void> {
  await pickPhotos(page.getByRole('button', { name: 'Add photo 1' }));
  await page.getByRole('button', { name: 'Edit photo 1' }).waitFor();
}

const STEP_ACTIONS = [
  fillBasics,
  addPhoto,
  (page: Page) => page.getByRole('checkbox', { name: 'Coffee' }).click(),
  (page: Page) => page.getByRole('radio', { name: 'Open to both' }).click(),
  (page: Page) => page.getByRole('button', { name: 'Use my location' }).click(),
];

/** Fills in the first `stepCount` steps, and stays on the last of them. */
export async function fillSteps(page: Page, stepCount = STEP_ACTIONS.length): Promise<void> {
  for (const [index, fillStep] of STEP_ACTIONS.slice(0, stepCount).entries()) {
    if (index > 0) await pressContinue(page);
    await fillStep(page);
  }
}

export function submitProfile(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Start exploring' }).click();
}

export async function finishOnboarding(page: Page): Promise<void> {
  await submitProfile(page);
  await page.getByRole('button', { name: 'Skip' }).click();
}
