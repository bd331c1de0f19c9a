import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { findMatchedAlias } from '@/lib/dictionary/entry-text';
import type { DictionarySearchResult } from '@/lib/dictionary/search-dictionary';
import { getStrictestVerdict } from '@/lib/dictionary/verdicts';

import { DictionaryEntryRow } from './dictionary-entry-row';
import { ListHeading } from './list-heading';

interface SearchResultRowsProps extends DictionarySearchResult {
  query: string;
}

export function SearchResultRows({ query, matches, suggestions }: SearchResultRowsProps) {
  const { t } = useTranslation('dictionary');
  const hasMatches = matches.length > 0;
  const hasMixedVerdicts = new Set(matches.map(getStrictestVerdict)).size > 1;
  return (
    <View>
      {!hasMatches && (
        <Column paddingHorizontal="lg" paddingVertical="xs">
          <Notice
            tone="caution"
            title={t('search.noMatchTitle', { query })}
            message={t('search.noMatchMessage')}
          />
        </Column>
      )}
      {hasMixedVerdicts && (
        <Column paddingHorizontal="lg" paddingVertical="xs">
          <Notice tone="caution" message={t('search.mixedVerdicts')} />
        </Column>
      )}
      {matches.map((entry) => (
        <DictionaryEntryRow
          key={entry.id}
          entry={entry}
          matchedAlias={findMatchedAlias(entry, query)}
        />
      ))}
      {suggestions.length > 0 && (
        <ListHeading title={t(hasMatches ? 'search.related' : 'search.suggestions')} />
      )}
      {suggestions.map((entry) => (
        <DictionaryEntryRow key={entry.id} entry={entry} isSuggestion />
      ))}
    </View>
  );
}
