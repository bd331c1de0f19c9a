import { focusManager, onlineManager } from '@tanstack/react-query';

import { getErrorCode } from '@/lib/api/errors';
import { signOut } from '@/lib/api/generated/sdk.gen';
import { getDependencies } from '@/lib/dependencies';

function readSignedOutTokens(): Promise<string[]> {
  // An unreadable entry counts as empty, and the next write replaces it.
  return getDependencies()
    .tokenStorage.readSignedOutTokens()
    .catch(() => []);
}

export async function storeSignedOutToken(token: string): Promise<void> {
  const tokens = await readSignedOutTokens();
  await getDependencies().tokenStorage.writeSignedOutTokens([...tokens, token]);
}

/** Removes `token` from storage once the server has revoked it or no longer knows it. */
export async function revokeToken(token: string): Promise<void> {
  try {
    await signOut({ headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    if (getErrorCode(error) !== 'UNAUTHENTICATED') return;
  }
  const otherTokens = (await readSignedOutTokens()).filter((storedToken) => storedToken !== token);
  await getDependencies().tokenStorage.writeSignedOutTokens(otherTokens);
}

async function revokeSignedOutTokens(): Promise<void> {
  for (const token of await readSignedOutTokens()) await revokeToken(token);
}

/** Retries now, on reconnect and in the foreground. Returns a function that stops it. */
export function startRevocationRetries(): () => void {
  const unsubscribers = [
    onlineManager.subscribe((isOnline) => isOnline && revokeSignedOutTokens()),
    focusManager.subscribe((isFocused) => isFocused && revokeSignedOutTokens()),
  ];
  void revokeSignedOutTokens();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
