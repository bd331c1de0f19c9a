import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { buildPost, mockPostThread, OWN_AUTHOR } from '@/test-support/community-builders';
import { fillField, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi } from '@/test-support/mock-api';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';

const account = buildAccount();

it('publishes a post and opens it', async () => {
  mockApi('POST /posts', { ...buildPost(), pointAward: { amount: 10, isLimited: false } });
  mockPostThread();
  await renderScreen('PostForm', { account, params: { board: 'tips' } });

  await fillField('Title', ' Morning walk ');
  await fillField('Your post', 'We saw a heron.');
  await pressButton('Publish');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'Post', params: { postId: '7' } }),
  );
  expect(getRequests('POST /posts')[0]?.body).toEqual({
    board: 'tips',
    title: 'Morning walk',
    body: 'We saw a heron.',
    photoUrls: [],
  });
});

it('refuses a title of more than 60 characters', async () => {
  await renderScreen('PostForm', { account });

  await fillField('Title', 'a'.repeat(61));
  await pressButton('Publish');

  expect(await screen.findByText('Use 60 characters or fewer.')).toBeOnTheScreen();
});

it('restores the draft when the composer is opened again', async () => {
  await renderScreen('Community', { account });
  await pressButton('Write');
  await fillField('Title', 'Half a thought');
  await pressButton('Close');

  await pressButton('Write');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half a thought');
  expect(screen.getByText('We kept your draft.')).toBeOnTheScreen();
});

it('keeps the photos of an edited post', async () => {
  const post = buildPost({ author: OWN_AUTHOR, photoUrls: ['/media/heron.jpg'] });
  mockPostThread(post);
  mockApi('PUT /posts/7', post);
  await renderScreen('PostForm', { account, params: { postId: '7' } });

  await fillField('Title', 'Evening walk');
  await pressButton('Save');

  await screen.findByText('Post updated.');
  expect(getRequests('PUT /posts/7')[0]?.body).toMatchObject({
    title: 'Evening walk',
    photoUrls: ['/media/heron.jpg'],
  });
});
