import { screen } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { OTHER_AUTHOR } from '@/test-support/community-builders';
import { pressButton } from '@/test-support/form-actions';
import { mockApi } from '@/test-support/mock-api';
import { renderScreen } from '@/test-support/render-screen';

it('removes an unblocked member from the list', async () => {
  mockApi('GET /blocked-members', { items: [OTHER_AUTHOR], nextCursor: null });
  mockApi('DELETE /blocked-members/2', () =>
    mockApi('GET /blocked-members', { items: [], nextCursor: null }),
  );
  await renderScreen('BlockedMembers', { account: buildAccount() });

  await pressButton('Unblock');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});
