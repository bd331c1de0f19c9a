import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPostsState } from '@/components/community/no-posts-state';
import { PostList } from '@/components/community/post-list';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { usePosts } from '@/lib/community/post-queries';

export function PostSearchScreen() {
  const { t } = useTranslation('community');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  return (
    <Screen header={<StackHeader title={t('search.title')} />}>
      <Column paddingHorizontal="lg" paddingVertical="md">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('search.placeholder')}
          autoFocus
        />
      </Column>
      {query ? (
        <PostSearchResults key={query} query={query} />
      ) : (
        <EmptyState
          icon={Search}
          title={t('search.promptTitle')}
          message={t('search.promptMessage')}
          isCompact
        />
      )}
    </Screen>
  );
}

function PostSearchResults({ query }: { query: string }) {
  const { t } = useTranslation('community');
  return (
    <PostList
      query={usePosts({ query })}
      emptyState={
        <NoPostsState
          isCompact
          icon={SearchX}
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
          board="worries"
        />
      }
    />
  );
}
