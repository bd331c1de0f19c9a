import { confirmAction } from './support/dialogs';
import { expect, test } from './support/fixtures';
import { MODERATOR_EMAIL } from './support/members';

test('a member sends an inquiry and reads the moderator’s reply', async ({ page, signIn }) => {
  const member = await signIn();
  await page.goto('/me');
  await page.getByRole('button', { name: 'Contact us' }).click();
  await page.getByRole('button', { name: 'New message' }).click();
  await page.getByLabel('Topic').selectOption({ label: 'Question' });
  await page.getByRole('textbox', { name: 'Message' }).fill('Do my points expire?');
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();

  await signIn(MODERATOR_EMAIL);
  await page.goto('/moderator');
  await page.getByRole('tab', { name: /^Inquiries \d+$/ }).click();
  const queueCard = page.getByRole('button', { name: member.account.nickname });
  await queueCard.click();
  await page.getByRole('textbox', { name: 'Your reply' }).fill('They never do.');
  await page.getByRole('button', { name: 'Send reply' }).click();
  await confirmAction(page, 'Send');
  await expect(page.getByText('Reply sent.')).toBeVisible();
  await expect(queueCard).toBeHidden();

  await signIn(member.account.email);
  await page.goto('/notifications');
  await page.getByRole('button', { name: 'We replied to your message' }).click();
  await expect(page.getByText('Answered', { exact: true })).toBeVisible();
  await expect(page.getByText('They never do.')).toBeVisible();
});
