import { createDictionaryEntry, updateDictionaryEntry } from '@/lib/api/generated/sdk.gen';
import type { DictionaryEntryDetail, DictionaryEntryFields } from '@/lib/api/generated/types.gen';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

interface SaveRequest {
  fields: DictionaryEntryFields;
  confirmLessStrict: boolean;
}

/** Updates the given version of `entry`, or creates an entry when it is undefined. */
export function useSaveDictionaryEntry(entry: DictionaryEntryDetail | undefined) {
  return useWriteMutation({
    sendRequest: ({ fields, confirmLessStrict }: SaveRequest, headers) =>
      entry
        ? updateDictionaryEntry({
            path: { id: entry.id },
            body: { ...fields, version: entry.version, confirmLessStrict },
          })
        : createDictionaryEntry({ body: fields, headers }),
    invalidates: ['listDictionaryEntries'],
  });
}
