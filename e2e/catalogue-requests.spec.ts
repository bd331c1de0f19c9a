import type { Page } from '@playwright/test';

import { addPhoto } from './support/device';
import { confirmAction } from './support/dialogs';
import { expect, test } from './support/fixtures';
import { MODERATOR_EMAIL } from './support/members';
import {
  createProduct,
  generateProductName,
  getRequestCard,
  openQueuedRequest,
} from './support/moderation';

async function sendRequest(page: Page, productName: string): Promise<void> {
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(getRequestCard(page, productName)).toContainText('In review');
}

async function approveRequest(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Approve' }).click();
  await confirmAction(page, 'Approve');
  await expect(page.getByText('Approved. The product is up to date.')).toBeVisible();
}

test('a product requested from an empty search appears after approval', async ({
  page,
  signIn,
}) => {
  const name = generateProductName();
  const member = await signIn();
  await page.goto(`/products?query=${name}`);
  await page.getByRole('button', { name: 'Request a product' }).click();
  await addPhoto(page);
  await page.getByLabel('Brand', { exact: true }).fill('Quillby');
  for (const option of ['Food', 'Dogs', 'Adult']) {
    await page.getByRole('radio', { name: option, exact: true }).click();
  }
  await page.getByLabel('Ingredient list').fill('Herring (26,5%), millet, herring oil 1,2%');
  await expect(page.getByText('We read 3 ingredients')).toBeVisible();
  await page.getByLabel('Protein').fill('24');
  await page.getByLabel('Moisture').fill('10');
  await sendRequest(page, name);

  await signIn(MODERATOR_EMAIL);
  await openQueuedRequest(page, name);
  await page.getByRole('checkbox', { name: 'Use photo 1' }).click();
  await approveRequest(page);

  await signIn(member.account.email);
  await page.goto('/notifications');
  await page.getByText('Your product request was approved').click();
  await getRequestCard(page, name).click();
  await expect(page.getByTestId('nutrient-protein')).toContainText('26.7% DM');
  await expect(page.getByText('Herring (26,5%)')).toBeVisible();
  await expect(page.getByRole('button', { name: /photo 1 of 1/i })).toBeVisible();
});

test('a value added from a "no data" row gets a verdict after approval', async ({
  page,
  signIn,
}) => {
  const product = await createProduct();
  const calciumRow = page.getByTestId('nutrient-calcium');
  await signIn();
  await page.goto(`/products/${product.id}`);
  await calciumRow.getByRole('button', { name: 'Add from the label' }).click();
  await page.getByRole('textbox', { name: 'Calcium' }).fill('0,9');
  await sendRequest(page, product.name);

  await signIn(MODERATOR_EMAIL);
  await openQueuedRequest(page, product.name);
  await expect(page.getByTestId('change-calcium')).toHaveText(/Before\s*None\s*After\s*0.9%/);
  await approveRequest(page);

  await page.goto(`/products/${product.id}`);
  await expect(calciumRow).toContainText('Meets');
  await expect(calciumRow).toContainText('1.00% DM');
});

test('an amended correction changes the product', async ({ page, signIn }) => {
  const product = await createProduct();
  const proteinField = page.getByRole('textbox', { name: 'Protein' });
  await signIn();
  await page.goto(`/products/${product.id}`);
  await page.getByRole('button', { name: 'Request correction' }).click();
  await expect(proteinField).toHaveValue('24');
  await proteinField.fill('72');
  await sendRequest(page, product.name);

  await signIn(MODERATOR_EMAIL);
  await openQueuedRequest(page, product.name);
  await page.getByRole('button', { name: 'Amend' }).click();
  await proteinField.fill('27');
  await approveRequest(page);

  await page.goto(`/products/${product.id}`);
  await expect(page.getByTestId('nutrient-protein')).toContainText('30.0% DM');
});

test('a request arrives in the open queue, and its rejection note reaches the member', async ({
  page,
  signIn,
  createMember,
}) => {
  const name = generateProductName();
  const member = await createMember();
  await signIn(MODERATOR_EMAIL);
  await page.goto('/moderator');
  await page.getByRole('tab', { name: /^Requests \d/ }).click();
  await expect(page.getByTestId('request-card').first()).toBeVisible();

  await member.post('/catalogue-requests', {
    type: 'newProduct',
    brand: 'Quillby',
    name,
    category: 'toy',
    species: 'cat',
  });
  await getRequestCard(page, name).click();
  await page.getByLabel('Note to the member').fill('We couldn’t find this on sale.');
  await page.getByRole('button', { name: 'Decline' }).click();
  await confirmAction(page, 'Decline');
  await expect(page.getByText('Declined. We sent your note.')).toBeVisible();

  await signIn(member.account.email);
  await page.goto('/me');
  await page.getByRole('button', { name: 'Product requests' }).click();
  await expect(getRequestCard(page, name)).toHaveText(/Declined.*We couldn’t find this on sale\./);
});

test('a known barcode offers the existing product', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/request-form/newProduct');

  await page.getByLabel('Barcode (optional)').fill('2000000000015');
  await page.getByRole('button', { name: /We already have this one/ }).click();

  await expect(page).toHaveURL('/products/1');
});
