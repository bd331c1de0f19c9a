import { getAccountQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { SignInResult } from '@/lib/api/generated/types.gen';
import { getDependencies } from '@/lib/dependencies';
import { deleteOwnerDrafts } from '@/lib/drafts/draft-store';
import { deleteUnusedPhotos } from '@/lib/media/local-photos';
import { resetPrivateQueries } from '@/lib/query/persistence';
import { queryClient } from '@/lib/query/query-client';

import { useSessionStore } from './session-store';
import { revokeToken, storeSignedOutToken } from './token-revocation';

export async function restoreSession(): Promise<void> {
  await useSessionStore.persist.rehydrate();
  // The iOS keychain outlives an uninstall, so a token without an owner id is ignored.
  if (useSessionStore.getState().ownerId === null) return;
  // An unreadable keystore, as after a restore from a backup, starts the app as a guest.
  const token = await getDependencies()
    .tokenStorage.readToken()
    .catch(() => null);
  useSessionStore.setState({ token });
}

export async function startSession({ token, user }: SignInResult): Promise<void> {
  await getDependencies().tokenStorage.writeToken(token);
  const { ownerId } = useSessionStore.getState();
  if (ownerId !== null && ownerId !== user.id) clearOwner();
  useSessionStore.setState({ token, ownerId: user.id });
  // Invalidation alone would let a first fetch that was sent without this token finish.
  await queryClient.cancelQueries();
  queryClient.setQueryData(getAccountQueryKey(), user);
  void queryClient.invalidateQueries();
}

/** Drops a token that the server refused. Drafts and open screens stay for the owner's return. */
export async function expireSession(): Promise<void> {
  useSessionStore.setState({ token: null });
  resetPrivateQueries();
  await getDependencies().tokenStorage.deleteToken();
}

/** Removes the token and everything private from this phone. */
export async function endSession(): Promise<void> {
  deleteOwnerDrafts();
  clearOwner();
  await getDependencies().tokenStorage.deleteToken();
  deleteUnusedPhotos();
}

/** Works offline too: the token then waits in secure storage for `startRevocationRetries`. */
export async function revokeAndEndSession(): Promise<void> {
  const { token } = useSessionStore.getState();
  if (token === null) return endSession();
  // A storage failure must not keep the member signed in.
  await storeSignedOutToken(token).catch(() => undefined);
  await endSession();
  void revokeToken(token);
}

function clearOwner(): void {
  useSessionStore.setState(({ signOutCount }) => ({
    token: null,
    ownerId: null,
    signOutCount: signOutCount + 1,
  }));
  resetPrivateQueries();
}
