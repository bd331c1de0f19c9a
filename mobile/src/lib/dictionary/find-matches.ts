import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';

import type { ParsedQuery } from './parse-query';
import { compareSeverity, isDangerous } from './verdicts';

/** Finds the entries that answer the query, most dangerous first. */
export function findMatches({ namedEntries, words }: ParsedQuery): DictionaryEntryDetail[] {
  // An unknown word can make a harmless food harmful ("chicken tikka", "raw lamb").
  const hasUnknownWord = words.some((word) => word.kind === 'unknown');
  return [...new Set(namedEntries)]
    .filter((entry) => isDangerous(entry) || !hasUnknownWord)
    .sort(compareSeverity);
}
