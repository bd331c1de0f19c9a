import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { fillField, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { getCurrentRoute, PREVIOUS_ROUTE_NAME, renderScreen } from '@/test-support/render-screen';
import { testDependencies } from '@/test-support/test-dependencies';

const account = buildAccount();

function mockVerification(user = account, isNewUser = false) {
  mockApi('POST /auth/verify', { token: 'new-token', user, isNewUser });
}

async function requestCode(email: string) {
  await fillField('Email', email);
  await pressButton('Send code');
}

async function signIn(email = 'sam@example.com', code = '004217') {
  await requestCode(email);
  await fireEventAsync.changeText(await screen.findByLabelText('Six-digit code'), code);
  await waitFor(() => expect(screen.queryByText('Check your email')).not.toBeOnTheScreen());
}

beforeEach(() => {
  mockApi('POST /auth/request-code', { expiresInSeconds: 600, resendAfterSeconds: 0 });
  mockVerification();
});

describe('signing in', () => {
  beforeEach(() => renderScreen('SignIn'));

  it('sends the normalized address and the digits of a pasted code', async () => {
    await signIn(' Sam@Example.com ', '004 217');

    expect(getRequests('POST /auth/verify')).toMatchObject([
      { body: { email: 'sam@example.com', code: '004217' } },
    ]);
  });

  it('stores the token', async () => {
    await signIn();

    expect(await testDependencies.tokenStorage.readToken()).toBe('new-token');
  });

  it('refuses a malformed address', async () => {
    await requestCode('sam@example');

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  it('keeps the address after a mail failure', async () => {
    mockApiError('POST /auth/request-code', 503, 'MAIL_UNAVAILABLE');
    await requestCode('sam@example.com');

    expect(await screen.findByText(/^We couldn’t send the email/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
  });

  it('shows a refused code inline', async () => {
    mockApiError('POST /auth/verify', 400, 'INVALID_SIGN_IN_CODE', 'code');
    await requestCode('sam@example.com');
    await fillField('Six-digit code', '111111');

    expect(await screen.findByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('resends the code after the resend interval', async () => {
    await requestCode('sam@example.com');
    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way.');
    expect(getRequests('POST /auth/request-code')).toHaveLength(2);
  });

  it('returns to the pending code when the address is submitted again within the interval', async () => {
    mockApi('POST /auth/request-code', { expiresInSeconds: 600, resendAfterSeconds: 60 });
    await requestCode('pending@example.com');
    await pressButton('Change email');
    await pressButton('Send code');

    await screen.findByText(/^Send a new code in/);
    expect(getRequests('POST /auth/request-code')).toHaveLength(1);
  });

  it('lets a new member skip the nickname and the first pet', async () => {
    mockVerification(account, true);
    await signIn();
    await screen.findByText('What should we call you?');
    await pressButton('Skip for now');
    await screen.findByText('Who do you shop for?');
    await pressButton('Skip for now');

    expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME);
  });
});

it('reports no sign-out to a member who opens its link', async () => {
  await renderScreen('SignIn', { account });

  await screen.findByLabelText('Email');
  expect(screen.queryByText(/^You’ve been signed out/)).not.toBeOnTheScreen();
});

describe('after a 401', () => {
  beforeEach(async () => {
    mockApiError('PUT /me', 401, 'UNAUTHENTICATED');
    await renderScreen('ProfileForm', { account });
    await fillField('Nickname', 'Samantha');
    await pressButton('Save');
    await screen.findByText(/^You’ve been signed out/);
  });

  it('returns the same member to the form with its input intact', async () => {
    await signIn();

    expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('Samantha');
  });

  it('closes the form when a different member signs in', async () => {
    mockVerification(buildAccount({ id: '2' }));
    await signIn('alex@example.com');

    expect(screen.queryByDisplayValue('Samantha', { includeHiddenElements: true })).toBeNull();
  });

  it('deletes the refused token when Sign-in is dismissed', async () => {
    await pressButton('Close');

    await screen.findByText('Sign in to continue');
    expect(await testDependencies.tokenStorage.readToken()).toBeNull();
  });
});
