import { expect, type Page } from '@playwright/test';

import { setStorageOnNextLoad, waitUntilCached } from './device';

/** Opens Sign-in with a stored support address that React cannot render. */
export async function causeRenderError(page: Page): Promise<void> {
  await page.goto('/sign-in');
  await waitUntilCached(page, 'support@example.com');
  const cache = await page.evaluate(() => localStorage.getItem('query-cache') ?? '');
  await setStorageOnNextLoad(page, { 'query-cache': cache.replace('"support@example.com"', '{}') });
  await page.reload();
  await expect(page.getByText('We got a little tangled')).toBeVisible();
}
