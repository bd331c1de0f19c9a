import { goOffline, waitUntilCached } from './support/device';
import { expect, test } from './support/fixtures';
import { createPet, generateEmail } from './support/members';
import { getProductCards, PRODUCT_IDS, searchCatalogue } from './support/products';
import { submitAdultBeagle } from './support/reviews';
import { signInWithCode } from './support/sign-in';

test('search ignores word order, accents and apostrophes', async ({ page }) => {
  await page.goto('/products');

  await searchCatalogue(page, 'kitten pate salmon egg millers');

  await expect(getProductCards(page)).toHaveText([/Miller’s Paddock.*Salmon & Egg Kitten Pâté/]);
});

test('species, category and life stage filters combine', async ({ page }) => {
  await page.goto('/products');

  await page.getByRole('tab', { name: 'Cats' }).click();
  await page.getByRole('checkbox', { name: 'Food' }).click();
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Kitten' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(getProductCards(page).filter({ hasText: 'Kitten' }).first()).toBeVisible();
  await expect(
    getProductCards(page).filter({ hasText: /Adult (cat|dog)|Puppy|Snack/ }),
  ).toHaveCount(0);
});

test('scrolling loads further pages while the mounted row count stays bounded', async ({
  page,
}) => {
  const requestedPages = new Set<string | null>();
  page.on('request', (request) =>
    requestedPages.add(new URL(request.url()).searchParams.get('page')),
  );
  await page.goto('/products');
  await getProductCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(requestedPages).toContain('5');
  }).toPass({ intervals: [200] });

  expect(await getProductCards(page).count()).toBeLessThan(30);
});

test('a search that opened a product is listed as recent after a restart', async ({ page }) => {
  await page.goto('/products?query=northpaw');
  await getProductCards(page).first().click();

  await page.goto('/products');

  await expect(page.getByRole('group', { name: 'Recent searches' })).toContainText('northpaw');
});

test('the allergen filter leaves out a product that the pet avoids', async ({ page, signIn }) => {
  await createPet(await signIn(), { avoidedAllergens: ['chicken'] });
  await page.goto('/products?query=oakbarn chicken oat everyday');
  await expect(getProductCards(page).first().getByLabel('Contains chicken')).toBeVisible();

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Hide what Mochi avoids' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByText('0 products', { exact: true })).toBeVisible();
});

test('a guest who adds a pet from the filters returns to them after sign-up', async ({ page }) => {
  await page.goto('/products');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('button', { name: 'Add your pet' }).click();

  await signInWithCode(page, generateEmail());
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await submitAdultBeagle(page, 'Rex');

  await expect(page.getByRole('button', { name: 'Add what Rex avoids' })).toBeVisible();
});

test('a viewed product opens from the catalogue after an offline restart', async ({ page }) => {
  await page.goto(`/products/${PRODUCT_IDS.salmonKibble}`);
  await waitUntilCached(page, 'Animal digest');
  await goOffline(page);

  await page.goto('/products');
  await getProductCards(page).click();

  await expect(page.getByText('26.7% DM')).toBeVisible();
});
