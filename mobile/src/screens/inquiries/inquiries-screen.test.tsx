import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildAccount } from '@/test-support/builders';
import { fillField, pressButton } from '@/test-support/form-actions';
import { buildAnsweredInquiry, buildInquiry } from '@/test-support/inquiry-builders';
import { getRequests, mockApi, mockApiError, mockNetworkError } from '@/test-support/mock-api';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';

jest.mock('expo-device', () => ({ modelName: 'iPhone 16', osName: 'iOS', osVersion: '26.1' }));

async function submitInquiry(): Promise<void> {
  await pressButton(/^Topic,/);
  await fireEventAsync(screen.getByLabelText('Topic'), 'valueChange', 'question');
  await fillField('Message', 'Do points expire?');
  await pressButton('Send message');
}

describe('history', () => {
  it('shows the reply to an answered inquiry', async () => {
    mockApi('GET /inquiries', {
      items: [buildAnsweredInquiry('They never do.')],
      nextCursor: null,
    });
    await renderScreen('Inquiries', { account: buildAccount() });

    expect(await screen.findByText('They never do.')).toBeOnTheScreen();
  });

  it('opens the form for a suspended member', async () => {
    await renderScreen('Inquiries', { account: buildAccount({ suspended: true }) });
    await pressButton('New message');

    expect(getCurrentRoute()?.name).toBe('InquiryForm');
  });
});

describe('form', () => {
  beforeEach(() => renderScreen('InquiryForm', { account: buildAccount() }));

  it('shows the device information before sending', async () => {
    expect(await screen.findByText('iPhone 16')).toBeOnTheScreen();
    expect(screen.getByText('iOS 26.1')).toBeOnTheScreen();
  });

  it('sends the category, the body and the device information', async () => {
    mockApi('POST /inquiries', buildInquiry());
    await submitInquiry();

    await waitFor(() =>
      expect(getRequests('POST /inquiries')[0]?.body).toMatchObject({
        category: 'question',
        body: 'Do points expire?',
        deviceInfo: { model: 'iPhone 16', os: 'iOS 26.1' },
      }),
    );
  });

  it('requires a category', async () => {
    await fillField('Message', 'Do points expire?');
    await pressButton('Send message');

    expect(await screen.findByText('Choose a topic.')).toBeOnTheScreen();
  });

  it('keeps the body when sending fails', async () => {
    mockNetworkError('POST /inquiries');
    await submitInquiry();

    await screen.findByText(/We can’t reach Sniffwell/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Do points expire?');
  });
});

describe('support address', () => {
  beforeEach(() => mockApi('GET /support-contact', { email: 'help@example.com' }));

  it('opens the mail app for a guest', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await renderScreen('Inquiries');
    await pressButton('help@example.com');

    expect(openUrl).toHaveBeenCalledWith('mailto:help@example.com');
  });

  it('stays on Sign-in when the code cannot be sent', async () => {
    mockApiError('POST /auth/request-code', 503, 'MAIL_UNAVAILABLE');
    await renderScreen('SignIn');
    await fillField('Email', 'alice@example.com');
    await pressButton('Send code');

    await screen.findByText('We couldn’t send the email. Please try again.');
    expect(screen.getByRole('button', { name: 'help@example.com' })).toBeOnTheScreen();
  });
});
