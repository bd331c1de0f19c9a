import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/lib/query/query-client';
import { buildAccount } from '@/test-support/builders';
import { pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { getCurrentRoute, renderScreen, setOnline } from '@/test-support/render-screen';
import { buildRecommendationList } from '@/test-support/review-builders';

beforeEach(() => {
  mockApi('GET /pets', { items: [] });
  mockApi('GET /trials', { items: [], nextCursor: null });
  mockApi('GET /recommendations', { ...buildRecommendationList(null), items: [] });
  mockApi('GET /posts', { items: [], nextCursor: null });
});

it('shows an empty state in each section when the server has no content', async () => {
  await renderScreen('Home');

  expect(await screen.findByText('No trials right now')).toBeVisible();
  expect(await screen.findByText('Nothing to recommend yet')).toBeVisible();
  expect(await screen.findByText('No posts yet')).toBeVisible();
});

it('keeps the other sections when one fails', async () => {
  mockApiError('GET /trials', 500, 'INTERNAL_ERROR');
  await renderScreen('Home');

  expect(await screen.findByText('No posts yet')).toBeVisible();
  expect(await screen.findAllByRole('button', { name: 'Try again' })).toHaveLength(1);
});

describe('when two sections fail', () => {
  beforeEach(async () => {
    mockApiError('GET /trials', 500, 'INTERNAL_ERROR');
    mockApiError('GET /posts', 500, 'INTERNAL_ERROR');
    await renderScreen('Home');
    await waitFor(() => expect(screen.queryByText('From the community')).not.toBeOnTheScreen());
  });

  it('shows one error', () => {
    expect(screen.getAllByText('We couldn’t load this')).toHaveLength(1);
  });

  it('keeps the section that loaded', async () => {
    expect(await screen.findByText('Nothing to recommend yet')).toBeVisible();
  });

  it('loads both sections with one retry', async () => {
    mockApi('GET /trials', { items: [], nextCursor: null });
    mockApi('GET /posts', { items: [], nextCursor: null });

    await pressButton('Try again');

    expect(await screen.findByText('No trials right now')).toBeVisible();
    expect(await screen.findByText('No posts yet')).toBeVisible();
  });
});

it('does not repeat a failed request after a member’s retry fails too', async () => {
  for (const route of ['GET /pets', 'GET /trials', 'GET /recommendations'] as const) {
    mockApiError(route, 500, 'INTERNAL_ERROR');
  }
  await renderScreen('Home', { account: buildAccount() });
  await waitFor(() => expect(screen.queryByText('Top rated for dogs')).not.toBeOnTheScreen());

  await pressButton('Try again');

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(getRequests('GET /recommendations')).toHaveLength(2);
});

it('shows one offline state when nothing is cached', async () => {
  setOnline(false);

  await renderScreen('Home');

  expect(await screen.findAllByText('No connection')).toHaveLength(1);
});

it('labels the ad', async () => {
  await renderScreen('Home');

  expect(screen.getByText('Ad')).toBeVisible();
});

it('invites a member without a pet to add one', async () => {
  await renderScreen('Home', { account: buildAccount() });

  expect(await screen.findByText('Get picks for your own pet')).toBeVisible();
});

it('announces the unread count on the bell', async () => {
  mockApi('GET /notifications/unread-count', { unreadCount: 3 });
  await renderScreen('Home', { account: buildAccount() });

  expect(await screen.findByRole('button', { name: 'Notifications, 3 unread' })).toBeVisible();
});

it.each([
  ['Search products, brands or foods', 'Search'],
  ['Free trials', 'Trials'],
  ['For my pet', 'Recommendations'],
  ['Food guide', 'Dictionary'],
  ['Compare', 'Compare'],
  ['Donate', 'Campaigns'],
])('navigates from "%s" to %s', async (label, expectedRouteName) => {
  await renderScreen('Home');

  await pressButton(label);

  expect(getCurrentRoute()?.name).toBe(expectedRouteName);
});
