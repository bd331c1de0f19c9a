import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { searchDictionary } from '@/lib/dictionary/search-dictionary';
import { useDictionary } from '@/lib/dictionary/use-dictionary';
import { openTab } from '@/lib/navigation/navigation-ref';

import { SearchResultRows } from './search-result-rows';

const MAX_SUGGESTION_COUNT = 3;

/** The Food guide's section of Home's search. It adds its own gutter, and is absent when empty. */
export function DictionaryMatches({ query }: { query: string }) {
  const { t } = useTranslation('dictionary');
  const { data } = useDictionary((entries) => searchDictionary(entries, query));
  if (!data || data.matches.length + data.suggestions.length === 0) return null;

  const suggestions =
    data.matches.length > 0 ? [] : data.suggestions.slice(0, MAX_SUGGESTION_COUNT);
  return (
    <Column gap="sm">
      <Column paddingHorizontal="lg">
        <SectionHeader title={t('title')} onSeeAll={() => openTab('Dictionary', { query })} />
      </Column>
      <SearchResultRows query={query.trim()} matches={data.matches} suggestions={suggestions} />
    </Column>
  );
}
