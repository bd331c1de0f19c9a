import { expect, test } from './support/fixtures';
import { MEMBER_EMAIL } from './support/members';
import { submitAdultBeagle } from './support/reviews';

test('acceptance check 1: a new member’s three-year-old dog gets the adult ranking', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/recommendations');
  await page.getByRole('button', { name: 'Get picks for your own pet' }).click();
  await submitAdultBeagle(page, 'Bori');

  await page.getByRole('tab', { name: 'Age group' }).click();

  await expect(page.getByRole('heading', { name: 'What adult dogs like' })).toBeVisible();
  await expect(page.getByRole('button', { name: /\d+ adult dogs gave it/ }).first()).toBeVisible();
});

test('choosing another pet shows the ranking of its breed', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/recommendations');

  await page.getByRole('radio', { name: 'Nabi' }).click();

  await expect(page.getByRole('heading', { name: 'What Domestic Shorthairs like' })).toBeVisible();
});
