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
