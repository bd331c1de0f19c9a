import { captureScreen } from '../support/capture';
import { getOfflineBanner, goOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { MODERATOR_EMAIL } from '../support/members';

test('food guide', async ({ page }) => {
  await page.goto('/food-guide');
  await captureScreen(page, 'food-guide');
  await page.getByRole('searchbox').fill('bread with garlic');
  await expect(page.getByText('Eaten together?')).toBeVisible();
  await captureScreen(page, 'food-guide-matches');
  await page.getByRole('searchbox').fill('oatmeal rasin');
  await goOffline(page);
  await expect(getOfflineBanner(page)).toBeVisible();
  await captureScreen(page, 'food-guide-no-match-offline');
  await page.getByRole('button', { name: 'Emergency' }).click();
  await expect(page.getByText('Animal PoisonLine')).toBeInViewport();
  await captureScreen(page, 'food-guide-emergency');
});

test('food guide entries', async ({ page }) => {
  for (const name of ['Grape', 'Banana']) {
    await page.goto(`/food-guide?query=${name}`);
    await page.getByText(name, { exact: true }).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await captureScreen(page, `food-guide-${name.toLowerCase()}`);
  }
});

test('food guide editor', async ({ page, signIn }) => {
  await signIn(MODERATOR_EMAIL);
  await page.goto('/moderator/food-guide');
  await expect(page.getByText('Alcohol', { exact: true })).toBeVisible();
  await captureScreen(page, 'moderator-food-guide');
  await page.getByText('Alcohol', { exact: true }).click();
  await expect(page.getByLabel('Other names')).toBeVisible();
  await captureScreen(page, 'moderator-food-form');
  await page.getByRole('radio', { name: 'Caution' }).first().click();
  await page.getByRole('button', { name: 'Picture' }).click();
  await expect(page.getByRole('radio', { name: 'avocado' })).toBeInViewport();
  await captureScreen(page, 'moderator-food-picture');
  await page.getByRole('radio', { name: 'beer' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Change verdict' })).toBeVisible();
  await captureScreen(page, 'moderator-food-confirmation');
});
