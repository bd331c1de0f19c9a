import type { InquiryDetail } from '@/lib/api/generated/types.gen';

import { captureLoadedPage, captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { MEMBER_EMAIL, MODERATOR_EMAIL } from '../support/members';
import { causeRenderError } from '../support/render-error';
import { enterEmailedCode, requestCode } from '../support/sign-in';

test('inquiries', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/inquiries');
  await captureScreen(page, 'inquiries');
  await page.getByRole('button', { name: 'New message' }).click();
  await captureScreen(page, 'inquiry-form');
});

test('inquiry queue and error reports', async ({ page, signIn }) => {
  await signIn(MODERATOR_EMAIL);
  await page.goto('/moderator');
  await page.getByRole('tab', { name: 'Inquiries' }).click();
  await captureScreen(page, 'inquiry-queue');
  await page.getByRole('button', { name: 'We’re moving next week' }).click();
  await captureScreen(page, 'inquiry-reply');
  await page.goto('/moderator/error-reports');
  await page.getByRole('button', { name: 'Show stack trace' }).nth(1).click();
  await captureScreen(page, 'error-reports');
});

test('inquiry that is answered during typing', async ({ page, signIn, createMember }) => {
  const member = await createMember();
  const { id } = await member.post<InquiryDetail>('/inquiries', {
    category: 'question',
    body: 'Do points expire?',
    deviceInfo: { model: 'Pixel 9', os: 'Android 16', appVersion: '1.0.0' },
  });
  const moderator = await signIn(MODERATOR_EMAIL);
  await page.goto(`/moderator/inquiries/${id}`);
  await page.getByLabel('Your reply').fill('No, they stay until you donate them.');
  await moderator.post(`/moderator/inquiries/${id}/reply`, { reply: 'They never do.' });
  await expect(page.getByText('This inquiry just got a reply')).toBeVisible();
  await captureScreen(page, 'inquiry-reply-conflict');
});

test('support address and privacy policy for a guest', async ({ page }) => {
  await page.goto('/inquiries');
  await expect(page.getByText('support@example.com')).toBeVisible();
  await captureScreen(page, 'inquiries-guest');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Privacy policy' }).click();
  await captureScreen(page, 'privacy-policy');
});

test('recovery screen', async ({ page }) => {
  await causeRenderError(page);
  await captureScreen(page, 'recovery');
});

test('public pages', async ({ page, createMember }) => {
  const { email } = (await createMember()).account;
  await page.goto(`${API_URL}/terms`);
  await captureLoadedPage(page, 'public-terms');
  await page.goto(`${API_URL}/account-deletion`);
  await captureLoadedPage(page, 'public-deletion');
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill('12345');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureLoadedPage(page, 'public-deletion-code');
  await enterEmailedCode(page, email);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('heading', { name: 'Your account was deleted' })).toBeVisible();
  await captureLoadedPage(page, 'public-deletion-done');
});
