import { screen, waitFor } from '@testing-library/react-native';

import type { PointEntryDetail } from '@/lib/api/generated/types.gen';
import { buildAccount } from '@/test-support/builders';
import { buildCampaign } from '@/test-support/donation-builders';
import { pressButton } from '@/test-support/form-actions';
import { mockApi, mockApiError } from '@/test-support/mock-api';
import { buildPointEntry, buildPointSummary } from '@/test-support/point-builders';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';

beforeEach(() => {
  mockApi('GET /points', buildPointSummary());
  mockApi('GET /points/entries', { items: [], nextCursor: null });
  mockApi('GET /campaigns', { items: [buildCampaign()], nextCursor: null });
});

const renderPoints = () => renderScreen('Points', { account: buildAccount() });

it('shows the balance with progress towards the daily limit', async () => {
  await renderPoints();

  expect(await screen.findByText('1,250')).toBeVisible();
  expect(screen.getByText('62 of 200 points earned today')).toBeVisible();
});

it('shows the earning rules that the server sends', async () => {
  await renderPoints();

  expect(await screen.findByText('+100')).toBeVisible();
  expect(screen.getByText('Trial review')).toBeVisible();
});

it('explains a negative balance', async () => {
  mockApi('GET /points', buildPointSummary({ balance: -50 }));
  await renderPoints();

  expect(await screen.findByText(/What you earn next makes up for it/)).toBeVisible();
});

it.each<[string, string, Partial<PointEntryDetail>]>([
  ['Review', '+50', {}],
  ['Post deleted or hidden', '−10', { reason: 'post', kind: 'reversal', amount: -10 }],
  ['Comment restored', '+2', { reason: 'comment', kind: 'restoration', amount: 2 }],
  ['Donation', '−1,000', { reason: 'donation', kind: 'debit', amount: -1000 }],
])('lists an entry as "%s" with amount %s', async (expectedLabel, expectedAmount, overrides) => {
  mockApi('GET /points/entries', { items: [buildPointEntry(overrides)], nextCursor: null });
  await renderPoints();

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
});

it('opens the featured campaign', async () => {
  await renderPoints();

  await pressButton(/Winter meals/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Campaign', params: { campaignId: '1' } });
});

it('keeps the balance when campaigns fail to load', async () => {
  mockApiError('GET /campaigns', 500, 'INTERNAL_ERROR');
  await renderPoints();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  expect(await screen.findByText('1,250')).toBeVisible();
});

it('shows one error below the balance when campaigns and entries fail to load', async () => {
  mockApiError('GET /campaigns', 500, 'INTERNAL_ERROR');
  mockApiError('GET /points/entries', 500, 'INTERNAL_ERROR');
  await renderPoints();

  await screen.findByText('1,250');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
  expect(screen.getAllByText('We couldn’t load this')).toHaveLength(1);
});

it('asks a guest to sign in', async () => {
  await renderScreen('Points');

  expect(screen.getByText(/Sign in to earn points/)).toBeVisible();
});
