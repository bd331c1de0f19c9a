import type { Page } from '@playwright/test';

import { getOfflineBanner, goOffline, waitUntilCached } from './support/device';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { MODERATOR_EMAIL } from './support/members';

async function expectGrapeToBeDangerous(page: Page): Promise<void> {
  await page.getByRole('searchbox').fill('grape');

  const row = page.getByRole('button', { name: 'Grape Kidney injury' });
  await expect(row.getByText('Dogs · Dangerous')).toBeVisible();
  await expect(row.getByText('Cats · Dangerous')).toBeVisible();

  await row.click();
  await expect(page.getByRole('group', { name: 'Dogs · Dangerous' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Cats · Dangerous' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call a poison helpline' })).toBeVisible();
}

test('acceptance check 12: grape is dangerous for dogs and cats', async ({ page }) => {
  await page.goto('/food-guide');

  await expectGrapeToBeDangerous(page);
});

test('acceptance check 12: grape is dangerous offline, on the first visit to the guide', async ({
  page,
}) => {
  await page.goto('/me');
  await waitUntilCached(page, 'Kidney injury');
  await goOffline(page);

  await page.goto('/food-guide');

  await expect(getOfflineBanner(page)).toBeVisible();
  await expectGrapeToBeDangerous(page);
});

test('a restart revalidates the dictionary with its ETag', async ({ page }) => {
  await page.goto('/food-guide');
  await waitUntilCached(page, 'Kidney injury');

  const responsePromise = page.waitForResponse(`${API_URL}/dictionary`);
  await page.reload();
  const response = await responsePromise;

  expect(await response.request().headerValue('If-None-Match')).toMatch(/^"[0-9a-f]{64}"$/);
});

test('a moderator’s confirmed change of verdict reaches the guide', async ({ page, signIn }) => {
  const moderator = await signIn(MODERATOR_EMAIL);
  const name = `Turnip ${Date.now()}`;
  await moderator.post('/moderator/dictionary', {
    name,
    aliases: [],
    verdictDog: 'caution',
    verdictCat: 'caution',
    summary: 'Cooked and plain',
    reason: 'Turnip root is not toxic.',
    amountNote: 'A few small pieces.',
    symptoms: 'Gas',
  });
  await page.goto('/moderator/food-guide');
  await page.getByRole('searchbox').fill(name);
  const row = page.getByRole('button', { name: `${name} Cooked and plain` });
  await row.click();

  await page
    .getByRole('radiogroup', { name: 'For dogs' })
    .getByRole('radio', { name: 'Safe' })
    .click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Change verdict' }).click();
  await expect(row).toContainText('Dogs · Safe');

  await page.goto(`/food-guide?query=${name}`);
  await expect(row).toContainText('Dogs · Safe');
});
