import { useQuery } from '@tanstack/react-query';

import { listDictionaryEntriesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';
import { PERSIST_PUBLIC } from '@/lib/query/persistence';

/**
 * Selects from every entry. The entries are kept on the phone, and the platform's HTTP cache
 * revalidates them with their ETag.
 */
export function useDictionary<Selection>(select: (entries: DictionaryEntryDetail[]) => Selection) {
  return useQuery({
    ...listDictionaryEntriesOptions(),
    ...PERSIST_PUBLIC,
    select: ({ items }) => select(items),
  });
}

/** The data is null when no entry has `entryId`. */
export function useDictionaryEntry(entryId: string | undefined) {
  return useDictionary((entries) => entries.find((entry) => entry.id === entryId) ?? null);
}

/** Fetches at start-up, on reconnect and on foreground, so that the guide is ready offline. */
export function useDictionarySync(): void {
  useDictionary(() => null);
}
