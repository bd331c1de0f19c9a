import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { buildCampaign } from '@/test-support/donation-builders';
import { pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError, mockNetworkError } from '@/test-support/mock-api';
import { buildPointSummary } from '@/test-support/point-builders';
import { getCurrentRoute, renderScreen, setOnline } from '@/test-support/render-screen';

const DONATION_RESULT = { amount: 100, balance: 1150, campaign: buildCampaign() };
const params = { campaignId: '1' };

beforeEach(() => {
  mockApi('GET /campaigns/1', buildCampaign());
  mockApi('POST /donations', DONATION_RESULT);
});

async function openDonationSheet(balance = 1250) {
  mockApi('GET /points', buildPointSummary({ balance }));
  await renderScreen('Campaign', { params, account: buildAccount() });
  await pressButton('Donate points');
}

async function submitDefaultAmount() {
  await openDonationSheet();
  await pressButton('Continue');
  await pressButton('Donate 100 points');
}

it('leads from a campaign that does not exist to the campaign list', async () => {
  mockApiError('GET /campaigns/1', 404, 'NOT_FOUND');
  await renderScreen('Campaign', { params });

  await pressButton('See all campaigns');

  expect(getCurrentRoute()?.name).toBe('Campaigns');
});

it('rounds progress down until the goal is reached', async () => {
  mockApi('GET /campaigns/1', buildCampaign({ raisedPoints: 49_900 }));
  await renderScreen('Campaign', { params });

  expect(await screen.findByText('99%')).toBeVisible();
});

it('refuses 200 points from a balance of 150', async () => {
  await openDonationSheet(150);

  await pressButton('Give 100 more');
  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/Not enough points. You have 150/);
});

it('does not decrease the amount below 100', async () => {
  await openDonationSheet();

  expect(await screen.findByRole('button', { name: 'Give 100 fewer' })).toBeDisabled();
});

it('sends the largest multiple of 100 in the balance for Max', async () => {
  await openDonationSheet(1250);

  await userEvent.press(await screen.findByRole('radio', { name: 'Max' }));
  await pressButton('Continue');
  await pressButton('Donate 1,200 points');

  await waitFor(() =>
    expect(getRequests('POST /donations')[0]?.body).toEqual({ campaignId: '1', amount: 1200 }),
  );
});

it('says that the donation is final before sending it', async () => {
  await openDonationSheet();

  await pressButton('Continue');

  expect(screen.getByText(/^Donations are final/)).toBeVisible();
  expect(getRequests('POST /donations')).toEqual([]);
});

it('thanks the donor', async () => {
  await submitDefaultAmount();

  expect(await screen.findByText('You gave 100 points to Maple Lane Shelter.')).toBeVisible();
});

it('shows a refusal by the server', async () => {
  mockApiError('POST /donations', 409, 'CAMPAIGN_ENDED');

  await submitDefaultAmount();

  expect(await screen.findByRole('alert')).toHaveTextContent(/This campaign has ended/);
});

it('repeats the idempotency key after a network error', async () => {
  mockNetworkError('POST /donations');
  await submitDefaultAmount();
  await screen.findByText(/can’t reach Sniffwell/);

  mockApi('POST /donations', DONATION_RESULT);
  await pressButton('Donate 100 points');
  await screen.findByText('Thank you!');

  const keys = getRequests('POST /donations').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('disables Donate for an ended campaign', async () => {
  mockApi('GET /campaigns/1', buildCampaign({ status: 'ended' }));
  await renderScreen('Campaign', { params });

  expect(await screen.findByRole('button', { name: 'Donate points' })).toBeDisabled();
});

it('disables Donate offline', async () => {
  await renderScreen('Campaign', { params });
  await screen.findByText('Winter meals');

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Donate points' })).toBeDisabled();
});

it('opens Sign-in when a guest presses Donate', async () => {
  await renderScreen('Campaign', { params });

  await pressButton('Donate points');

  expect(getCurrentRoute()?.name).toBe('SignIn');
});
