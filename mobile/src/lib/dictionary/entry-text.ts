import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';

import { splitWords, stemWord } from './words';

/** The surrounding spaces make `includes` compare whole words. */
function buildPhraseKey(text: string): string {
  return ` ${splitWords(text).map(stemWord).join(' ')} `;
}

/** Splits text that is separated by commas or line breaks into distinct items. */
export function splitList(text: string): string[] {
  const items = text.split(/[,\n]/).map((item) => item.trim());
  return [...new Set(items)].filter((item) => item !== '');
}

/** Omits each alias that repeats the name or an earlier alias, in the singular or plural. */
export function listDistinctAliases({ name, aliases }: DictionaryEntryDetail): string[] {
  const keys = aliases.map(buildPhraseKey);
  return aliases.filter((alias, index) => {
    const key = buildPhraseKey(alias);
    return keys.indexOf(key) === index && !buildPhraseKey(name).includes(key);
  });
}

/** Returns the alias that explains why `query` matched: "tartar sauce" for Ketchup. */
export function findMatchedAlias(entry: DictionaryEntryDetail, query: string): string | undefined {
  const queryKey = buildPhraseKey(query);
  if (queryKey.includes(buildPhraseKey(entry.name))) return undefined;
  return listDistinctAliases(entry).find((alias) => queryKey.includes(buildPhraseKey(alias)));
}

export function getSourceHost(sourceUrl: string): string {
  return sourceUrl.replace(/^https?:\/\/(www\.)?/, '').replace(/\/.*/, '');
}
