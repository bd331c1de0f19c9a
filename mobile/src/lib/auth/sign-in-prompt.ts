import { navigationRef } from '@/lib/navigation/navigation-ref';

import { expireSession } from './session';
import { useSessionStore } from './session-store';

const closeListeners: (() => void)[] = [];

/** Opens Sign-in. Resolves once it has closed, to whether the user signed in. */
export async function requestSignIn(): Promise<boolean> {
  const previousToken = useSessionStore.getState().token;
  if (!isSignInRequested()) openSignInScreen();
  await new Promise<void>((resolve) => closeListeners.push(resolve));
  const { token } = useSessionStore.getState();
  return token !== null && token !== previousToken;
}

/** True while a `requestSignIn` call is pending, and false when a link opened Sign-in. */
export function isSignInRequested(): boolean {
  return closeListeners.length > 0;
}

export function notifySignInClosed(): void {
  closeListeners.splice(0).forEach((listener) => listener());
}

/** Handles a 401. The session stays while Sign-in is open, so the screen below keeps its input. */
export async function reauthenticateUser(): Promise<void> {
  if (!(await requestSignIn())) await expireSession();
}

function openSignInScreen(): void {
  if (navigationRef.isReady()) {
    navigationRef.navigate('SignIn');
    return;
  }
  // A request sent at start-up can be refused before the navigator has mounted.
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    navigationRef.navigate('SignIn');
  });
}
