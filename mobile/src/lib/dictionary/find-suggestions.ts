import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';

import type { QueryWord } from './parse-query';
import type { FoodTerm, SearchIndex } from './search-index';
import { isSimilarSpelling } from './spelling';
import { compareSeverity } from './verdicts';
import { stemWord } from './words';

const MAX_FRAGMENT_WORD_COUNT = 2;
const MIN_FRAGMENT_PREFIX_LENGTH = 3;

/** `lengthDifference` ranks candidates: the term closest in length to the typed text is first. */
type Candidate = { entry: DictionaryEntryDetail; lengthDifference: number };

function buildCandidate(term: FoodTerm, spelling: string): Candidate {
  return { entry: term.entry, lengthDifference: Math.abs(term.spelling.length - spelling.length) };
}

/** Finds terms of any verdict that the query as a whole starts or misspells. */
function findWholeQueryCandidates(terms: FoodTerm[], words: QueryWord[]): Candidate[] {
  const meaningfulWords = words.filter((word) => word.kind !== 'filler');
  // A query of filler alone can be the start of a name: "can" for "candy".
  const texts = (meaningfulWords.length > 0 ? meaningfulWords : words).map((word) => word.text);
  const prefixes = texts.map((text) => ({ text, stem: stemWord(text) }));
  const spelling = texts.join('');
  const hasUnknownWord = words.some((word) => word.kind === 'unknown');

  const hasEveryPrefix = (term: FoodTerm) =>
    prefixes.every(
      ({ text, stem }) =>
        term.stems.includes(stem) || term.words.some((word) => word.startsWith(text)),
    );
  return terms
    .filter(
      (term) =>
        hasEveryPrefix(term) || (hasUnknownWord && isSimilarSpelling(term.spelling, spelling)),
    )
    .map((term) => buildCandidate(term, spelling));
}

/** Returns the spelling of each short run of words that includes an unknown word. */
function listUnknownFragments(words: QueryWord[]): string[] {
  const fragments = new Set<string>();
  for (let wordCount = 1; wordCount <= MAX_FRAGMENT_WORD_COUNT; wordCount += 1) {
    for (let start = 0; start + wordCount <= words.length; start += 1) {
      const fragmentWords = words.slice(start, start + wordCount);
      if (fragmentWords.some((word) => word.kind === 'unknown')) {
        fragments.add(fragmentWords.map((word) => word.text).join(''));
      }
    }
  }
  return [...fragments];
}

function isStartOfSingleWord(fragment: string, term: FoodTerm): boolean {
  return (
    fragment.length >= MIN_FRAGMENT_PREFIX_LENGTH &&
    term.words.length === 1 &&
    term.spelling.startsWith(fragment)
  );
}

function findFragmentCandidates(terms: FoodTerm[], words: QueryWord[]): Candidate[] {
  return listUnknownFragments(words).flatMap((fragment) =>
    terms
      .filter(
        (term) => isStartOfSingleWord(fragment, term) || isSimilarSpelling(term.spelling, fragment),
      )
      .map((term) => buildCandidate(term, fragment)),
  );
}

/**
 * Finds the entries that `words` may have meant, closest first, with repeats. A fragment of the
 * query suggests only dangerous entries, so "rosary pea" leads to neither rosemary nor peas.
 */
export function findSuggestions(
  searchIndex: SearchIndex,
  words: QueryWord[],
): DictionaryEntryDetail[] {
  if (words.length === 0) return [];
  return [
    ...findWholeQueryCandidates(searchIndex.foodTerms, words),
    ...findFragmentCandidates(searchIndex.dangerousTerms, words),
  ]
    .sort(
      (left, right) =>
        left.lengthDifference - right.lengthDifference || compareSeverity(left.entry, right.entry),
    )
    .map((candidate) => candidate.entry);
}
