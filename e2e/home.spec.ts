import { expect, test } from './support/fixtures';
import { MEMBER_EMAIL } from './support/members';

test('a guest sees every section and one ad', async ({ page }) => {
  await page.goto('/');

  for (const name of ['This week’s free trials', 'Top rated for dogs', 'From the community']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await expect(page.getByText('Ad', { exact: true })).toHaveCount(1);
});

test('a member sees recommendations for the selected pet', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/');

  await page.getByRole('radio', { name: 'Nabi' }).click();

  await expect(page.getByRole('heading', { name: 'Picked for Nabi' })).toBeVisible();
});

test('search finds a food and a product', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Search products, brands or foods' }).click();
  await page.getByRole('searchbox').fill('banana');

  await expect(page.getByRole('button', { name: /^Banana/ }).first()).toBeVisible();
  await expect(page.getByTestId('product-card').first()).toContainText('Banana');
});

test('a product that is opened from search adds a recent search', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('northpaw');

  await page.getByTestId('product-card').first().click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('searchbox').clear();

  await expect(page.getByRole('button', { name: 'northpaw', exact: true })).toBeVisible();
});
