import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';

import { findMatches } from './find-matches';
import { findSuggestions } from './find-suggestions';
import { parseQuery } from './parse-query';
import { getSearchIndex } from './search-index';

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
  const parsedQuery = parseQuery(searchIndex, query);
  const matches = findMatches(parsedQuery);
  const suggestions = [...new Set(findSuggestions(searchIndex, parsedQuery.words))].filter(
    (entry) => !matches.includes(entry),
  );
  return { matches, suggestions };
}
