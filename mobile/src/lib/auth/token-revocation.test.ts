import { focusManager, onlineManager } from '@tanstack/react-query';

import { buildAccount } from '@/test-support/builders';
import { mockApi, mockApiError, mockNetworkError } from '@/test-support/mock-api';
import { signInAccount } from '@/test-support/session';
import { testDependencies } from '@/test-support/test-dependencies';

import { restoreSession, revokeAndEndSession } from './session';
import { useSessionStore } from './session-store';
import { startRevocationRetries } from './token-revocation';

const { readSignedOutTokens, writeSignedOutTokens } = testDependencies.tokenStorage;

let stopRetries: () => void;

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function signInAndOut(id: string) {
  await signInAccount(buildAccount({ id }));
  await revokeAndEndSession();
  await flushPromises();
}

async function restoreConnection() {
  onlineManager.setOnline(true);
  await flushPromises();
}

beforeEach(async () => {
  await writeSignedOutTokens([]);
  stopRetries = startRevocationRetries();
  onlineManager.setOnline(false);
  mockNetworkError('POST /auth/sign-out');
  await signInAndOut('1');
});

afterEach(() => stopRetries());

it.each([
  ['on reconnect', () => onlineManager.setOnline(true)],
  ['on a return to the foreground', () => focusManager.onFocus()],
  ['at the next start', () => startRevocationRetries()()],
])('revokes the token of an offline sign-out %s', async (_, triggerRetry) => {
  const handleSignOut = jest.fn(() => null);
  mockApi('POST /auth/sign-out', handleSignOut);

  triggerRetry();
  await flushPromises();

  expect(handleSignOut.mock.calls).toMatchObject([
    [{ headers: { Authorization: 'Bearer token-1' } }],
  ]);
});

it('deletes the token once it is revoked', async () => {
  mockApi('POST /auth/sign-out');
  await restoreConnection();

  expect(await readSignedOutTokens()).toEqual([]);
});

it('deletes a token that has expired meanwhile', async () => {
  mockApiError('POST /auth/sign-out', 401, 'UNAUTHENTICATED');
  await restoreConnection();

  expect(await readSignedOutTokens()).toEqual([]);
});

it('keeps the token when the server fails', async () => {
  mockApiError('POST /auth/sign-out', 503, 'SERVICE_UNAVAILABLE');
  await restoreConnection();

  expect(await readSignedOutTokens()).toEqual(['token-1']);
});

it('keeps the tokens of successive sign-outs', async () => {
  await signInAndOut('2');

  expect(await readSignedOutTokens()).toEqual(['token-1', 'token-2']);
});

it('never restores the token as a session', async () => {
  useSessionStore.setState({ ownerId: '1' });
  await restoreSession();

  expect(useSessionStore.getState().token).toBeNull();
});

it('signs out when the token cannot be stored', async () => {
  jest
    .spyOn(testDependencies.tokenStorage, 'writeSignedOutTokens')
    .mockRejectedValueOnce(new Error('keystore is unavailable'));

  await signInAndOut('2');

  expect(useSessionStore.getState().token).toBeNull();
});
