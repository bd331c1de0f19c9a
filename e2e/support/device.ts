import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { STORAGE_KEYS } from '../../dev/app/browser/storage-keys';
import { API_URL, ROOT_DIRECTORY } from './environment';

export const API_URL_PATTERN = `${API_URL}/**`;

const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'mobile/assets/icon.png');

/** Writes localStorage entries once, so that a reload keeps what the app has stored since. */
export async function setStorageOnNextLoad(
  page: Page,
  entries: Record<string, string>,
): Promise<void> {
  await page.addInitScript(
    (script) => {
      if (location.protocol !== 'http:' || localStorage.getItem(script.id)) return;
      Object.assign(localStorage, script.entries, { [script.id]: 'applied' });
    },
    { id: randomUUID(), entries },
  );
}

export function getOfflineBanner(page: Page): Locator {
  return page.getByRole('alert').filter({ hasText: 'You’re offline. Showing what’s saved.' });
}

// NetInfo listens for this event in Chromium, and then probes the API.
async function notifyConnectionChange(page: Page): Promise<void> {
  await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
}

/** Fails every API request. The bundle stays available, as it is on a phone. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(API_URL_PATTERN, (route) => route.abort('internetdisconnected'));
  await notifyConnectionChange(page);
}

export async function goOnline(page: Page): Promise<void> {
  await page.unroute(API_URL_PATTERN);
  await notifyConnectionChange(page);
}

/** Waits until the offline cache, which is written at most once a second, contains `text`. */
export async function waitUntilCached(page: Page, text: string): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('query-cache') ?? ''))
    .toContain(text);
}

export async function denyPhotoAccess(page: Page): Promise<void> {
  await setStorageOnNextLoad(page, { [STORAGE_KEYS.isPhotoAccessDenied]: 'true' });
}

export async function addPhoto(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
}

/** `value` is "2020-01-06", or "2020-01-06T18:00" for a field with a time. */
export async function pickDate(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: `${label},` }).click();
  await page.getByTestId('date-input').fill(value);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByTestId('date-input')).toBeHidden();
}
