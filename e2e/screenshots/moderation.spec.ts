import { captureScreen } from '../support/capture';
import { confirmAction } from '../support/dialogs';
import { expect, test } from '../support/fixtures';
import { MEMBER_EMAIL, MODERATOR_EMAIL } from '../support/members';
import { getRequestCard, openQueuedRequest } from '../support/moderation';

test('product requests', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/products/1');
  await page.getByRole('button', { name: 'Add from the label' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'product-request-link');
  await page.goto('/product-requests');
  await expect(page.getByText('In review')).toBeVisible();
  await captureScreen(page, 'product-requests');
  await page.getByRole('button', { name: 'New request' }).click();
  await page.getByRole('button', { name: /^Request a product/ }).click();
  await page.getByLabel('Barcode (optional)').fill('2000000000015');
  await expect(page.getByText('We already have this one')).toBeVisible();
  await captureScreen(page, 'product-request-form');
  await page
    .getByLabel('Ingredient list')
    .fill('Salmon (26,5%), brown rice, peas, vitamins [A, D3, E], salmon oil 1,2%');
  await expect(page.getByText('We read 5 ingredients')).toBeVisible();
  await page.getByLabel('Protein').fill('24');
  await page.getByLabel('Energy').fill('3,650');
  await captureScreen(page, 'product-request-form-label');
});

test('moderator console', async ({ page, signIn }) => {
  await signIn(MODERATOR_EMAIL);
  await page.goto('/moderator');
  await expect(page.getByRole('tab', { name: /^Requests \d/ })).toBeVisible();
  await captureScreen(page, 'moderator-reports');
  await page.getByRole('button', { name: 'Remove' }).first().click();
  await captureScreen(page, 'moderator-removal');
  await confirmAction(page, 'Cancel');
  await page.getByRole('tab', { name: 'Manage' }).click();
  await captureScreen(page, 'moderator-manage');
  await page.getByRole('tab', { name: /^Requests/ }).click();
  await captureScreen(page, 'moderator-requests');
  await getRequestCard(page, 'Training Bites, Mini').click();
  await expect(page.getByTestId('change-brand')).toBeVisible();
  await captureScreen(page, 'moderator-request-new-product');
});

test('moderator console for a member', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/moderator');
  await captureScreen(page, 'moderator-forbidden');
});

test('request decision', async ({ page, signIn }) => {
  await signIn(MODERATOR_EMAIL);
  await openQueuedRequest(page, 'Lamb & Brown Rice');
  await captureScreen(page, 'moderator-request');
  await page
    .getByTestId('change-protein')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'moderator-request-changes');
  await page.getByRole('button', { name: 'Amend' }).click();
  await expect(page.getByLabel('Product name')).toBeInViewport();
  await captureScreen(page, 'moderator-request-amend');
});

test('product editor', async ({ page, signIn }) => {
  await signIn(MODERATOR_EMAIL);
  await page.goto('/moderator/products');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'moderator-products');
  await page.goto('/product-form?productId=1');
  await expect(page.getByLabel('Product name')).toBeVisible();
  await captureScreen(page, 'moderator-product-form');
});

test('members', async ({ page, signIn }) => {
  await signIn(MODERATOR_EMAIL);
  await page.goto('/moderator/members');
  await page.getByRole('searchbox').fill('co');
  await expect(page.getByTestId('member-row').first()).toContainText('couponking');
  await captureScreen(page, 'moderator-members');
  await page.getByRole('button', { name: 'Suspend' }).first().click();
  await expect(page.getByRole('button', { name: 'Suspend member' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'moderator-suspend');
  await signIn('couponking@example.com');
  await page.goto('/me');
  await expect(page.getByText(/^Reason:/)).toBeVisible();
  await captureScreen(page, 'my-page-suspended');
});

test('audit log', async ({ page, signIn }) => {
  await signIn(MODERATOR_EMAIL);
  await page.goto('/moderator/audit-log');
  const approvalRow = page.getByText('Approved a product request').first();
  await expect(approvalRow).toBeVisible();
  await captureScreen(page, 'audit-log');
  await approvalRow.click();
  await expect(page.getByText('After', { exact: true }).first()).toBeInViewport();
  await captureScreen(page, 'audit-log-entry');
});
