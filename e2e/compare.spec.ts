import { expect, test } from './support/fixtures';
import { addComparedProduct, PRODUCT_IDS } from './support/products';

test.beforeEach(async ({ page }) => {
  await page.goto(`/products/${PRODUCT_IDS.salmonKibble}`);
  await page.getByRole('button', { name: 'Compare' }).click();
  await addComparedProduct(page, 'Tumble', 'Duck & Pumpkin Stew');
});

test('a dry and a wet food are compared as dry matter by default', async ({ page }) => {
  await expect(page.getByRole('group', { name: 'Protein' })).toHaveText('Protein26.7%45.5%');
});

test('the comparison persists across a restart', async ({ page }) => {
  await page.goto('/compare');

  await expect(page.getByRole('button', { name: /^Remove / })).toHaveCount(2);
});
