import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';

import { FILLER_PHRASES } from './filler-phrases';
import { isDangerous } from './verdicts';
import { splitWords, stemWord } from './words';

/** A name or alias of `entry`, or a filler phrase when `entry` is null. */
export type Term<Entry = DictionaryEntryDetail | null> = {
  entry: Entry;
  words: string[];
  stems: string[];
  /** The words joined without spaces. */
  spelling: string;
};

export type FoodTerm = Term<DictionaryEntryDetail>;

export type SearchIndex = {
  foodTerms: FoodTerm[];
  dangerousTerms: FoodTerm[];
  termsByFirstStem: Map<string, Term[]>;
};

const indexCache = new WeakMap<readonly DictionaryEntryDetail[], SearchIndex>();

function buildTerm<Entry>(text: string, entry: Entry): Term<Entry> {
  const words = splitWords(text);
  return { entry, words, stems: words.map(stemWord), spelling: words.join('') };
}

function buildSearchIndex(entries: readonly DictionaryEntryDetail[]): SearchIndex {
  const foodTerms = entries.flatMap((entry) =>
    [entry.name, ...entry.aliases].map((text) => buildTerm(text, entry)),
  );
  const fillerTerms = FILLER_PHRASES.map((text) => buildTerm(text, null));

  const termsByFirstStem = new Map<string, Term[]>();
  for (const term of [...foodTerms, ...fillerTerms]) {
    const [firstStem] = term.stems;
    if (firstStem === undefined) continue;
    termsByFirstStem.set(firstStem, [...(termsByFirstStem.get(firstStem) ?? []), term]);
  }
  const dangerousTerms = foodTerms.filter((term) => isDangerous(term.entry));
  return { foodTerms, dangerousTerms, termsByFirstStem };
}

/** Builds the index once per `entries` array, so a keystroke only tokenizes the query. */
export function getSearchIndex(entries: readonly DictionaryEntryDetail[]): SearchIndex {
  const searchIndex = indexCache.get(entries) ?? buildSearchIndex(entries);
  indexCache.set(entries, searchIndex);
  return searchIndex;
}
