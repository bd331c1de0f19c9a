import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { navigationRef } from '@/lib/navigation/navigation-ref';
import { addPhoto, fillField, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi } from '@/test-support/mock-api';
import { getCurrentRoute } from '@/test-support/render-screen';
import { signInAccount } from '@/test-support/session';
import { testDependencies } from '@/test-support/test-dependencies';

import { App } from './app';

jest.mock('partysocket/ws', () => jest.fn(() => ({ send: jest.fn(), close: jest.fn() })));

const { photoPicker, tokenStorage } = testDependencies;

async function mountApp(): Promise<void> {
  render(<App dependencies={testDependencies} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

async function remountApp(): Promise<void> {
  screen.unmount();
  await mountApp();
}

it('initializes once when it is mounted twice in one runtime', async () => {
  await mountApp();
  await remountApp();

  expect(testDependencies.watchUnhandledErrors).toHaveBeenCalledTimes(1);
});

it('revokes the token that an offline sign-out left', async () => {
  mockApi('POST /auth/sign-out');
  await tokenStorage.writeSignedOutTokens(['token-1']);

  await mountApp();

  expect(getRequests('POST /auth/sign-out')).toHaveLength(1);
});

it.each([
  ['sniffwell://products/3', { name: 'Product', params: { productId: '3' } }],
  ['sniffwell://posts/7', { name: 'Post', params: { postId: '7' } }],
  ['sniffwell://trials/5', { name: 'Trial', params: { eventId: '5' } }],
])('starts at %s, above the tabs', async (url, expectedRoute) => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);

  await mountApp();

  expect(navigationRef.getRootState()?.routes).toMatchObject([{ name: 'Tabs' }, expectedRoute]);
});

it('waits for the launch link on a slow start', async () => {
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 300, 'sniffwell://posts/7')),
    );

  await mountApp();

  expect(getCurrentRoute()?.name).toBe('Post');
});

describe('after the app is destroyed while the photo picker is open', () => {
  beforeEach(async () => {
    mockApi('POST /media', { url: '/media/heron.jpg' });
    await signInAccount();
    await mountApp();
    await act(async () => navigationRef.navigate('PostForm'));
    await fillField('Title', 'Morning walk');
    await fillField('Your post', 'We saw a heron.');
    photoPicker.pickPhotos.mockReturnValueOnce(new Promise(() => undefined));
    await addPhoto();
  });

  it('publishes the restored draft with the recovered photo', async () => {
    photoPicker.recoverPhotos.mockResolvedValueOnce(['file:///cache/heron.jpg']);

    await remountApp();
    await screen.findByRole('button', { name: 'Remove photo 1' });
    await pressButton('Publish');

    await waitFor(() =>
      expect(getRequests('POST /posts')).toMatchObject([
        { body: { title: 'Morning walk', photoUrls: ['/media/heron.jpg'] } },
      ]),
    );
  });

  it('starts at Home when no photo was taken', async () => {
    await remountApp();

    expect(getCurrentRoute()?.name).toBe('Home');
  });
});
