import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { goOffline, waitUntilCached } from '../support/device';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { MEMBER_EMAIL } from '../support/members';
import { addComparedProduct, PRODUCT_IDS, searchCatalogue } from '../support/products';

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function waitForSheet(page: Page): Promise<void> {
  await expect(page.getByRole('dialog').getByRole('heading')).toBeInViewport();
}

test('catalogue', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/products');
  await captureScreen(page, 'catalogue');

  await searchCatalogue(page, 'moon cheese');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen(page, 'catalogue-empty');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByTestId('product-card').first()).toBeVisible();
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Hide what Mochi avoids' }).click();
  await captureScreen(page, 'catalogue-filter-sheet');

  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'catalogue-filtered');
});

test('product', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto(`/products/${PRODUCT_IDS.salmonKibble}`);
  await captureScreen(page, 'product');

  await scrollToText(page, 'AAFCO minimum 0.5%');
  await captureScreen(page, 'product-nutrition');

  await scrollToText(page, 'Ingredients in label order');
  await captureScreen(page, 'product-ingredients');

  await page.getByRole('button', { name: 'Animal digest' }).click();
  await waitForSheet(page);
  await captureScreen(page, 'product-glossary');
});

test('product verdicts', async ({ page }) => {
  const productIdsByName = {
    'product-no-moisture': PRODUCT_IDS.withoutMoisture,
    'product-below-minimum': PRODUCT_IDS.belowMinimum,
    'product-above-maximum': PRODUCT_IDS.aboveMaximum,
  };
  for (const [name, productId] of Object.entries(productIdsByName)) {
    await page.goto(`/products/${productId}`);
    await scrollToText(page, 'Calcium');
    await captureScreen(page, name);
  }
});

test('products that are not food', async ({ page }) => {
  await page.goto(`/products/${PRODUCT_IDS.snack}`);
  await captureScreen(page, 'product-snack');

  await page.goto(`/products/${PRODUCT_IDS.toy}`);
  await captureScreen(page, 'product-toy');

  await page.getByRole('button', { name: 'View photo 1' }).first().click();
  await captureScreen(page, 'photo-viewer');
});

test('offline catalogue', async ({ page }) => {
  await page.goto(`/products/${PRODUCT_IDS.duckStew}`);
  await waitUntilCached(page, 'Duck & Pumpkin Stew');
  await goOffline(page);
  await page.goto('/products');
  await expect(page.getByText('Products you viewed')).toBeVisible();
  await captureScreen(page, 'catalogue-offline');
});

test('products whose photos are unavailable', async ({ page, signIn }) => {
  const member = await signIn();
  const { snack, withoutMoisture, duckStew, salmonKibble } = PRODUCT_IDS;
  for (const productId of [snack, withoutMoisture, duckStew, salmonKibble]) {
    await member.put(`/saved-products/${productId}`);
  }
  await page.route(`${API_URL}/media/**`, (route) => route.fulfill({ status: 404 }));
  await page.goto('/saved-products');
  await expect(page.getByTestId('food-pack-wet')).toBeVisible();
  await captureScreen(page, 'saved-products-no-photos');
});

test('failed catalogue request', async ({ page }) => {
  await page.route(`${API_URL}/products?*`, (route) => route.fulfill({ status: 500 }));
  await page.goto('/products');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'catalogue-error');
});

test('compare', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/compare');
  await captureScreen(page, 'compare-empty');

  await addComparedProduct(page, 'Northpaw', 'Salmon & Sweet Potato Adult');
  await captureScreen(page, 'compare-one');

  await page.getByRole('button', { name: 'Add one to compare' }).click();
  await waitForSheet(page);
  await captureScreen(page, 'product-picker');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await addComparedProduct(page, 'Tumble', 'Duck & Pumpkin Stew');
  await captureScreen(page, 'compare');

  await addComparedProduct(page, 'Emberfen', 'Trail Blend Bison & Lentil');
  await captureScreen(page, 'compare-three');

  await scrollToText(page, 'For Mochi');
  await captureScreen(page, 'compare-for-pet');
});

test('saved products', async ({ page, signIn }) => {
  const member = await signIn();
  await page.goto('/saved-products');
  await captureScreen(page, 'saved-products-empty');

  for (const productId of [PRODUCT_IDS.toy, PRODUCT_IDS.snack, PRODUCT_IDS.duckStew]) {
    await member.put(`/saved-products/${productId}`);
  }
  await page.reload();
  await expect(page.getByText('Duck & Pumpkin Stew')).toBeVisible();
  await captureScreen(page, 'saved-products');
});
