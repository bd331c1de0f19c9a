import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { fillField, pressButton } from '@/test-support/form-actions';
import { buildAnsweredInquiry, buildInquiry } from '@/test-support/inquiry-builders';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { getCurrentRoute, PREVIOUS_ROUTE_NAME, renderScreen } from '@/test-support/render-screen';

const account = buildAccount({ role: 'moderator' });

async function typeReply(): Promise<void> {
  mockApi('GET /moderator/inquiries/1', buildInquiry());
  await renderScreen('ModeratorInquiry', { params: { inquiryId: '1' }, account });
  await fillField('Your reply', 'They never do.');
}

it('opens from the counted Inquiries tab', async () => {
  mockApi('GET /moderator/queue-counts', { reports: 0, catalogueRequests: 0, inquiries: 1 });
  mockApi('GET /moderator/inquiries', { items: [buildInquiry()], nextCursor: null });
  await renderScreen('Moderator', { account });

  await userEvent.press(await screen.findByRole('tab', { name: 'Inquiries 1' }));
  await pressButton(/Do points expire/);

  expect(getCurrentRoute()).toMatchObject({ name: 'ModeratorInquiry', params: { inquiryId: '1' } });
});

it('sends the reply and closes', async () => {
  mockApi('POST /moderator/inquiries/1/reply', buildAnsweredInquiry('They never do.'));
  await typeReply();
  await pressButton('Send reply');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME));
  expect(getRequests('POST /moderator/inquiries/1/reply')[0]?.body).toEqual({
    reply: 'They never do.',
  });
});

it('shows the reply of a moderator who answered first', async () => {
  await typeReply();
  mockApiError('POST /moderator/inquiries/1/reply', 409, 'ALREADY_DECIDED');
  mockApi('GET /moderator/inquiries/1', buildAnsweredInquiry('No, they stay.'));
  await pressButton('Send reply');

  expect(await screen.findByText('This inquiry already has a reply.')).toBeOnTheScreen();
  expect(screen.getByText('No, they stay.')).toBeOnTheScreen();
});
