import { Column } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SkeletonRow } from '@/components/ui/skeleton';
import { searchDictionary } from '@/lib/dictionary/search-dictionary';
import { useDictionary } from '@/lib/dictionary/use-dictionary';
import { isDangerous } from '@/lib/dictionary/verdicts';

import { CallCard } from './call-card';
import { SearchResultRows } from './search-result-rows';

const MAX_SUGGESTION_COUNT = 8;

export function DictionarySearchResults({ query }: { query: string }) {
  const searchQuery = useDictionary((entries) => searchDictionary(entries, query));
  return (
    <QueryContent query={searchQuery} skeleton={<SkeletonRow />}>
      {({ matches, suggestions }) => (
        // The key scrolls back to the top when the most dangerous match changes.
        <ScrollContent key={matches[0]?.id} padding="none" gap="md" onRefresh={searchQuery.refetch}>
          <SearchResultRows
            query={query}
            matches={matches}
            suggestions={suggestions.slice(0, MAX_SUGGESTION_COUNT)}
          />
          {(matches.length === 0 || matches.some(isDangerous)) && (
            <Column paddingHorizontal="lg">
              <CallCard />
            </Column>
          )}
        </ScrollContent>
      )}
    </QueryContent>
  );
}
