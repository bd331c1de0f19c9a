import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { confirmAction } from '../support/dialogs';
import { expect, test } from '../support/fixtures';
import { MEMBER_EMAIL, MODERATOR_EMAIL } from '../support/members';

const BARRED_MEMBER_EMAIL = 'barred@example.com';
// Ids follow the order of dev/sample_data/trials.toml.
const EVENT_IDS = { announced: 4, drawing: 5, applied: 7, open: 8, openWithAllergen: 9, draft: 12 };

async function capturePaths(page: Page, pathsByName: Record<string, string>): Promise<void> {
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(path);
    await captureScreen(page, name);
  }
}

test('trial screens of a member', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await capturePaths(page, {
    trials: '/trials',
    trial: `/trials/${EVENT_IDS.open}`,
    'trial-applied': `/trials/${EVENT_IDS.applied}`,
    'trial-application-form': `/trials/${EVENT_IDS.openWithAllergen}/apply`,
  });
});

test('trial screens of a winner', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await capturePaths(page, {
    'my-trials': '/my-trials',
    'trial-won': `/trials/${EVENT_IDS.announced}`,
    'trial-delivery-address': `/trials/${EVENT_IDS.announced}/delivery-address`,
  });
});

test('trial screens of a barred member', async ({ page, signIn }) => {
  await signIn(BARRED_MEMBER_EMAIL);
  await capturePaths(page, { 'my-trials-barred': '/my-trials' });
  await page.goto(`/trials/${EVENT_IDS.open}`);
  await page.getByText('whatever rating you give').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trial-barred');
});

test('trial screens of a moderator', async ({ page, signIn }) => {
  await signIn(MODERATOR_EMAIL);
  await capturePaths(page, {
    'moderator-trials': '/moderator/trials',
    'trial-form': '/trial-form',
    'moderator-trial-draft': `/moderator/trials/${EVENT_IDS.draft}`,
    'moderator-trial-drawing': `/moderator/trials/${EVENT_IDS.drawing}`,
    'moderator-trial-winners': `/moderator/trials/${EVENT_IDS.announced}`,
  });
  await page.getByRole('button', { name: 'Extend' }).first().click();
  await expect(page.getByText('14 more days')).toBeInViewport();
  await captureScreen(page, 'moderator-trial-extension');
  await page.getByRole('button', { name: '3 more days' }).click();
  await confirmAction(page, 'Extend');
  await expect(page.getByText('Due date extended.')).toBeVisible();
  await page.goto('/moderator/audit-log');
  await page.getByText('Gave a trial winner more time').first().click();
  await expect(page.getByTestId('change-reviewDueAt')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'audit-log-extension');
});
