import { hashKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { listDictionaryEntriesQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { zDictionaryEntryDetail } from '@/lib/api/generated/zod.gen';

const storedListSchema = z.object({ items: z.array(z.unknown()) }).catch({ items: [] });

/**
 * Response types can change with each release, so another version's cache is discarded. The
 * dictionary is needed in an emergency, and keeps the entries that still validate.
 */
export function migrateCache(cache: PersistedClient, appVersion: string): PersistedClient {
  if (cache.buster === appVersion) return cache;

  const queries = cache.clientState.queries
    .filter((query) => query.queryHash === hashKey(listDictionaryEntriesQueryKey()))
    .flatMap((query) => {
      const items = storedListSchema
        .parse(query.state.data)
        .items.flatMap((item) => zDictionaryEntryDetail.safeParse(item).data ?? []);
      return items.length > 0 ? { ...query, state: { ...query.state, data: { items } } } : [];
    });
  return { ...cache, buster: appVersion, clientState: { queries, mutations: [] } };
}
