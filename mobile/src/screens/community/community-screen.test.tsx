import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { buildPost } from '@/test-support/community-builders';
import { pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';

beforeEach(() => mockApi('GET /posts', { items: [buildPost()], nextCursor: null }));

describe('Community', () => {
  it('requests the chosen board and sort order', async () => {
    await renderScreen('Community');

    await userEvent.press(await screen.findByRole('tab', { name: 'Tips' }));
    await pressButton('Latest');
    await userEvent.press(screen.getByRole('radio', { name: 'Popular' }));

    expect(getRequests('GET /posts').at(-1)?.query).toEqual({ board: 'tips', sort: 'popular' });
  });

  it('shows a listed post before its own request is answered', async () => {
    mockApi('GET /posts/7', () => new Promise(() => undefined));
    await renderScreen('Community');

    await pressButton(/Morning walk/);

    expect(screen.getByRole('heading', { name: 'Morning walk' })).toBeOnTheScreen();
  });

  it('names a deleted author as a former member', async () => {
    const post = buildPost({ author: { id: '2', nickname: null, photoUrl: null } });
    mockApi('GET /posts', { items: [post], nextCursor: null });

    await renderScreen('Community');

    expect(await screen.findByText(/^Former member/)).toBeOnTheScreen();
  });

  it('loads the posts on retry after an error', async () => {
    mockApiError('GET /posts', 500, 'INTERNAL_ERROR');
    await renderScreen('Community');
    await screen.findByText('We couldn’t load this');

    mockApi('GET /posts', { items: [buildPost()], nextCursor: null });
    await pressButton('Try again');

    expect(await screen.findByText('Morning walk')).toBeOnTheScreen();
  });

  it('asks a guest to sign in before writing', async () => {
    await renderScreen('Community');

    await pressButton('Write');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignIn'));
  });

  it('opens the composer on the selected board', async () => {
    await renderScreen('Community', { account: buildAccount() });

    await userEvent.press(await screen.findByRole('tab', { name: 'Worries' }));
    await pressButton('Write');

    expect(await screen.findByRole('radio', { name: 'Worries' })).toBeChecked();
  });
});

describe('Search posts', () => {
  it('sends one request for the trimmed text', async () => {
    await renderScreen('PostSearch');

    fireEvent.changeText(screen.getByRole('searchbox'), 'her');
    fireEvent.changeText(screen.getByRole('searchbox'), 'heron ');

    await screen.findByText('Morning walk');
    expect(getRequests('GET /posts').map(({ query }) => query)).toEqual([{ query: 'heron' }]);
  });
});

describe('My posts', () => {
  it('labels a hidden post', async () => {
    const post = buildPost({ status: 'hidden', hiddenReason: 'violation' });
    mockApi('GET /me/posts', { items: [post], nextCursor: null });

    await renderScreen('MyPosts', { account: buildAccount() });

    expect(await screen.findByText('Removed by a moderator')).toBeOnTheScreen();
  });

  it('offers the composer when there are no posts', async () => {
    mockApi('GET /me/posts', { items: [], nextCursor: null });
    await renderScreen('MyPosts', { account: buildAccount() });

    await pressButton('Write a post');

    expect(getCurrentRoute()?.name).toBe('PostForm');
  });
});
