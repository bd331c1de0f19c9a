import { captureScreen } from '../support/capture';
import { createPost, reportAsNewMembers } from '../support/community';
import { chooseMenuAction } from '../support/dialogs';
import { expect, test } from '../support/fixtures';
import { MEMBER_EMAIL } from '../support/members';

test('community and posts', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/community');
  await captureScreen(page, 'community');
  await page.getByRole('button', { name: 'First trip to the beach' }).click();
  await captureScreen(page, 'post');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Tear stains' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('A steel bowl helped ours.');
  await captureScreen(page, 'post-comments');
  await chooseMenuAction(page, 'Post options', 'Report');
  await page.getByRole('radio', { name: 'Dangerous advice' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'report');
});

test('composer and search', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/post-form?board=tips');
  await page.getByRole('textbox', { name: 'Title' }).fill('A cooler way to walk in summer');
  await page.reload();
  await captureScreen(page, 'post-form');
  await page.goto('/community/search');
  await page.getByRole('searchbox').fill('vet');
  await expect(page.getByText('Someone has probably asked')).toBeHidden();
  await captureScreen(page, 'post-search');
  await page.getByRole('searchbox').fill('axolotl');
  await expect(page.getByText('No posts found')).toBeVisible();
  await captureScreen(page, 'post-search-empty');
  await page.goto('/my-posts');
  await captureScreen(page, 'my-posts');
});

test('hidden post and blocked members', async ({ page, signIn, createMember }) => {
  const member = await signIn();
  const post = await createPost(member, {
    title: 'Handmade collars for sale',
    body: 'All sizes, and free shipping this week.',
  });
  await reportAsNewMembers('post', post.id, 3);
  await member.put(`/blocked-members/${(await createMember()).account.id}`);
  await page.goto('/my-posts');
  await captureScreen(page, 'my-posts-hidden');
  await page.getByRole('button', { name: post.title }).click();
  await captureScreen(page, 'post-hidden');
  await page.goto('/blocked-members');
  await captureScreen(page, 'blocked-members');
});

test('guest and empty states', async ({ page, signIn }) => {
  await page.goto('/posts/1');
  await captureScreen(page, 'post-guest');
  await signIn();
  await page.goto('/notifications');
  await captureScreen(page, 'notifications-empty');
  await page.goto('/posts/999999');
  await captureScreen(page, 'post-unavailable');
});
