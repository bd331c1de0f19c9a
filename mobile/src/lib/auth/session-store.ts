import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SessionState {
  /** Null for a guest. Persisted only in the token storage. */
  token: string | null;
  /** The member whose data is on this phone. It outlives an expired token, but not a sign-out. */
  ownerId: string | null;
  /** Increases each time the owner signs out or is replaced by another member. */
  signOutCount: number;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ token: null, ownerId: null, signOutCount: 0 }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ ownerId }) => ({ ownerId }),
    skipHydration: true,
  }),
);

/** The signed-in member's id, or null for a guest. */
export function useUserId(): string | null {
  return useSessionStore(({ token, ownerId }) => (token ? ownerId : null));
}

export function useIsSignedIn(): boolean {
  return useUserId() !== null;
}

/** Registers a store that holds private data, so that the next member does not see it. */
export function resetStoreOnSignOut<State>(store: StoreApi<State>): void {
  useSessionStore.subscribe((session, previousSession) => {
    if (session.signOutCount > previousSession.signOutCount) {
      store.setState(store.getInitialState(), true);
    }
  });
}
