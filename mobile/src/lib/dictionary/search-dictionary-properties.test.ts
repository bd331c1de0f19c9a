import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';
import { REFERENCE_ENTRIES } from '@/test-support/dictionary-builders';

import { findMatches } from './find-matches';
import { parseQuery } from './parse-query';
import { searchDictionary } from './search-dictionary';
import { getSearchIndex } from './search-index';

function listNames(predicate: (entry: DictionaryEntryDetail) => boolean) {
  return REFERENCE_ENTRIES.filter(predicate).flatMap((entry) =>
    [entry.name, ...entry.aliases].map((name) => ({ name: name.toLowerCase(), entry })),
  );
}

/** Returns `name` with each letter in turn deleted, doubled, replaced and transposed. */
function listMisspellings(name: string) {
  return [...name].flatMap((letter, index) => {
    const [head, tail] = [name.slice(0, index), name.slice(index + 1)];
    return [
      head + tail,
      head + letter + letter + tail,
      `${head}q${tail}`,
      head + tail.slice(0, 1) + letter + tail.slice(1),
    ];
  });
}

/** The first match of `searchDictionary`, without the cost of its suggestions. */
function findAnswer(query: string) {
  return findMatches(parseQuery(getSearchIndex(REFERENCE_ENTRIES), query))[0];
}

const isSafeForEither = (entry?: DictionaryEntryDetail) =>
  entry?.verdictDog === 'safe' || entry?.verdictCat === 'safe';
const isDangerousForBoth = (entry?: DictionaryEntryDetail) =>
  entry?.verdictDog === 'dangerous' && entry.verdictCat === 'dangerous';

const SAFE_NAMES = listNames(isSafeForEither);
const DANGEROUS_NAMES = listNames(isDangerousForBoth);

it('answers every name and alias with its own entry', () => {
  const failures = listNames(() => true).filter(({ name, entry }) => findAnswer(name) !== entry);

  expect(failures.map(({ name }) => name)).toEqual([]);
});

it('answers every pair of a safe and a dangerous name as dangerous for dogs and cats', () => {
  const queries = SAFE_NAMES.flatMap((safe) =>
    DANGEROUS_NAMES.flatMap(({ name }) => [`${safe.name} ${name}`, `${name} ${safe.name}`]),
  );

  expect(queries.filter((query) => !isDangerousForBoth(findAnswer(query)))).toEqual([]);
});

it('never answers safe for a safe name beside a misspelled dangerous name', () => {
  const misspellings = DANGEROUS_NAMES.flatMap(({ name }) => listMisspellings(name));

  expect(misspellings.filter((text) => isSafeForEither(findAnswer(`rice ${text}`)))).toEqual([]);
});

it('surfaces a misspelled dangerous word beside every safe name', () => {
  const queries = SAFE_NAMES.flatMap(({ name }) => [`${name} galric`, `galric ${name}`]);
  const failures = queries.filter((query) => {
    const { matches, suggestions } = searchDictionary(REFERENCE_ENTRIES, query);
    return matches.length > 0 || !suggestions.some((entry) => entry.name === 'Garlic');
  });

  expect(failures).toEqual([]);
});

it('surfaces every misspelled dangerous word of five or more letters', () => {
  const failures = DANGEROUS_NAMES.filter(({ name }) => /^[a-z]{5,}$/.test(name)).flatMap(
    ({ name, entry }) =>
      listMisspellings(name).filter((text) => {
        const { matches, suggestions } = searchDictionary(REFERENCE_ENTRIES, `rice with ${text}`);
        return ![...matches, ...suggestions].includes(entry);
      }),
  );

  expect(failures).toEqual([]);
});
