import { createPost, reportAsNewMembers } from './support/community';
import { chooseMenuAction, confirmAction } from './support/dialogs';
import { expect, test } from './support/fixtures';
import { MODERATOR_EMAIL } from './support/members';

test('acceptance check 10: three reports hide a post and queue it', async ({
  page,
  signIn,
  createMember,
}) => {
  const post = await createPost(await createMember());
  await reportAsNewMembers('post', post.id, 2);
  await signIn();
  await page.goto(`/posts/${post.id}`);

  await chooseMenuAction(page, 'Post options', 'Report');
  await page.getByRole('radio', { name: 'Advertising' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('This post isn’t available')).toBeVisible();

  await signIn(MODERATOR_EMAIL);
  await page.goto('/moderator');
  const card = page.getByTestId('report-card').filter({ hasText: post.title });
  // The newest card is last, and the list mounts only the cards near the viewport.
  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 600);
    await expect(card).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(card).toContainText('Hidden after 3 reports');

  await card.getByRole('button', { name: 'Restore' }).click();
  await confirmAction(page, 'Restore');
  await expect(card).toBeHidden();
  await page.goto('/community');
  await expect(page.getByRole('button', { name: post.title })).toBeVisible();
});

test('a block hides the posts of a member until it is lifted', async ({
  page,
  signIn,
  createMember,
}) => {
  const post = await createPost(await createMember());
  const postRow = page.getByRole('button', { name: post.title });
  await signIn();
  await page.goto('/community');
  await postRow.click();

  await chooseMenuAction(page, 'Post options', 'Block');
  await confirmAction(page, 'Block');
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByRole('heading', { name: 'Community' })).toBeVisible();
  await expect(postRow).toBeHidden();

  await page.getByRole('tab', { name: 'My page' }).click();
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Blocked members' }).click();
  await page.getByRole('button', { name: 'Unblock' }).click();
  await page.getByRole('tab', { name: 'Community' }).click();
  await expect(postRow).toBeVisible();
});

test('a moderator hides a comment at once', async ({ page, signIn, createMember }) => {
  const author = await createMember();
  const post = await createPost(author);
  await author.post(`/posts/${post.id}/comments`, { body: 'Call my neighbor on 555-0100' });
  await signIn(MODERATOR_EMAIL);
  await page.goto(`/posts/${post.id}`);

  await chooseMenuAction(page, 'Comment options', 'Remove for everyone');
  await confirmAction(page, 'Remove');

  await expect(page.getByText('No comments yet')).toBeVisible();
});
