import { addPhoto, waitUntilCached } from './support/device';
import { confirmAction } from './support/dialogs';
import { expect, test } from './support/fixtures';
import { createPet, generateEmail } from './support/members';
import { signInWithCode, skipWelcomeSteps } from './support/sign-in';

test('a guest’s write action continues after sign-up', async ({ page }) => {
  await page.goto('/products/1');
  await page.getByRole('button', { name: 'Save product' }).click();
  await signInWithCode(page, generateEmail());
  await skipWelcomeSteps(page);

  await expect(page.getByRole('button', { name: 'Remove from saved products' })).toBeVisible();
});

test('a test login signs in with one tap', async ({ page }) => {
  await page.goto('/me');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Established member' }).click();

  await expect(page.getByRole('button', { name: 'Mochi & me' })).toBeVisible();
});

test('a revoked token opens Sign-in, which returns to the form with its input', async ({
  page,
  signIn,
}) => {
  const member = await signIn();
  await page.goto('/profile-form');
  await page.getByLabel('Nickname').fill('Returned');
  await member.post('/auth/sign-out');
  // A background request can meet the 401 first, so Sign-in may already cover the button.
  await page.getByText('Save', { exact: true }).dispatchEvent('click');
  await signInWithCode(page, member.account.email);

  await expect(page.getByRole('textbox', { name: 'Nickname' })).toHaveValue('Returned');
});

test('a token that is refused at start-up opens Sign-in', async ({ page, signIn }) => {
  const member = await signIn();
  await member.post('/auth/sign-out');
  await page.goto('/me');

  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
});

test('a member changes the nickname and photo', async ({ page, signIn }) => {
  const member = await signIn();
  const nickname = `Sam ${member.account.id}`;
  await page.goto('/me');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await addPhoto(page);
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByLabel('Nickname').fill(nickname);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: nickname }).locator('img')).toBeVisible();
});

test('a second member on the same phone sees nothing of the first', async ({
  page,
  signIn,
  createMember,
}) => {
  await createPet(await signIn(), { name: 'Zeppelin' });
  const secondMember = await createMember();
  await page.goto('/me');
  await waitUntilCached(page, 'Zeppelin');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await confirmAction(page, 'Sign out');

  await page.getByRole('tab', { name: 'My page' }).click();
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await signInWithCode(page, secondMember.account.email);

  await expect(page.getByRole('button', { name: 'Add your first pet' })).toBeVisible();
  await expect(page.getByText('Zeppelin')).toHaveCount(0);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Zeppelin');
});

test('the address of a deleted account cannot sign up again', async ({ page, signIn }) => {
  const member = await signIn();
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Your account was deleted.')).toBeVisible();

  await page.goto('/sign-in');
  await signInWithCode(page, member.account.email);

  await expect(page.getByText('This address belonged to a deleted account.')).toBeVisible();
});
