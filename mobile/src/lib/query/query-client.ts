import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type * as sdk from '@/lib/api/generated/sdk.gen';

const STALE_TIME_MS = 30_000;

export type OperationName = keyof typeof sdk;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure shows a retry button at once, and a reconnect refetches.
    queries: { staleTime: STALE_TIME_MS, retry: false },
    // A write fails visibly instead of waiting in a queue for the connection.
    mutations: { networkMode: 'always' },
  },
});

/** Marks the queries of each operation as stale, for any parameters, and refetches active ones. */
export function invalidateOperations(operationNames: readonly OperationName[]): void {
  for (const operationName of operationNames) {
    void queryClient.invalidateQueries({ queryKey: [{ _id: operationName }] });
  }
}

/** Pull-to-refresh for a screen whose sections run their own queries. */
export function refetchActiveQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}

export function refetchOnForeground(): void {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) =>
      setFocused(status === 'active'),
    );
    return () => subscription.remove();
  });
}
