import { screen, waitFor } from '@testing-library/react-native';

import type { SuspensionDetail } from '@/lib/api/generated/types.gen';
import { buildAccount } from '@/test-support/builders';
import { fillField, pressButton, pressDialogButton } from '@/test-support/form-actions';
import { getRequests, mockApi } from '@/test-support/mock-api';
import { renderScreen } from '@/test-support/render-screen';

async function renderMember(suspension: SuspensionDetail | null) {
  const member = { ...buildAccount({ id: '2', nickname: 'Alex' }), suspension };
  mockApi('GET /moderator/members', { items: [member], nextCursor: null });
  await renderScreen('ModeratorMembers', { account: buildAccount({ role: 'moderator' }) });
}

it('requires a reason for a suspension', async () => {
  await renderMember(null);

  await pressButton('Suspend');
  await pressButton('Suspend member');

  expect(await screen.findByText('Fill in this field.')).toBeVisible();
});

it('keeps the typed reason when the sheet is closed', async () => {
  await renderMember(null);
  await pressButton('Suspend');
  await fillField('Reason', 'Repeated advertising.');
  await pressButton('Close');

  await pressButton('Suspend');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Repeated advertising.');
});

it('reinstates a member after confirmation', async () => {
  mockApi('POST /moderator/members/2/reinstate');
  await renderMember({ reason: 'Spam.', createdAt: '2025-01-06T09:00:00Z' });

  await pressButton('Reinstate');
  await pressDialogButton('Reinstate');

  await waitFor(() => expect(getRequests('POST /moderator/members/2/reinstate')).toHaveLength(1));
});
