import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';

import { TRAILING_FILLER } from './filler-phrases';
import type { SearchIndex, Term } from './search-index';
import { splitSegments, stemWord } from './words';

export type QueryWord = { text: string; kind: 'food' | 'filler' | 'unknown' };

export type ParsedQuery = { namedEntries: DictionaryEntryDetail[]; words: QueryWord[] };

/** An occurrence of `term` in a segment, from word index `start` up to but excluding `end`. */
type Occurrence = { term: Term; start: number; end: number };

function findOccurrences(searchIndex: SearchIndex, words: string[]): Occurrence[] {
  const stems = words.map(stemWord);
  return words.flatMap((word, start) =>
    (searchIndex.termsByFirstStem.get(stemWord(word)) ?? [])
      .filter((term) => term.stems.every((stem, offset) => stem === stems[start + offset]))
      // The singular of a one-word term can be another word: "sweet" is not "sweets".
      .filter((term) => term.words.length > 1 || word.length >= term.spelling.length)
      .map((term) => ({ term, start, end: start + term.words.length })),
  );
}

function isNestedIn(inner: Occurrence, outer: Occurrence): boolean {
  const isShorter = inner.term.words.length < outer.term.words.length;
  return isShorter && outer.start <= inner.start && inner.end <= outer.end;
}

function classifyWord(wordIndex: number, occurrences: Occurrence[]): QueryWord['kind'] {
  const covering = occurrences.filter(({ start, end }) => start <= wordIndex && wordIndex < end);
  if (covering.length === 0) return 'unknown';
  return covering.some(({ term }) => term.entry !== null) ? 'food' : 'filler';
}

function parseSegment(searchIndex: SearchIndex, words: string[]): ParsedQuery {
  const candidates = findOccurrences(searchIndex, words);
  // Phrases that only overlap both count, so "sweet corn cob" cannot lose Corn cob to sweet corn.
  const occurrences = candidates.filter(
    (inner) => !candidates.some((outer) => isNestedIn(inner, outer)),
  );
  return {
    namedEntries: occurrences.flatMap(({ term }) => term.entry ?? []),
    words: words.map((text, wordIndex) => ({ text, kind: classifyWord(wordIndex, occurrences) })),
  };
}

/** Finds the entries whose whole name or alias occurs in `query`, and classifies each word. */
export function parseQuery(searchIndex: SearchIndex, query: string): ParsedQuery {
  const segments = splitSegments(query.replace(TRAILING_FILLER, '')).map((words) =>
    parseSegment(searchIndex, words),
  );
  return {
    namedEntries: segments.flatMap((segment) => segment.namedEntries),
    words: segments.flatMap((segment) => segment.words),
  };
}
