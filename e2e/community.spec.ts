import { secondsInDay } from 'date-fns/constants';

import type { PointSummary } from '@/lib/api/generated/types.gen';

import { createPost, sendComment } from './support/community';
import { addPhoto, denyPhotoAccess } from './support/device';
import { chooseMenuAction, confirmAction } from './support/dialogs';
import { expect, test } from './support/fixtures';
import { createPet, type Member } from './support/members';

async function getBalance(member: Member): Promise<number> {
  return (await member.get<PointSummary>('/points')).balance;
}

test('acceptance check 6: the ledger stops at 200 points a day', async ({
  page,
  signIn,
  createMember,
  setClockOffset,
}) => {
  test.slow();
  // Starts at 00:00 UTC, so that the daily limit cannot reset during the test.
  await setClockOffset(-Math.floor(Date.now() / 1000) % secondsInDay);
  const member = await signIn();
  const post = await createPost(await createMember());
  await page.goto(`/posts/${post.id}`);

  for (let number = 1; number <= 25; number += 1) await sendComment(page, `Note ${number}`);
  expect(await getBalance(member)).toBe(50);

  const pet = await createPet(member);
  for (const productId of ['24', '26', '30']) {
    await member.post('/reviews', {
      productId,
      petId: pet.id,
      rating: 4,
      usagePeriod: 'oneToFourWeeks',
      body: 'Still a favorite after three weeks.',
    });
  }
  expect(await getBalance(member)).toBe(200);

  await sendComment(page, 'One more');
  await expect(page.getByText('You’ve reached today’s points limit.')).toBeVisible();
  await expect(page.getByText('One more')).toBeInViewport();
  expect(await getBalance(member)).toBe(200);
});

test('acceptance check 8: a post publishes without camera access', async ({ page, signIn }) => {
  await signIn();
  await denyPhotoAccess(page);
  await page.goto('/community');
  await page.getByRole('button', { name: 'Write', exact: true }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('No camera today');
  await page.getByRole('textbox', { name: 'Your post' }).fill('Words will have to do.');

  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByText('Camera access is off. Turn it on in Settings')).toBeVisible();
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('heading', { name: 'No camera today' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'View photo' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: 'No camera today' }).first()).toBeInViewport();
});

test('a draft with a photo is published after a restart', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/post-form');
  await page.getByRole('textbox', { name: 'Title' }).fill('New bandana');
  await addPhoto(page);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Your post' }).fill('Very dashing.');

  await page.reload();
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('heading', { name: 'New bandana' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'View photo 1 of 1' })).toBeVisible();
});

test('a like persists and can be removed', async ({ page, signIn }) => {
  const post = await createPost(await signIn());
  await page.goto(`/posts/${post.id}`);

  const likeResponse = page.waitForResponse(`**/posts/${post.id}/like`);
  await page.getByRole('checkbox', { name: 'Like 0' }).click();
  await likeResponse;
  await page.reload();
  await page.getByRole('checkbox', { name: 'Like 1', checked: true }).click();

  await expect(page.getByRole('checkbox', { name: 'Like 0' })).not.toBeChecked();
});

test('an author edits and deletes a post from My posts', async ({ page, signIn }) => {
  const post = await createPost(await signIn());
  await page.goto('/me');
  await page.getByRole('button', { name: 'My posts' }).click();
  await page.getByRole('button', { name: post.title }).click();

  await chooseMenuAction(page, 'Post options', 'Edit');
  await page.getByRole('textbox', { name: 'Title' }).fill('Evening walk');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Evening walk' })).toBeVisible();

  await chooseMenuAction(page, 'Post options', 'Delete');
  await confirmAction(page, 'Delete');
  await expect(page.getByText('You haven’t posted yet')).toBeVisible();
});

test('an author edits and deletes a comment', async ({ page, signIn }) => {
  const post = await createPost(await signIn());
  await page.goto(`/posts/${post.id}`);
  await sendComment(page, 'A heron');

  await chooseMenuAction(page, 'Comment options', 'Edit');
  await page.getByRole('textbox', { name: 'Comment' }).fill('An egret');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('comment')).toContainText('An egret');

  await chooseMenuAction(page, 'Comment options', 'Delete');
  await confirmAction(page, 'Delete');
  await expect(page.getByText('No comments yet')).toBeVisible();
});

test('a new comment after more than one page scrolls into view', async ({ page, signIn }) => {
  const member = await signIn();
  const post = await createPost(member);
  for (let number = 1; number <= 55; number += 1) {
    await member.post(`/posts/${post.id}/comments`, { body: `Note ${number}` });
  }
  await page.goto(`/posts/${post.id}`);

  await sendComment(page, 'The newest one');

  await expect(page.getByText('The newest one')).toBeInViewport();
});
