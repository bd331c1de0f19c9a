import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { fillField, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { getCurrentRoute, PREVIOUS_ROUTE_NAME, renderScreen } from '@/test-support/render-screen';

async function renderReport(): Promise<void> {
  await renderScreen('Report', {
    params: { targetType: 'review', targetId: '5' },
    account: buildAccount(),
  });
}

async function sendPrivacyReport(): Promise<void> {
  await userEvent.press(screen.getByRole('radio', { name: /^Privacy/ }));
  await pressButton('Send report');
}

it('requires a reason', async () => {
  await renderReport();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

it('sends the reason and detail, then goes back', async () => {
  const fields = { reason: 'privacy', detail: 'My address' };
  mockApi('POST /reports', { ...fields, id: '1', status: 'open', reportedText: 'Text' });
  await renderReport();

  await fillField('Details (optional)', 'My address');
  await sendPrivacyReport();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME));
  expect(getRequests('POST /reports')[0]?.body).toEqual({
    ...fields,
    targetType: 'review',
    targetId: '5',
  });
});

it('explains a repeated report', async () => {
  mockApiError('POST /reports', 409, 'ALREADY_REPORTED');
  await renderReport();

  await sendPrivacyReport();

  expect(await screen.findByText('You’ve already reported this. Thank you.')).toBeOnTheScreen();
});
