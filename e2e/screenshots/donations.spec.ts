import { captureScreen } from '../support/capture';
import { earn150Points } from '../support/donations';
import { expect, test } from '../support/fixtures';
import { MEMBER_EMAIL, MODERATOR_EMAIL } from '../support/members';

test('points', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/points');
  await captureScreen(page, 'points');
  await page
    .getByRole('heading', { name: 'History' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'points-history');
  await page.getByRole('button', { name: 'Donate points' }).click();
  await page.getByRole('radio', { name: '500' }).click();
  await captureScreen(page, 'donation-amount');
});

test('campaigns and donation', async ({ page, signIn }) => {
  await earn150Points(await signIn());
  await page.goto('/campaigns');
  await captureScreen(page, 'campaigns');
  await page.getByRole('button', { name: 'Winter meals' }).click();
  await captureScreen(page, 'campaign');
  await page.getByRole('button', { name: 'Donate points' }).click();
  await page.getByRole('button', { name: 'Give 100 more' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'donation-refused');
  await page.getByRole('button', { name: 'Give 100 fewer' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'donation-confirmation');
  await page.getByRole('button', { name: 'Donate 100 points' }).click();
  await expect(page.getByText('Thank you!')).toBeVisible();
  await captureScreen(page, 'donation-thanks');
});

test('campaign editor', async ({ page, signIn }) => {
  await signIn(MODERATOR_EMAIL);
  await page.goto('/moderator/campaigns');
  await captureScreen(page, 'moderator-campaigns');
  await page.getByRole('button', { name: 'Winter meals' }).click();
  await captureScreen(page, 'campaign-form');
});
