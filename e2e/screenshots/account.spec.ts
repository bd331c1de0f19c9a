import { captureScreen } from '../support/capture';
import { denyPhotoAccess, getOfflineBanner, goOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { generateEmail, MEMBER_EMAIL } from '../support/members';
import { enterEmailedCode, requestCode } from '../support/sign-in';

test('sign-in', async ({ page }) => {
  const email = generateEmail();
  await page.goto('/me');
  await captureScreen(page, 'my-page-guest');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Test logins')).toBeVisible();
  await captureScreen(page, 'sign-in-email');
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill('004');
  await captureScreen(page, 'sign-in-code');
  await enterEmailedCode(page, email);
  await expect(page.getByLabel('Nickname')).toBeVisible();
  await captureScreen(page, 'welcome-profile');
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await captureScreen(page, 'welcome-pet');
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await captureScreen(page, 'my-page-new-member');
});

test('my page and pet form', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/me');
  await captureScreen(page, 'my-page');
  await page.getByRole('button', { name: 'Shiba Inu' }).click();
  await captureScreen(page, 'pet-form');
  await page.getByRole('button', { name: 'Breed,' }).click();
  await expect(page.getByRole('radio', { name: 'Akita' }).first()).toBeInViewport();
  await captureScreen(page, 'pet-form-breeds');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await goOffline(page);
  await expect(getOfflineBanner(page)).toBeVisible();
  await page.getByRole('button', { name: 'Remove Mochi' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'pet-form-offline');
});

test('profile and settings', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await denyPhotoAccess(page);
  for (const path of ['settings', 'delete-account', 'profile-form']) {
    await page.goto(`/${path}`);
    await captureScreen(page, path);
  }
  await page.getByRole('button', { name: /^(Add|Change) photo/ }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'profile-form-camera-denied');
});

test('empty lists of a new member', async ({ page, signIn }) => {
  await signIn();
  for (const path of [
    'my-trials',
    'my-posts',
    'product-requests',
    'inquiries',
    'blocked-members',
  ]) {
    await page.goto(`/${path}`);
    await captureScreen(page, `${path}-empty`);
  }
});

test('licenses', async ({ page }) => {
  await page.goto('/licenses');
  await captureScreen(page, 'licenses');
  await page.getByRole('button', { name: 'fluent-emoji-3d' }).click();
  await expect(page.getByText('Microsoft Corporation')).toBeInViewport();
  await captureScreen(page, 'license-text');
});
