import { createPost } from './support/community';
import { expect, test } from './support/fixtures';
import { openWithLiveUpdates } from './support/live-updates';

test('a new comment marks the bell, and its notification opens the post', async ({
  page,
  signIn,
  createMember,
}) => {
  const post = await createPost(await signIn());
  const commenter = await createMember();
  await openWithLiveUpdates(page, '/');

  await commenter.post(`/posts/${post.id}/comments`, { body: 'We saw it too.' });
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'New comment on your post' }).click();

  await expect(page.getByTestId('comment')).toContainText('We saw it too.');
});

test('marking all as read clears the bell', async ({ page, signIn, createMember }) => {
  const post = await createPost(await signIn());
  const commenter = await createMember();
  await commenter.post(`/posts/${post.id}/comments`, { body: 'Lovely.' });
  await page.goto('/me');
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();

  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});
