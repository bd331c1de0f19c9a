import {
  API_URL_PATTERN,
  getOfflineBanner,
  goOffline,
  goOnline,
  waitUntilCached,
} from './support/device';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { createPet } from './support/members';

test.beforeEach(async ({ signIn }) => {
  await createPet(await signIn(), { name: 'Zeppelin' });
});

test.describe('with the pets cached', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/me');
    await waitUntilCached(page, 'Zeppelin');
  });

  test('a cold start with no network shows them under the banner', async ({ page }) => {
    await goOffline(page);
    await page.reload();

    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Zeppelin' })).toBeVisible();
  });

  test('a 502 HTML reply shows the banner and keeps the member signed in', async ({ page }) => {
    await page.route(API_URL_PATTERN, (route) =>
      route.fulfill({ status: 502, contentType: 'text/html', body: '<h1>Bad Gateway</h1>' }),
    );
    await page.getByRole('button', { name: 'Saved products' }).click();
    await expect(getOfflineBanner(page)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  });

  test('a form can be submitted again when the connection returns', async ({ page }) => {
    await page.getByRole('button', { name: 'Zeppelin' }).click();
    const saveButton = page.getByRole('button', { name: 'Save', exact: true });
    await goOffline(page);
    await expect(saveButton).toBeDisabled();
    await goOnline(page);

    await expect(saveButton).toBeEnabled();
  });
});

test('a request times out and can be retried', async ({ page }) => {
  await page.route(`${API_URL}/pets`, () => undefined);
  await page.goto('/me');
  await expect(page.getByText('That took too long.')).toBeVisible({ timeout: 40_000 });
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: 'Zeppelin' })).toBeVisible();
});
