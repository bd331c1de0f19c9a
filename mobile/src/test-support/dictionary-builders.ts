import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';
import { zDictionaryEntryDetail } from '@/lib/api/generated/zod.gen';

import referenceEntries from '../../../server/sniffwell/dictionary/reference_entries.json';

/** The server's reference data as `GET /dictionary` returns it, with each key as the id. */
export const REFERENCE_ENTRIES: DictionaryEntryDetail[] = referenceEntries
  .map((entry) => zDictionaryEntryDetail.parse({ ...entry, id: entry.key, version: 1 }))
  .sort((left, right) => left.name.localeCompare(right.name));

export function buildDictionaryEntry(
  overrides: Partial<DictionaryEntryDetail> = {},
): DictionaryEntryDetail {
  return {
    id: '1',
    name: 'Parsnip',
    aliases: [],
    verdictDog: 'safe',
    verdictCat: 'safe',
    summary: 'Cooked and plain',
    reason: 'Parsnip root is not toxic.',
    amountNote: 'A few small pieces.',
    symptoms: 'Gas, Loose stool',
    sourceUrl: null,
    illustration: null,
    featured: false,
    version: 1,
    ...overrides,
  };
}

export function selectReferenceEntries(...keys: string[]): DictionaryEntryDetail[] {
  return REFERENCE_ENTRIES.filter((entry) => keys.includes(entry.id));
}
