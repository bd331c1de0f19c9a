import { buildDictionaryEntry } from '@/test-support/dictionary-builders';

import { findMatchedAlias, getSourceHost, listDistinctAliases, splitList } from './entry-text';

it('splits a list at commas and line breaks, without blanks or repeats', () => {
  expect(splitList(' Gas,, Vomiting\nGas ,')).toEqual(['Gas', 'Vomiting']);
});

it('omits aliases that repeat the name or each other', () => {
  const entry = buildDictionaryEntry({
    name: 'Raisin',
    aliases: ['raisins', 'sultana', 'sultanas'],
  });

  expect(listDistinctAliases(entry)).toEqual(['sultana']);
});

it.each([
  ['can dogs eat Tartar Sauce', 'tartar sauce'],
  ['ketchup and tartar sauce', undefined],
])('explains the match for "%s" with the alias %s', (query, expectedAlias) => {
  const entry = buildDictionaryEntry({ name: 'Ketchup', aliases: ['mayo', 'tartar sauce'] });

  expect(findMatchedAlias(entry, query)).toBe(expectedAlias);
});

it('reduces a source URL to its host', () => {
  expect(getSourceHost('https://www.example.com/foods/grape?page=2')).toBe('example.com');
});
