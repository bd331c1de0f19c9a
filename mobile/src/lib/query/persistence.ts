import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { useSessionStore } from '@/lib/auth/session-store';

import { migrateCache } from './cache-migration';
import { deserializeCache, serializeCache } from './cache-serialization';
import { queryClient } from './query-client';

/** Query options that keep a response for offline use until sign-out. */
export const PERSIST_PRIVATE = { meta: { persistence: 'private' }, gcTime: Infinity };

/** The same for a response that is identical for every user. It outlives a sign-out. */
export const PERSIST_PUBLIC = { meta: { persistence: 'public' }, gcTime: Infinity };

const APP_VERSION = Constants.expoConfig?.version ?? '';

const persistOptions = {
  queryClient,
  buster: APP_VERSION,
  persister: createAsyncStoragePersister({
    key: 'query-cache',
    storage: AsyncStorage,
    serialize: (client) => serializeCache(client, useSessionStore.getState().ownerId),
    deserialize: (text) =>
      migrateCache(deserializeCache(text, useSessionStore.getState().ownerId), APP_VERSION),
  }),
};

// The default filter would drop a query whose last refetch failed, although it still has data.
function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.persistence !== undefined && query.state.data !== undefined;
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if ((type === 'updated' || type === 'removed') && query.meta?.persistence) {
    void persistQueryClientSave({ ...persistOptions, dehydrateOptions: { shouldDehydrateQuery } });
  }
});

export async function restoreQueryCache(): Promise<void> {
  try {
    await persistQueryClientRestore({
      ...persistOptions,
      maxAge: Infinity,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    });
  } catch {
    // The library has deleted the unreadable cache, and the app starts without one.
  }
}

export function resetPrivateQueries(): void {
  queryClient.getMutationCache().clear();
  void queryClient.resetQueries({ predicate: (query) => query.meta?.persistence !== 'public' });
}
