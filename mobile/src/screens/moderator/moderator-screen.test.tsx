import { screen } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { mockApi } from '@/test-support/mock-api';
import { renderScreen } from '@/test-support/render-screen';

it('refuses a member', async () => {
  await renderScreen('Moderator', { account: buildAccount() });

  expect(await screen.findByText(/moderators only/i)).toBeVisible();
});

it.each([
  [5, 'Requests 5'],
  [100, 'Requests 99+'],
])('labels a queue of %i items "%s"', async (catalogueRequests, expectedLabel) => {
  mockApi('GET /moderator/queue-counts', { reports: 0, catalogueRequests, inquiries: 0 });

  await renderScreen('Moderator', { account: buildAccount({ role: 'moderator' }) });

  expect(await screen.findByRole('tab', { name: expectedLabel })).toBeVisible();
});
