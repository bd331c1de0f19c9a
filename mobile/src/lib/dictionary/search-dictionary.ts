import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';

import { findSuggestions } from './find-suggestions';
import { parseQuery } from './parse-query';
import { getSearchIndex } from './search-index';
import { compareSeverity, isDangerous } from './verdicts';

export type DictionarySearchResult = {
  /** Entries that the query names, most dangerous first. Only these answer the query. */
  matches: DictionaryEntryDetail[];
  /** Other entries that the query starts or misspells, closest first. */
  suggestions: DictionaryEntryDetail[];
};

export function searchDictionary(
  entries: readonly DictionaryEntryDetail[],
  query: string,
): DictionarySearchResult {
  const searchIndex = getSearchIndex(entries);
  const { namedEntries, words } = parseQuery(searchIndex, query);

  // An unknown word can make a harmless food harmful ("chicken tikka", "raw lamb").
  const hasUnknownWord = words.some((word) => word.kind === 'unknown');
  const matches = [...new Set(namedEntries)]
    .filter((entry) => isDangerous(entry) || !hasUnknownWord)
    .sort(compareSeverity);

  const suggestions = [...new Set(findSuggestions(searchIndex, words))].filter(
    (entry) => !matches.includes(entry),
  );
  return { matches, suggestions };
}
