import { screen, userEvent } from '@testing-library/react-native';

import { buildCampaign } from '@/test-support/donation-builders';
import { mockApi } from '@/test-support/mock-api';
import { renderScreen } from '@/test-support/render-screen';

const CAMPAIGNS = [
  buildCampaign(),
  buildCampaign({ id: '2', status: 'ended', endsAt: '2024-01-06T12:00:00Z' }),
];

beforeEach(() => {
  mockApi('GET /campaigns', ({ query }) => ({
    items: CAMPAIGNS.filter(({ status }) => status === query.status),
    nextCursor: null,
  }));
});

it('lists active campaigns with their remaining days', async () => {
  await renderScreen('Campaigns');

  expect(await screen.findByText('Maple Lane Shelter · 12 days left')).toBeOnTheScreen();
});

it('lists ended campaigns with their end date', async () => {
  await renderScreen('Campaigns');

  await userEvent.press(screen.getByRole('tab', { name: 'Ended' }));

  expect(await screen.findByText('Maple Lane Shelter · Ended Jan 6, 2024')).toBeOnTheScreen();
});

it('shows the empty state without campaigns', async () => {
  mockApi('GET /campaigns', { items: [], nextCursor: null });
  await renderScreen('Campaigns');

  expect(await screen.findByText('No campaigns right now')).toBeOnTheScreen();
});
