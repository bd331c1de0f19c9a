import { createApiClient } from './support/api-client';
import { createPost } from './support/community';
import { getDatabaseUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import { openWithLiveUpdates } from './support/live-updates';
import { createReview } from './support/reviews';
import { SECOND_API_URL, startSecondApi, type StopServer } from './support/second-api';

test.describe('with a second server process', () => {
  let stopSecondApi: StopServer | undefined;

  test.beforeAll(async () => {
    const env = { ...process.env, PYTHONPATH: 'server', DATABASE_URL: getDatabaseUrl('e2e') };
    stopSecondApi = await startSecondApi(['dev.api'], env);
  });

  test.afterAll(() => stopSecondApi?.());

  test('a comment sent to it appears without disturbing typed text', async ({
    page,
    signIn,
    createMember,
  }) => {
    const post = await createPost(await signIn());
    const secondApi = createApiClient((await createMember()).token, SECOND_API_URL);
    await openWithLiveUpdates(page, `/posts/${post.id}`);
    const input = page.getByRole('textbox', { name: 'Comment' });
    await input.pressSequentially('Thanks, ');

    await secondApi.post(`/posts/${post.id}/comments`, { body: 'We saw it too.' });
    await expect(page.getByTestId('comment')).toContainText('We saw it too.');
    await page.keyboard.type('everyone');

    await expect(input).toHaveValue('Thanks, everyone');
  });
});

test('the balance follows points earned on another device', async ({ page, signIn }) => {
  const member = await signIn();
  await openWithLiveUpdates(page, '/points');
  await expect(page.getByTestId('point-balance')).toHaveText('0');

  await createReview(member, '22');

  await expect(page.getByTestId('point-balance')).toHaveText('50');
});

test('a revoked token opens Sign-in', async ({ page, signIn }) => {
  const member = await signIn();
  await openWithLiveUpdates(page, '/points');
  // A request that is still in flight would open Sign-in without the socket.
  await page.waitForLoadState('networkidle');

  await member.post('/auth/sign-out');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
