import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { fillField, pressButton, pressDialogButton } from '@/test-support/form-actions';
import { buildAnsweredInquiry, buildInquiry } from '@/test-support/inquiry-builders';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { getCurrentRoute, PREVIOUS_ROUTE_NAME, renderScreen } from '@/test-support/render-screen';

const account = buildAccount({ role: 'moderator' });

async function typeReply(): Promise<void> {
  mockApi('GET /moderator/inquiries/1', buildInquiry());
  await renderScreen('ModeratorInquiry', { params: { inquiryId: '1' }, account });
  await fillField('Your reply', 'They never do.');
}

async function sendReply(): Promise<void> {
  await pressButton('Send reply');
  await pressDialogButton('Send');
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
  await sendReply();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME));
  expect(getRequests('POST /moderator/inquiries/1/reply')[0]?.body).toEqual({
    reply: 'They never do.',
  });
});

it('sends nothing when the confirmation is canceled', async () => {
  await typeReply();
  await pressButton('Send reply');
  await pressDialogButton('Cancel');

  expect(getRequests('POST /moderator/inquiries/1/reply')).toEqual([]);
});

it('shows no reply field for an answered inquiry', async () => {
  mockApi('GET /moderator/inquiries/1', buildAnsweredInquiry('No, they stay.'));
  await renderScreen('ModeratorInquiry', { params: { inquiryId: '1' }, account });

  await screen.findByText('This inquiry already has a reply.');
  expect(screen.queryByLabelText('Your reply')).toBeNull();
});

describe('when another moderator answers first', () => {
  beforeEach(async () => {
    await typeReply();
    mockApiError('POST /moderator/inquiries/1/reply', 409, 'ALREADY_DECIDED');
    mockApi('GET /moderator/inquiries/1', buildAnsweredInquiry('No, they stay.'));
    await sendReply();
    await screen.findByText(/This inquiry just got a reply/);
  });

  it('shows their reply', () => {
    expect(screen.getByText('No, they stay.')).toBeOnTheScreen();
  });

  it('keeps the typed reply', () => {
    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('They never do.');
  });
});
