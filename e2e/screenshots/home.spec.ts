import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { MEMBER_EMAIL } from '../support/members';

test('home and notifications', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/');
  await captureScreen(page, 'home');
  await page.getByRole('heading', { name: 'From the community' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-posts');
  await page.getByRole('button', { name: 'Notifications' }).click();
  await captureScreen(page, 'notifications');
});

test('home for a guest, and search', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'home-guest');
  await page.getByText('Ad', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-guest-ad');
  await page.getByRole('button', { name: 'Search products, brands or foods' }).click();
  await captureScreen(page, 'search');
  await page.getByRole('button', { name: 'Banana', exact: true }).click();
  await expect(page.getByTestId('product-card').first()).toBeVisible();
  await captureScreen(page, 'search-results');
});
