import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { DictionaryEntryRow } from '@/components/dictionary/dictionary-entry-row';
import { CreateButton } from '@/components/moderator/create-button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import type { ScreenProps } from '@/constants/routes';
import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';
import { searchDictionary } from '@/lib/dictionary/search-dictionary';
import { useDictionary } from '@/lib/dictionary/use-dictionary';

function filterEntries(entries: DictionaryEntryDetail[], query: string): DictionaryEntryDetail[] {
  if (query === '') return entries;
  const { matches, suggestions } = searchDictionary(entries, query);
  return [...matches, ...suggestions];
}

export function ModeratorDictionaryScreen({ navigation }: ScreenProps<'ModeratorDictionary'>) {
  const { t } = useTranslation('dictionary');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const entriesQuery = useDictionary((entries) => ({ items: filterEntries(entries, query) }));
  return (
    <Screen header={<StackHeader title={t('moderator.title')} />}>
      <ModeratorGate>
        <Column paddingHorizontal="lg" paddingVertical="md">
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('moderator.searchPlaceholder')}
          />
        </Column>
        <QueryList
          hasFloatingButton
          query={entriesQuery}
          renderItem={({ item }) => (
            <DictionaryEntryRow entry={item} destination="DictionaryEntryForm" />
          )}
          emptyState={
            <EmptyState
              isCompact
              icon={SearchX}
              title={t('moderator.emptyTitle')}
              message={t('moderator.emptyMessage')}
            />
          }
        />
        <CreateButton
          label={t('moderator.add')}
          onPress={() => navigation.navigate('DictionaryEntryForm')}
        />
      </ModeratorGate>
    </Screen>
  );
}
