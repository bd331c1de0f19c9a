import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { enterEmailedCode, requestCode } from './support/sign-in';

test('a member deletes their account on the public page', async ({ page, createMember }) => {
  const member = await createMember();
  await page.goto(`${API_URL}/privacy`);
  await page.getByRole('link', { name: 'Delete account' }).click();

  await requestCode(page, member.account.email);
  await enterEmailedCode(page, member.account.email);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Your account was deleted' })).toBeVisible();
  await expect(member.get('/me')).rejects.toThrow('401');
});
