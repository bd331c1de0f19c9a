import { expect, test } from './support/fixtures';
import { createPet } from './support/members';
import { getProductCards, PRODUCT_IDS, searchCatalogue } from './support/products';

test('acceptance check 2: 24% protein at 10% moisture shows 26.7% DM and meets', async ({
  page,
}) => {
  await page.goto('/products');
  await searchCatalogue(page, 'northpaw salmon sweet potato adult');

  await getProductCards(page).filter({ hasText: 'NorthpawSalmon & Sweet Potato Adult' }).click();

  const proteinRow = page.getByTestId('nutrient-protein');
  await expect(page.getByText('AAFCO adult dog profile')).toBeVisible();
  await expect(proteinRow).toContainText('24% on the label');
  await expect(proteinRow).toContainText('26.7% DM');
  await expect(proteinRow).toContainText('Meets');
});

test('acceptance check 3: without moisture every AAFCO row shows no data', async ({ page }) => {
  await page.goto(`/products/${PRODUCT_IDS.withoutMoisture}`);

  await expect(page.getByTestId(/^nutrient-/)).toHaveText([
    /^ProteinNo data/,
    /^FatNo data/,
    /^CalciumNo data/,
    /^PhosphorusNo data/,
  ]);
});

test('a section tab scrolls to its section and stays on screen', async ({ page }) => {
  await page.goto(`/products/${PRODUCT_IDS.salmonKibble}`);

  await page.getByRole('tab', { name: 'Ingredients' }).click();

  await expect(page.getByRole('heading', { name: 'Ingredients in label order' })).toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Ingredients', selected: true })).toBeInViewport();
});

test('a photo opens in the full-screen viewer', async ({ page }) => {
  await page.goto(`/products/${PRODUCT_IDS.salmonKibble}`);

  await page.getByRole('button', { name: 'View photo 1 of 2' }).first().click();

  await expect(page.getByRole('dialog', { name: 'Photos' })).toContainText('1 of 2');
});

test('an allergen warning names the pet and the matching ingredient', async ({ page, signIn }) => {
  await createPet(await signIn(), { avoidedAllergens: ['chicken'] });

  await page.goto(`/products/${PRODUCT_IDS.salmonKibble}`);

  await expect(page.getByText('May contain chicken, which Mochi avoids')).toBeVisible();
  await expect(page.getByText('Ingredient 6 is “Animal digest”')).toBeVisible();
});

test('the daily portion of a neutered 10 kg dog supplies 630 kcal', async ({ page, signIn }) => {
  await createPet(await signIn(), { weightKg: 10, neutered: true });

  await page.goto(`/products/${PRODUCT_IDS.salmonKibble}`);

  await expect(page.getByText('About 182 g a day for Mochi')).toBeVisible();
  await expect(page.getByText('630 kcal')).toBeVisible();
});

test('a saved product is listed from My page', async ({ page, signIn }) => {
  await signIn();
  await page.goto(`/products/${PRODUCT_IDS.duckStew}`);

  await page.getByRole('button', { name: 'Save product' }).click();
  await expect(page.getByText('Saved. Find it on My page.')).toBeVisible();
  await page.goto('/me');
  await page.getByRole('button', { name: 'Saved products' }).click();

  await expect(getProductCards(page)).toHaveText([/Duck & Pumpkin Stew/]);
});

test('an unsaved product is removed from the saved list', async ({ page, signIn }) => {
  const member = await signIn();
  await member.put(`/saved-products/${PRODUCT_IDS.duckStew}`);
  await page.goto('/saved-products');
  await getProductCards(page).click();

  await page.getByRole('button', { name: 'Remove from saved products' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});
